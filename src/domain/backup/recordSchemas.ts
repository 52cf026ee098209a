import { z } from 'zod';
import { LENGTH_LIMITS_CM, WEIGHT_LIMITS_G } from '../measurementInput';
import { JURISDICTIONS, STATE_CODES } from '../region';
import { parseJson } from './manifest';

/** These belong to the file format: a form may become stricter, but old backups must still open. */
const NAME_MAX_LENGTH = 60;
const NOTE_MAX_LENGTH = 10_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const idSchema = z.string().regex(/^[\w-]{1,100}$/);
const nameSchema = z.string().max(NAME_MAX_LENGTH);
/** One fixed notation, so that comparing the strings compares the instants. */
const timestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);
const flagSchema = z.literal([0, 1]);
const countSchema = z.int().min(0);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

/** A column that holds JSON. It stays a string. */
function createJsonTextSchema(contentSchema: z.ZodType) {
  return z.string().refine(text => contentSchema.safeParse(parseJson(text)).success);
}

export const spotSchema = z.object({
  id: idSchema,
  name: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  rating: z.int().min(1).max(5).nullable(),
  note: z.string().max(NOTE_MAX_LENGTH),
  waterId: idSchema.nullable(),
  stateCode: z.enum(JURISDICTIONS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const catchSchema = z.object({
  id: idSchema,
  speciesId: idSchema,
  /** No hyphen, so that it cannot name another photo's thumbnail. */
  photoFileName: z
    .string()
    .regex(/^[a-z0-9]{1,100}\.jpg$/)
    .nullable(),
  weightG: z.int().min(WEIGHT_LIMITS_G.min).max(WEIGHT_LIMITS_G.max).nullable(),
  lengthCm: z.number().min(LENGTH_LIMITS_CM.min).max(LENGTH_LIMITS_CM.max).nullable(),
  bait: nameSchema.nullable(),
  spotId: idSchema.nullable(),
  spotName: nameSchema.nullable(),
  /** Absent in version 1. */
  spotWaterId: idSchema.nullable().default(null),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  stateCode: z.enum(JURISDICTIONS).nullable(),
  isKept: flagSchema.nullable(),
  caughtAt: timestampSchema,
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  scannerConfidence: z.number().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const cardProgressSchema = z.object({
  questionId: idSchema,
  box: z.int().min(0).max(5),
  lastSeen: timestampSchema,
  correctCount: countSchema,
  wrongCount: countSchema,
});

const questionSchema = z
  .object({
    id: idSchema,
    areaKey: z.string(),
    text: z.string(),
    options: z.array(z.string()).min(2).max(6),
    correctIndex: countSchema,
    explanation: z.string().nullable(),
    /** A relative path below the bundled assets. */
    imageRef: z
      .string()
      .refine(path => !/^\/|[\\:%]|\.\./.test(path))
      .nullable(),
  })
  .refine(question => question.correctIndex < question.options.length);

const paperSchema = z.object({
  minCorrectTotal: countSchema,
  areas: z.array(
    z.object({ name: z.string(), minCorrect: countSchema, questions: z.array(questionSchema) }),
  ),
});

export const examAttemptSchema = z.object({
  id: idSchema,
  stateCode: z.enum(STATE_CODES),
  source: z.enum(['practice', 'official', 'imported']),
  status: z.enum(['running', 'finished', 'abandoned']),
  startedAt: timestampSchema,
  deadlineAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  questionCount: countSchema,
  score: countSchema,
  isPassed: flagSchema,
  answers: createJsonTextSchema(z.record(idSchema, countSchema)),
  paper: createJsonTextSchema(paperSchema),
});

export const importedCatalogSchema = z.object({
  stateCode: z.enum(STATE_CODES),
  fileName: z.string().max(NOTE_MAX_LENGTH),
  importedAt: timestampSchema,
  questions: createJsonTextSchema(z.array(questionSchema).min(1)),
});

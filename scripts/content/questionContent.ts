import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { shuffleOptions, STUDY_AREAS, type Question } from '../../src/domain/exam/question';
import { createSeededRandom } from '../../src/domain/exam/random';
import { STATE_CODES, type StateCode } from '../../src/domain/region';
import { getSpeciesPicturePath } from '../../src/domain/species';
import { readYamlFile, textSchema } from './contentFiles';
import type { ContentTable } from './contentTable';

export interface PracticeQuestion {
  id: string;
  /** The source file, for error messages. */
  filePath: string;
  /** Null for a nationwide question. */
  stateCode: StateCode | null;
  area: number;
  text: string;
  answer: string;
  distractors: string[];
  explanation: string;
  /** A species id. */
  picture?: string;
  /** The section of the law that the question rests on. */
  source?: string;
  /** Set on a question that is generated from this species' rule. */
  ruleSpeciesId?: string;
}

export interface OfficialCatalog {
  stateCode: StateCode;
  questions: Question[];
}

/** YAML reads an option such as `4` as a number. */
const optionSchema = z.union([textSchema, z.number().transform(String)]);

function createFileSchema(speciesIds: string[]) {
  const questionSchema = z.strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    text: textSchema,
    answer: optionSchema,
    distractors: z.array(optionSchema).length(2),
    explanation: textSchema,
    picture: z.enum(speciesIds, 'is not in species.csv').optional(),
    source: textSchema.optional(),
  });
  return z
    .strictObject({
      area: z.int().min(1).max(STUDY_AREAS.length),
      /** A title for editors; the app does not show it. */
      topic: textSchema,
      state: z.enum(STATE_CODES).optional(),
      questions: z.array(questionSchema).min(1),
    })
    .refine(file => !file.state || file.questions.every(question => question.source), {
      path: ['questions'],
      message: 'every question of a state needs a source',
    });
}

export function readWrittenQuestions(
  contentDirectory: string,
  speciesIds: string[],
): PracticeQuestion[] {
  const questionDirectory = path.join(contentDirectory, 'exam', 'questions');
  const fileSchema = createFileSchema(speciesIds);
  return readdirSync(questionDirectory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(fileName => {
      const filePath = path.join(questionDirectory, fileName);
      const { area, state: stateCode = null, questions } = readYamlFile(filePath, fileSchema);
      return questions.map(question => ({ ...question, filePath, area, stateCode }));
    });
}

function toQuestion({ id, text, source, picture, ...question }: PracticeQuestion): Question {
  const content = {
    id,
    text,
    areaKey: String(question.area),
    options: [question.answer, ...question.distractors],
    correctIndex: 0,
    explanation: source ? `${question.explanation} (${source})` : question.explanation,
    imageRef: picture ? getSpeciesPicturePath(picture, 'detail') : null,
  };
  return shuffleOptions(content, createSeededRandom(id));
}

function toRow({ id, text, options, correctIndex, explanation, imageRef }: Question) {
  return { id, text, options: JSON.stringify(options), correctIndex, explanation, imageRef };
}

export function createQuestionTable(
  practiceQuestions: PracticeQuestion[],
  catalogs: OfficialCatalog[],
): ContentTable {
  const practiceRows = practiceQuestions.map(question => ({
    ...toRow(toQuestion(question)),
    origin: 'practice',
    state: question.stateCode,
    area: question.area,
    officialArea: null,
  }));
  const catalogRows = catalogs.flatMap(({ stateCode, questions }) =>
    questions.map(question => ({
      ...toRow(question),
      origin: 'official',
      state: stateCode,
      area: null,
      officialArea: question.areaKey,
    })),
  );
  return {
    name: 'question',
    // The id alone is no key: a catalog can list one question in two areas. The second
    // constraint is a covering index for `listQuestionRefs`, which then reads no question text.
    columnDefinitions: `id TEXT NOT NULL, origin TEXT, state TEXT, area INTEGER, official_area TEXT,
      text TEXT, options TEXT, correct_index INTEGER, explanation TEXT, image_ref TEXT,
      UNIQUE (id, state, official_area), UNIQUE (origin, area, official_area, state, id)`,
    rows: [...practiceRows, ...catalogRows],
  };
}

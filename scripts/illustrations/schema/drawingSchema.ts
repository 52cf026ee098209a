import { z } from 'zod';

import { finsSchema } from './finSchema';
import { markingSchema } from './markingSchema';
import {
  colorSchema,
  countSchema,
  fractionSchema,
  hasAscendingKeys,
  lengthSchema,
  pairSchema,
  rangeSchema,
  samplesSchema,
} from './primitives';

export const anchorSchema = z.enum([
  'mouth',
  'barbels',
  'eye',
  'head',
  'gillCover',
  'gillOpenings',
  'back',
  'flank',
  'belly',
  'lateralLine',
  'dorsalFin',
  'secondDorsalFin',
  'adiposeFin',
  'analFin',
  'pelvicFin',
  'pectoralFin',
  'caudalFin',
  'caudalPeduncle',
]);

const outlineSchema = z
  .array(
    z
      .tuple([z.number(), z.number(), z.number()])
      .refine(([, top, bottom]) => top <= bottom, 'Expected [x, top, bottom] with top <= bottom'),
  )
  .min(4)
  .refine(
    rows => hasAscendingKeys(rows) && rows[0]?.[0] === 0 && rows.at(-1)?.[0] === 100,
    'Expected x to ascend from 0 to 100',
  );

const eyeSchema = z.strictObject({
  center: pairSchema,
  radius: lengthSchema,
  iris: colorSchema,
  hasPointedPupil: z.boolean().default(false),
  hasAdiposeLids: z.boolean().default(false),
});

const mouthSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.enum(['terminal', 'superior', 'inferior']),
    setback: z.number().min(0).default(0),
    corner: pairSchema,
    arch: z.number().default(0.3),
    lipWidth: lengthSchema,
    lipColor: colorSchema,
    maxillaWidth: lengthSchema.optional(),
    gape: z.number().min(0).default(0),
    toothLengths: z.array(lengthSchema).default([]),
  }),
  z.strictObject({
    type: z.literal('disc'),
    center: pairSchema,
    radius: lengthSchema,
    lipColor: colorSchema,
    toothRings: countSchema,
  }),
]);

const gillsSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('cover'),
    x: lengthSchema,
    hasSpine: z.boolean().default(false),
    hasStriae: z.boolean().default(false),
  }),
  z.strictObject({ type: z.literal('openings'), x: rangeSchema, count: countSchema }),
]);

const appendageSchema = z.strictObject({
  points: z.array(pairSchema).min(2),
  width: lengthSchema,
  color: colorSchema,
  isFarSide: z.boolean().default(false),
  isFringed: z.boolean().default(false),
});

const spineRowSchema = z.strictObject({
  positions: samplesSchema,
  lengths: samplesSchema,
  edge: z.enum(['back', 'belly']),
  color: colorSchema,
});

const scuteRowSchema = z.strictObject({
  x: rangeSchema,
  levels: samplesSchema,
  count: countSchema.min(2),
  heights: samplesSchema,
  color: colorSchema,
});

export const drawingSchema = z.strictObject({
  outline: outlineSchema,
  bend: samplesSchema.default([0]),
  colors: z
    .array(z.tuple([fractionSchema, colorSchema]))
    .min(2)
    .refine(hasAscendingKeys, 'Expected ascending levels'),
  sheen: fractionSchema,
  scales: z.strictObject({ count: countSchema, contrast: fractionSchema }).optional(),
  lateralLine: z
    .strictObject({
      levels: samplesSchema,
      end: lengthSchema.default(100),
      color: colorSchema.default('#2b2a22'),
      opacity: fractionSchema.default(0.5),
      isDouble: z.boolean().default(false),
    })
    .optional(),
  eyes: z.array(eyeSchema).min(1),
  mouth: mouthSchema,
  gills: gillsSchema,
  fins: finsSchema,
  barbels: z.array(appendageSchema).default([]),
  filaments: z.array(appendageSchema).default([]),
  spines: z.array(spineRowSchema).default([]),
  scutes: z.array(scuteRowSchema).default([]),
  markings: z.array(markingSchema).default([]),
  anchors: z.partialRecord(anchorSchema, pairSchema).default({}),
});

export type Anchor = z.infer<typeof anchorSchema>;
export type Drawing = z.infer<typeof drawingSchema>;

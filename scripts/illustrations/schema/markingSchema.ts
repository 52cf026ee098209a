import { z } from 'zod';

import {
  colorSchema,
  countSchema,
  fractionSchema,
  lengthSchema,
  pairSchema,
  rangeSchema,
  samplesSchema,
} from './primitives';

const paintShape = {
  color: colorSchema,
  opacity: fractionSchema.default(0.85),
  softness: z.number().min(0.05).max(1).default(0.3),
  roughness: z.number().min(0).max(5).default(0.5),
};

const regionShape = {
  x: rangeSchema.default([0, 104]),
  level: rangeSchema.default([0, 1]),
};

export const markingSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('spots'),
    ...paintShape,
    ...regionShape,
    count: countSchema,
    radius: lengthSchema,
    stretch: z.number().positive().default(1),
    shape: z.enum(['round', 'cross']).default('round'),
    layout: z.enum(['scattered', 'row']).default('scattered'),
    halo: colorSchema.optional(),
  }),
  z.strictObject({
    type: z.literal('bars'),
    ...paintShape,
    level: regionShape.level,
    positions: samplesSchema,
    widths: samplesSchema,
    slant: z.number().default(0),
  }),
  z.strictObject({
    type: z.literal('stripe'),
    ...paintShape,
    x: regionShape.x,
    levels: samplesSchema,
    width: lengthSchema,
  }),
  z.strictObject({
    type: z.literal('patch'),
    ...paintShape,
    x: z.number(),
    level: z.number(),
    radii: pairSchema,
  }),
  z.strictObject({
    type: z.literal('mottle'),
    ...paintShape,
    ...regionShape,
    size: lengthSchema,
    coverage: fractionSchema,
    pattern: z.enum(['clouds', 'worms']).default('clouds'),
  }),
]);

export type Marking = z.infer<typeof markingSchema>;

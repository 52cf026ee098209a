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

const finShape = {
  lengths: z.array(lengthSchema).min(1),
  angles: samplesSchema,
  rays: countSchema.min(2),
  spines: z.int().min(0).default(0),
  colors: z.tuple([colorSchema, colorSchema]),
  leadingEdge: z.array(colorSchema).max(2).default([]),
  margin: colorSchema.optional(),
  spots: z
    .strictObject({
      color: colorSchema,
      radius: lengthSchema,
      rows: countSchema,
      density: fractionSchema.default(1),
      start: fractionSchema.default(0),
      end: fractionSchema.default(1),
    })
    .optional(),
  blotch: z
    .strictObject({ color: colorSchema, position: fractionSchema, radius: lengthSchema })
    .optional(),
};

const medianFinSchema = z.strictObject({ base: rangeSchema, ...finShape });

const pairedFinSchema = z.strictObject({
  x: z.number(),
  level: fractionSchema,
  width: lengthSchema,
  ...finShape,
});

const adiposeFinSchema = z.strictObject({
  base: rangeSchema,
  height: lengthSchema,
  colors: finShape.colors,
  spotColor: colorSchema.optional(),
});

export const finsSchema = z.strictObject({
  dorsal: medianFinSchema,
  secondDorsal: medianFinSchema.optional(),
  adipose: adiposeFinSchema.optional(),
  anal: medianFinSchema.optional(),
  caudal: z.strictObject({ base: pairSchema.default([97, 97]), ...finShape }),
  pectoral: pairedFinSchema.optional(),
  pelvic: pairedFinSchema.extend({ isFarSideVisible: z.boolean().default(false) }).optional(),
});

export type FinStyle = Omit<z.infer<typeof medianFinSchema>, 'base'>;
export type Fins = z.infer<typeof finsSchema>;

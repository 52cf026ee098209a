import { z } from 'zod';

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a color such as #a1b2c3');
export const fractionSchema = z.number().min(0).max(1);
export const lengthSchema = z.number().positive().max(100);
export const countSchema = z.int().min(1).max(1000);
export const pairSchema = z.tuple([z.number(), z.number()]);
export const rangeSchema = pairSchema.refine(
  ([start, end]) => start < end,
  'Expected [start, end] with start < end',
);

/** Evenly spaced samples of a smooth function on the interval 0..1. */
export const samplesSchema = z.array(z.number()).min(1);

export function hasAscendingKeys(rows: readonly (readonly [number, ...unknown[]])[]): boolean {
  return rows.every(([key], index) => key > (rows[index - 1]?.[0] ?? -Infinity));
}

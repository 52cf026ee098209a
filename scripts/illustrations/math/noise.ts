import { lerp, smoothstep } from './interpolation';

/** Deterministic pseudo-random value in 0..1 for an integer lattice point. */
export function hashLattice(column: number, row: number): number {
  const mixed = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  const scrambled = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return ((scrambled ^ (scrambled >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashLattice(seed, ++callCount * 7919);
}

/** Value noise in -1..1 with a feature size of 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothstep(0, 1, x - column);
  const upper = lerp(hashLattice(column, row), hashLattice(column + 1, row), weightX);
  const lower = lerp(hashLattice(column, row + 1), hashLattice(column + 1, row + 1), weightX);
  return lerp(upper, lower, smoothstep(0, 1, y - row)) * 2 - 1;
}

/** Two octaves, each rotated so that the lattice does not show. */
export function sampleFractalNoise(x: number, y: number): number {
  return (
    0.68 * sampleNoise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x) +
    0.32 * sampleNoise(2.1 * x - 0.9 * y + 17, 2.1 * y + 0.9 * x)
  );
}

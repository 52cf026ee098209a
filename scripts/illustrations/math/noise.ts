/** Deterministic pseudo-random value in 0..1 for an integer lattice point. */
export function hashLattice(column: number, row: number): number {
  const mixed = (Math.imul(column, 374761393) + Math.imul(row, 668265263)) | 0;
  const scrambled = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return ((scrambled ^ (scrambled >>> 16)) & 0xffffff) / 0x1000000;
}

export function createRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashLattice(seed, ++callCount * 7919);
}

function getFadeWeight(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise in -1..1 with a feature size of 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const right = getFadeWeight(x - column);
  const below = getFadeWeight(y - row);
  const upper = hashLattice(column, row) * (1 - right) + hashLattice(column + 1, row) * right;
  const lower =
    hashLattice(column, row + 1) * (1 - right) + hashLattice(column + 1, row + 1) * right;
  return (upper * (1 - below) + lower * below) * 2 - 1;
}

/** Two octaves, each rotated so that the lattice does not show. */
export function sampleFractalNoise(x: number, y: number): number {
  return (
    0.68 * sampleNoise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x) +
    0.32 * sampleNoise(2.1 * x - 0.9 * y + 17, 2.1 * y + 0.9 * x)
  );
}

/** Returns numbers in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Fisher-Yates on a copy. */
export function shuffle<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const result = [...items];
  for (let index = result.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    [result[index], result[otherIndex]] = [result[otherIndex] as Item, result[index] as Item];
  }
  return result;
}

/** A 32-bit hash in the manner of FNV-1a. Stored question ids depend on its exact output. */
export function hashText(text: string, multiplier = 0x01000193): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

/** A linear congruential generator: the same seed gives the same sequence. */
export function createSeededRandom(seed: string): RandomSource {
  let state = hashText(seed);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

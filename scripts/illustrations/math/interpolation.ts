export type Curve = (input: number) => number;

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Maps `count` evenly spaced fractions of the interval 0..1, both ends included. */
export function sampleEvenly<T>(count: number, map: (fraction: number, index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => map(index / Math.max(1, count - 1), index));
}

/** Cubic Hermite spline through `knots`, constant outside their range. */
export function createSpline(knots: readonly (readonly [number, number])[]): Curve {
  const nodes = knots.map(([input, value], index) => {
    const [previousInput, previousValue] = knots[index - 1] ?? [input, value];
    const [nextInput, nextValue] = knots[index + 1] ?? [input, value];
    return { input, value, slope: (nextValue - previousValue) / (nextInput - previousInput) };
  });
  return input => {
    const endIndex = nodes.findIndex(node => node.input > input);
    const start = nodes[endIndex - 1];
    const end = nodes.at(endIndex);
    if (!end) throw new RangeError('knots must not be empty');
    if (!start) return end.value;
    const span = end.input - start.input;
    const t = (input - start.input) / span;
    const tangentOffset = span * t * (1 - t) * ((1 - t) * start.slope - t * end.slope);
    return lerp(start.value, end.value, smoothstep(0, 1, t)) + tangentOffset;
  };
}

/** Spline through `samples`, which are evenly spaced on the interval 0..1. */
export function createUniformSpline(samples: readonly number[]): Curve {
  const intervalCount = Math.max(1, samples.length - 1);
  return createSpline(samples.map((value, index) => [index / intervalCount, value]));
}

const LOOKUP_SIZE = 1024;

/** Replaces a function on the interval 0..1 with a lookup table, for use per pixel. */
export function tabulate<T>(compute: (fraction: number) => T): (fraction: number) => T {
  const table = sampleEvenly(LOOKUP_SIZE, compute);
  return fraction => table[Math.round(clamp(fraction) * (LOOKUP_SIZE - 1))] ?? compute(fraction);
}

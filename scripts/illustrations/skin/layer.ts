import type { Rgb } from '../math/color';

/** One pixel of the body, in drawing units. */
export interface SkinSample {
  x: number;
  y: number;
  level: number;
  depth: number;
  /** Noise in -1..1 that displaces the edges of markings. */
  warpX: number;
  warpY: number;
}

/** One color of a marking. The shader skips it outside `left`..`right`. */
export interface Layer {
  color: Rgb;
  opacity: number;
  left: number;
  right: number;
  getCoverage: (sample: SkinSample) => number;
}

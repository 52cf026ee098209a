import { blendInto, parseColor, type Rgb } from '../math/color';
import { clamp, smoothstep } from '../math/interpolation';
import { sampleNoise } from '../math/noise';
import type { SkinSample } from './layer';

const HIGHLIGHT = parseColor('#fffef6');
const SHADOW = parseColor('#22261f');
const WARM_IRIDESCENCE = parseColor('#f4cdbf');
const COOL_IRIDESCENCE = parseColor('#a9d8e0');

function getBell(value: number, center: number, width: number): number {
  return smoothstep(width, 0, Math.abs(value - center));
}

/** Shades `color` as a wet, rounded body lit from above. `relief` is the local texture in -1..1. */
export function applyLighting(color: Rgb, sample: SkinSample, sheen: number, relief: number): void {
  const { x, y, level, warpX } = sample;
  const shimmer = sampleNoise(x / 11 + 40, y / 4.5);
  const iridescence = Math.abs(shimmer) * sheen * getBell(level, 0.55, 0.42) * 0.36;
  blendInto(color, shimmer > 0 ? WARM_IRIDESCENCE : COOL_IRIDESCENCE, iridescence);

  const gain = 1.04 + relief * (0.44 - 0.27 * smoothstep(0.45, 0.95, level)) + warpX * 0.03;
  color.red *= gain;
  color.green *= gain;
  color.blue *= gain;

  const glossLevel = level + shimmer * 0.015;
  const lengthFade = smoothstep(0, 9, x) * (1 - 0.55 * smoothstep(45, 100, x));
  const gloss =
    getBell(glossLevel, 0.35, 0.24) * (0.07 + sheen * 0.22) +
    getBell(glossLevel, 0.24, 0.06) * (0.15 + warpX * 0.09);
  blendInto(color, HIGHLIGHT, clamp(gloss * lengthFade * (1 + relief * 1.6)));

  const coreShadow = smoothstep(0.58, 1, level) * 0.3 - getBell(level, 0.96, 0.07) * 0.07;
  blendInto(color, SHADOW, coreShadow + smoothstep(0.13, 0, level) * 0.3);
}

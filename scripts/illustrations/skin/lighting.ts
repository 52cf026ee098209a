import { blendInto, parseColor, type Rgb } from '../math/color';
import { smoothstep, tabulate } from '../math/interpolation';
import { sampleNoise } from '../math/noise';
import type { SkinSample } from './layer';

const HIGHLIGHT = parseColor('#fffef6');
const SHADOW = parseColor('#2b2818');
const WARM_IRIDESCENCE = parseColor('#f4cdbf');
const COOL_IRIDESCENCE = parseColor('#a9d0e0');

function getBell(value: number, center: number, width: number): number {
  return smoothstep(width, 0, Math.abs(value - center));
}

const getLightByLevel = tabulate(level => ({
  iridescence: getBell(level, 0.55, 0.42) * 0.36,
  reliefGain: 0.46 - 0.24 * smoothstep(0.45, 0.95, level),
  broadGloss: getBell(level, 0.37, 0.25),
  sharpGloss: getBell(level, 0.24, 0.07),
  shadow:
    smoothstep(0.58, 1, level) * 0.3 -
    getBell(level, 0.95, 0.08) * 0.07 +
    smoothstep(0.13, 0, level) * 0.3,
}));

/**
 * Returns a function that shades the pixel column at `x` as a wet, rounded body lit from above.
 * `relief` is the local texture in -1..1.
 */
export function createLighting(x: number, sheen: number) {
  const glossFade = smoothstep(0, 9, x) * (1 - 0.55 * smoothstep(45, 100, x));
  return (color: Rgb, { y, level, warpX }: SkinSample, relief: number): void => {
    const light = getLightByLevel(level);
    const shimmer = sampleNoise(x / 11 + 40, y / 4.5);
    // Dark pigment covers the reflective layer, so markings stay dark under the gloss.
    const reflectance = Math.min(1, 0.15 + color.green / 130);
    const iridescence = Math.abs(shimmer) * sheen * light.iridescence * reflectance;
    blendInto(color, shimmer > 0 ? WARM_IRIDESCENCE : COOL_IRIDESCENCE, iridescence);

    const gain = 1.02 + relief * light.reliefGain + warpX * 0.03;
    color.red *= gain;
    color.green *= gain;
    color.blue *= gain;

    const gloss =
      light.broadGloss * (0.08 + sheen * 0.2) +
      light.sharpGloss * (0.17 + warpX * 0.1 + shimmer * 0.08);
    blendInto(color, HIGHLIGHT, Math.max(0, gloss * glossFade * reflectance * (1 + relief * 1.6)));
    blendInto(color, SHADOW, light.shadow);
  };
}

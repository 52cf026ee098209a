import sharp from 'sharp';

import { BODY_LENGTH } from '../geometry/body';
import type { Fish } from '../geometry/fish';
import { getBounds } from '../geometry/viewport';
import { blendInto, parseColor, type Rgb } from '../math/color';
import { createSpline, smoothstep, tabulate } from '../math/interpolation';
import { sampleFractalNoise } from '../math/noise';
import { createElement } from '../parts/svg';
import type { Drawing } from '../schema/drawingSchema';
import type { SkinSample } from './layer';
import { createLighting } from './lighting';
import { createMarkingLayers } from './markings';
import { createScaleRelief } from './scales';

const CHANNEL_COUNT = 4;
const SKIN_GRAIN = 0.13;
/** Drawing units by which the skin may overlap the caudal fin. */
const TAIL_OVERLAP = 5;

function createGradient(stops: Drawing['colors']): (level: number) => Rgb {
  const createChannel = (channel: keyof Rgb) =>
    createSpline(stops.map(([level, hex]) => [level, parseColor(hex)[channel]]));
  const getRed = createChannel('red');
  const getGreen = createChannel('green');
  const getBlue = createChannel('blue');
  return tabulate(level => ({ red: getRed(level), green: getGreen(level), blue: getBlue(level) }));
}

/** The skin ends in a soft arc over the base of the caudal fin. */
function getTailOpacity({ x, level, depth }: SkinSample): number {
  const end = BODY_LENGTH + Math.min(3, depth * 0.3) * (1 - 1.3 * (level * 2 - 1) ** 2);
  const fade = Math.min(1.8, depth * 0.25);
  return smoothstep(end + fade, end - fade, x);
}

/** Returns a function that shades the pixel column at `x` between the back and the belly. */
function createColumnShader(fish: Fish) {
  const { body, drawing } = fish;
  const { scales, sheen } = drawing;
  const getBaseColor = createGradient(drawing.colors);
  const getHeadEdge = tabulate(body.getHeadEdge);
  const tailColor = parseColor(drawing.fins.caudal.colors[0]);
  const layers = createMarkingLayers(fish);

  return (x: number) => {
    const top = body.getTop(x);
    const depth = body.getDepth(x);
    const columnLayers = layers.filter(layer => layer.left <= x && x <= layer.right);
    const getScaleRelief = scales && createScaleRelief(body, scales.count, x);
    const applyLighting = createLighting(x, sheen);
    const tailTint = smoothstep(BODY_LENGTH - 7, BODY_LENGTH + 4, x) * 0.8;
    const isNearTail = x > BODY_LENGTH - TAIL_OVERLAP;
    return (y: number) => {
      const level = (y - top) / depth;
      const warpX = sampleFractalNoise(x * 0.9, y * 0.9);
      const warpY = sampleFractalNoise(x * 0.9 + 71, y * 0.9 + 23);
      const sample = { x, y, level, depth, warpX, warpY };
      const { red, green, blue } = getBaseColor(level + warpY * 0.018);
      const color = { red, green, blue };
      blendInto(color, tailColor, tailTint);
      for (const layer of columnLayers) {
        const coverage = layer.getCoverage(sample);
        if (coverage > 0) blendInto(color, layer.color, coverage * layer.opacity);
      }
      const hasScales = getScaleRelief && x > getHeadEdge(level);
      const relief = hasScales ? getScaleRelief(level) * scales.contrast : warpY * SKIN_GRAIN;
      applyLighting(color, sample, relief);
      return { color, opacity: isNearTail ? getTailOpacity(sample) : 1 };
    };
  };
}

/** Shades the body per pixel and returns it as an SVG image element in drawing units. */
export async function renderSkin(fish: Fish, scale: number): Promise<string> {
  const { body } = fish;
  const bounds = getBounds([...body.topEdge, ...body.bottomEdge]);
  const firstRow = Math.floor(bounds.top * scale);
  const width = Math.ceil((BODY_LENGTH + TAIL_OVERLAP) * scale);
  const height = Math.ceil(bounds.bottom * scale) - firstRow;
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  const shadeColumn = createColumnShader(fish);

  for (let column = 0; column < width; column++) {
    const x = (column + 0.5) / scale;
    const shadePixel = shadeColumn(x);
    const topRow = body.getTop(x) * scale - firstRow;
    const bottomRow = body.getBottom(x) * scale - firstRow;
    for (let row = Math.floor(topRow); row < bottomRow; row++) {
      const { color, opacity } = shadePixel((firstRow + row + 0.5) / scale);
      const offset = (row * width + column) * CHANNEL_COUNT;
      pixels[offset] = color.red;
      pixels[offset + 1] = color.green;
      pixels[offset + 2] = color.blue;
      pixels[offset + 3] = 255 * opacity * Math.min(1, row + 1 - topRow, bottomRow - row);
    }
  }

  const png = await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return createElement('image', {
    y: firstRow / scale,
    width: width / scale,
    height: height / scale,
    href: `data:image/png;base64,${png.toString('base64')}`,
  });
}

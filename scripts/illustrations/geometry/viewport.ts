import type { Point } from '../math/point';
import { traceFinOutline } from './fins';
import type { Fish } from './fish';

export const IMAGE_WIDTH = 1400;
export const IMAGE_HEIGHT = 700;
const MARGIN_X = 44;
const MARGIN_Y = 26;

/** Maps drawing units to pixels: pixel = unit * scale + offset. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export function getBounds(points: readonly Point[]) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

export function fitViewport({ body, fins, spines, drawing }: Fish): Viewport {
  const { left, right, top, bottom } = getBounds([
    ...body.topEdge,
    ...body.bottomEdge,
    ...fins.flatMap(traceFinOutline),
    ...spines.map(spine => spine.tip),
    ...[...drawing.barbels, ...drawing.filaments].flatMap(appendage => appendage.points),
  ]);
  const scale = Math.min(
    (IMAGE_WIDTH - 2 * MARGIN_X) / (right - left),
    (IMAGE_HEIGHT - 2 * MARGIN_Y) / (bottom - top),
  );
  // Integer offsets keep the skin raster aligned with the pixel grid.
  return {
    scale,
    offsetX: Math.round((IMAGE_WIDTH - (left + right) * scale) / 2),
    offsetY: Math.round((IMAGE_HEIGHT - (top + bottom) * scale) / 2),
  };
}

export function toPixel([x, y]: Point, { scale, offsetX, offsetY }: Viewport): Point {
  return [x * scale + offsetX, y * scale + offsetY];
}

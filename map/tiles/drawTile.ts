import type { MapColors } from '../../src/theme/mapColors';
import type { TileLayerName } from '../tileFormat';
import type { TilePaths } from './tilePack';

export const TILE_SIZE_PX = 256;
const GRID_SPACING_PX = 32;
/** Round caps and joins take a quarter of a stroke's drawing time, and do not show on thinner lines. */
const MIN_ROUNDED_STROKE_WIDTH_PX = 2;

interface PaintStep {
  layer: TileLayerName;
  color: keyof MapColors;
  /** The layer is filled if this is omitted. */
  strokeWidthPx?: number;
  dashPx?: number[];
  minZoom?: number;
  maxZoom?: number;
}

function listPaintSteps(zoom: number): PaintStep[] {
  const riverWidthPx = 0.75 * 1.42 ** (zoom - 5);
  const shorelineWidthPx = zoom < 10 ? 1 : 2;
  const listRiverSteps = (color: keyof MapColors, insetPx: number): PaintStep[] => [
    { layer: 'minorRiver', color, strokeWidthPx: riverWidthPx * 0.42 - insetPx },
    { layer: 'mediumRiver', color, strokeWidthPx: riverWidthPx * 0.6 - insetPx },
    { layer: 'majorRiver', color, strokeWidthPx: riverWidthPx - insetPx },
  ];
  const steps: PaintStep[] = [
    { layer: 'homeLand', color: 'homeLand' },
    // Urban areas and roads are too coarse for the highest zooms.
    { layer: 'urbanArea', color: 'urbanArea', maxZoom: 11 },
    { layer: 'motorway', color: 'motorway', strokeWidthPx: 0.3 * (zoom - 5), maxZoom: 10 },
    { layer: 'stateBorder', color: 'stateBorder', strokeWidthPx: 0.9, dashPx: [4, 2] },
    // Country borders continue through territorial waters, where the sea covers them.
    { layer: 'countryBorder', color: 'countryBorder', strokeWidthPx: zoom < 7 ? 0.7 : 1.2 },
    // All outlines precede all fills, so that adjoining waters merge into one shape.
    ...listRiverSteps('shoreline', 0),
    { layer: 'pond', color: 'shoreline', strokeWidthPx: shorelineWidthPx, minZoom: 11 },
    { layer: 'lake', color: 'shoreline', strokeWidthPx: shorelineWidthPx },
    { layer: 'sea', color: 'shoreline', strokeWidthPx: shorelineWidthPx },
    ...listRiverSteps('lake', shorelineWidthPx).map(step => ({ ...step, minZoom: 11 })),
    { layer: 'pond', color: 'lake', minZoom: 11 },
    { layer: 'lake', color: 'lake' },
    { layer: 'sea', color: 'sea' },
  ];
  return steps.filter(({ minZoom = 0, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom);
}

/** `context` must be transformed to tile units; `unitsPerPx` converts stroke widths to them. */
export function drawLayers(
  context: CanvasRenderingContext2D,
  paths: TilePaths,
  { colors, zoom, unitsPerPx }: { colors: MapColors; zoom: number; unitsPerPx: number },
): void {
  for (const { layer, color, strokeWidthPx, dashPx = [] } of listPaintSteps(zoom)) {
    const path = paths.get(layer);
    if (!path) continue;
    context.fillStyle = context.strokeStyle = colors[color];
    if (strokeWidthPx === undefined) {
      context.fill(path);
    } else {
      const isRounded = strokeWidthPx >= MIN_ROUNDED_STROKE_WIDTH_PX;
      context.lineCap = isRounded ? 'round' : 'butt';
      context.lineJoin = isRounded ? 'round' : 'bevel';
      context.lineWidth = strokeWidthPx * unitsPerPx;
      context.setLineDash(dashPx.map(lengthPx => lengthPx * unitsPerPx));
      context.stroke(path);
    }
  }
}

export function drawGrid(context: CanvasRenderingContext2D, colors: MapColors): void {
  context.fillStyle = colors.grid;
  for (let offset = 0; offset < TILE_SIZE_PX; offset += GRID_SPACING_PX) {
    context.fillRect(offset, 0, 1, TILE_SIZE_PX);
    context.fillRect(0, offset, TILE_SIZE_PX, 1);
  }
}

import geojsonvt from 'geojson-vt';
import {
  formatTileKey,
  type TileData,
  type TileLayerName,
  type TileLevel,
} from '../../../map/tileFormat';
import { listEdges, type Bounds, type Line, type Point } from './geometry';
import type { TileFeature } from './tileFeature';

const POLYGON_FEATURE_TYPE = 3;
/** Share of a tile's width that is kept around it, so that strokes continue across tile edges. */
const BUFFER_RATIO = 1 / 64;
const SIMPLIFICATION_TOLERANCE = 1.5;

function getTileCoordinates([lon, lat]: Point, zoom: number): [x: number, y: number] {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return [Math.floor((lon / 360 + 0.5) * 2 ** zoom), Math.floor(((1 - mercatorY) / 2) * 2 ** zoom)];
}

function encodeSvgPath(line: Line, isClosed: boolean): string {
  const steps = listEdges(isClosed ? line.slice(0, -1) : line)
    .map(([a, b]) => [b[0] - a[0], b[1] - a[1]].join(' '))
    .filter(step => step !== '0 0');
  if (steps.length === 0) return '';
  const start = line.slice(0, 1).flat().join(' ');
  return `M${start}l${steps.join(' ')}${isClosed ? 'z' : ''}`.replaceAll(' -', '-');
}

function encodeTile(features: geojsonvt.Feature[]): TileData {
  const tile: TileData = {};
  for (const feature of features) {
    const layer = feature.tags?.layer as TileLayerName;
    const isClosed = (feature.type as number) === POLYGON_FEATURE_TYPE;
    // The package's types describe point geometries only.
    const lines = feature.geometry as unknown as Line[];
    tile[layer] = (tile[layer] ?? '') + lines.map(line => encodeSvgPath(line, isClosed)).join('');
  }
  return tile;
}

/** Returns every tile of `level` that intersects `bounds`, by tile key. */
export function cutTiles(
  features: TileFeature[],
  { zoom, extent }: TileLevel,
  [west, south, east, north]: Bounds,
): Map<string, TileData> {
  const index = geojsonvt(
    {
      type: 'FeatureCollection',
      features: features
        .filter(({ minLevel }) => minLevel.zoom <= zoom)
        .map(({ layer, geometry }) => ({ type: 'Feature', geometry, properties: { layer } })),
    },
    {
      extent,
      buffer: extent * BUFFER_RATIO,
      tolerance: SIMPLIFICATION_TOLERANCE,
      maxZoom: zoom + 1, // geojson-vt does not simplify at maxZoom.
      indexMaxZoom: 0,
    },
  );
  const [minX, minY] = getTileCoordinates([west, north], zoom);
  const [maxX, maxY] = getTileCoordinates([east, south], zoom);
  const tiles = new Map<string, TileData>();
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      tiles.set(formatTileKey(zoom, x, y), encodeTile(index.getTile(zoom, x, y)?.features ?? []));
    }
  }
  return tiles;
}

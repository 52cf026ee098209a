import type { Feature } from 'geojson';
import type { TileLayerName, TileLevel } from '../../../map/tileFormat';
import type { Line, Polygon } from './geometry';

export interface TileFeature {
  layer: TileLayerName;
  /** The lowest tile level that contains the feature. */
  minLevel: TileLevel;
  geometry: Feature['geometry'];
}

export function createPolygonFeature(
  layer: TileLayerName,
  minLevel: TileLevel,
  polygon: Polygon,
): TileFeature {
  return { layer, minLevel, geometry: { type: 'Polygon', coordinates: polygon } };
}

export function createLineFeature(
  layer: TileLayerName,
  minLevel: TileLevel,
  line: Line,
): TileFeature {
  return { layer, minLevel, geometry: { type: 'LineString', coordinates: line } };
}

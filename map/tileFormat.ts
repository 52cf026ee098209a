// The contract between the tile pack's build script and the page.

export type TileLayerName =
  | 'homeLand'
  | 'urbanArea'
  | 'motorway'
  | 'stateBorder'
  | 'countryBorder'
  | 'minorRiver'
  | 'mediumRiver'
  | 'majorRiver'
  | 'pond'
  | 'lake'
  | 'sea';

/** SVG path data per layer, in tile units from 0 to the level's `extent`. */
export type TileData = Partial<Record<TileLayerName, string>>;

/** Rows are sorted by importance, which decides label collisions. */
export type TownRow = [name: string, lat: number, lon: number, minZoom: number];

export interface TileLevel {
  zoom: number;
  extent: number;
}

export const OVERVIEW_LEVEL: TileLevel = { zoom: 5, extent: 2048 };
export const REGION_LEVEL: TileLevel = { zoom: 7, extent: 2048 };
export const DETAIL_LEVEL: TileLevel = { zoom: 9, extent: 8192 };

export const TOWNS_FILE_NAME = 'towns.js';

/** The tile's file is `<key>.js`. */
export function formatTileKey(zoom: number, x: number, y: number): string {
  return [zoom, x, y].join('-');
}

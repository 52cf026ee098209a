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

/** Most towns appear from this zoom on, so they have a file of their own that loads on demand. */
export const MINOR_TOWN_ZOOM = 9;
export const MAJOR_TOWNS_FILE_NAME = 'towns-major.js';
export const MINOR_TOWNS_FILE_NAME = 'towns-minor.js';

/** The tile's file is `<key>.js`. */
export function formatTileKey(zoom: number, x: number, y: number): string {
  return [zoom, x, y].join('-');
}

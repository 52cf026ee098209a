import type { Bounds } from './geometry';

// Each level covers a phone screen centred on any border of Germany, Austria or Switzerland.
export const OVERVIEW_BOUNDS: Bounds = [-11, 32, 33.5, 66.4];
export const REGION_BOUNDS: Bounds = [2.9, 41.1, 19.6, 58.7];
export const DETAIL_BOUNDS: Bounds = [5, 44.7, 17.9, 55.7];

/** Exceeds the overview tiles, so that the edges that clipping adds are never drawn. */
export const SOURCE_BOUNDS: Bounds = [-12.5, 31, 35, 67.5];

export const HOME_COUNTRY_CODES = ['DE', 'AT', 'CH'];

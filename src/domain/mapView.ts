import { clamp } from './clamp';
import { calculateDistanceKm, type Coordinates } from './geography';
import type { RegionCode } from './region';
import { getWaterRegion, type Water } from './water';

export interface MapView {
  center: Coordinates;
  zoom: number;
}

/** Shows a position's surroundings, about 20 km across. */
export const LOCAL_ZOOM = 11;
/** From this zoom on, the errors of the shorelines are plain to see. */
export const SCHEMATIC_ZOOM = 12;

const MIN_REGION_ZOOM = 7;
const MAX_REGION_ZOOM = 10;
/** The degrees of longitude that a screen 360 points wide spans at zoom 0. */
const SCREEN_SPAN_DEGREES = 506;
/** The page reports its centre in whole pixels, which are about 1 km at `MIN_REGION_ZOOM`. */
const SAME_CENTER_TOLERANCE_KM = 3;

function calculateRange(values: number[]) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { midpoint: (minimum + maximum) / 2, span: maximum - minimum };
}

/** Frames the region's waters. Its capital would not do: most lie near an edge. */
export function calculateRegionView(waters: Water[], regionCode: RegionCode): MapView {
  const regionWaters = waters.filter(water => getWaterRegion(water) === regionCode);
  const latitudes = calculateRange(regionWaters.map(water => water.lat));
  const longitudes = calculateRange(regionWaters.map(water => water.lon));
  const fittingZoom = Math.round(Math.log2(SCREEN_SPAN_DEGREES / longitudes.span));
  return {
    center: { lat: latitudes.midpoint, lon: longitudes.midpoint },
    zoom: clamp(fittingZoom, MIN_REGION_ZOOM, MAX_REGION_ZOOM),
  };
}

export function isSameView(first: MapView, second: MapView): boolean {
  return (
    first.zoom === second.zoom &&
    calculateDistanceKm(first.center, second.center) < SAME_CENTER_TOLERANCE_KM
  );
}

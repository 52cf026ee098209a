import { calculateDistanceKm, type Coordinates } from './geography';
import { toStateCode, type RegionCode } from './region';

/** `lat` and `lon` are one reference point on the water, not its outline. */
export interface Water extends Coordinates {
  id: string;
  name: string;
  country: 'DE' | 'AT' | 'CH';
  /** The code of a German or Austrian state, or of a Swiss canton. */
  region: string;
  type: 'river' | 'lake' | 'canal' | 'pond';
}

const MAX_SUGGESTION_DISTANCE_KM = 20;

/** Reads `country` first, because cantons such as BE and SH share their codes with states. */
export function getWaterRegion({ country, region }: Water): RegionCode {
  const regionCode = country === 'DE' ? toStateCode(region) : country;
  if (regionCode === null) {
    throw new Error(`Expected a German state code, got region "${region}"`);
  }
  return regionCode;
}

export function sortWatersByDistance(waters: Water[], position: Coordinates): Water[] {
  return waters
    .map(water => ({ water, distanceKm: calculateDistanceKm(position, water) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ water }) => water);
}

export function findNearestWater(waters: Water[], position: Coordinates): Water | null {
  const nearbyWaters = waters.filter(
    water => calculateDistanceKm(position, water) <= MAX_SUGGESTION_DISTANCE_KM,
  );
  return sortWatersByDistance(nearbyWaters, position)[0] ?? null;
}

/** A river's point can be far from a spot on it, so only a long move away from `water` counts. */
export function isMoveAwayFromWater(water: Water, from: Coordinates, to: Coordinates): boolean {
  return (
    calculateDistanceKm(to, water) - calculateDistanceKm(from, water) > MAX_SUGGESTION_DISTANCE_KM
  );
}

import { clamp } from './clamp';
import { KM_PER_DEGREE, toRadians, type Coordinates } from './geography';
import type { Jurisdiction, StateCode } from './region';

type Vertex = [lon: number, lat: number];
/** Each ring repeats its first vertex at the end. */
export type Rings = Vertex[][];

export interface Outlines {
  /** Accurate to tens of metres, and with the territorial waters. */
  germany: Rings;
  /** Off by up to a few kilometres, and land only. */
  states: { code: StateCode; rings: Rings }[];
}

/** Covers the width of a border river and the error of the simplified outlines. */
const NEIGHBOUR_DISTANCE_KM = 5;

function forEachEdge(rings: Rings, visitEdge: (start: Vertex, end: Vertex) => void): void {
  for (const ring of rings) {
    ring.forEach((end, index) => visitEdge(ring[index - 1] ?? end, end));
  }
}

/** The even-odd rule, so that Berlin is a hole in Brandenburg. */
function containsPosition(rings: Rings, { lat, lon }: Coordinates): boolean {
  let crossingCount = 0;
  forEachEdge(rings, ([lon1, lat1], [lon2, lat2]) => {
    if (lat1 > lat !== lat2 > lat && lon < lon1 + ((lat - lat1) / (lat2 - lat1)) * (lon2 - lon1)) {
      crossingCount++;
    }
  });
  return crossingCount % 2 === 1;
}

function calculateBorderDistanceKm(rings: Rings, { lat, lon }: Coordinates): number {
  const lonScale = Math.cos(toRadians(lat));
  let minimumKm = Infinity;
  forEachEdge(rings, ([lon1, lat1], [lon2, lat2]) => {
    const [startX, startY] = [(lon1 - lon) * lonScale, lat1 - lat];
    const [deltaX, deltaY] = [(lon2 - lon1) * lonScale, lat2 - lat1];
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = clamp(projection, 0, 1);
    const degrees = Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
    minimumKm = Math.min(minimumKm, degrees * KM_PER_DEGREE);
  });
  return minimumKm;
}

function findNearestState(
  states: Outlines['states'],
  position: Coordinates,
): StateCode | undefined {
  const [nearest] = states
    .map(({ code, rings }) => ({ code, distanceKm: calculateBorderDistanceKm(rings, position) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.code;
}

/** Only a suggestion: rivers are often the border, so the user can always correct it. */
export function suggestJurisdiction(
  { germany, states }: Outlines,
  position: Coordinates,
): Jurisdiction {
  if (!containsPosition(germany, position)) {
    return 'ABROAD';
  }
  const containing = states.find(({ rings }) => containsPosition(rings, position));
  return containing?.code ?? findNearestState(states, position) ?? 'ABROAD';
}

/** Whether `jurisdiction` is suggested `NEIGHBOUR_DISTANCE_KM` north, south, east or west of the position. */
export function isJurisdictionNearby(
  outlines: Outlines,
  { lat, lon }: Coordinates,
  jurisdiction: Jurisdiction,
): boolean {
  const latOffset = NEIGHBOUR_DISTANCE_KM / KM_PER_DEGREE;
  const lonOffset = latOffset / Math.cos(toRadians(lat));
  return [
    { lat: lat + latOffset, lon },
    { lat: lat - latOffset, lon },
    { lat, lon: lon + lonOffset },
    { lat, lon: lon - lonOffset },
  ].some(position => suggestJurisdiction(outlines, position) === jurisdiction);
}

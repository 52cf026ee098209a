import { clamp } from './clamp';
import { KM_PER_DEGREE, toRadians, type Coordinates } from './geography';
import { toStateCode, type Jurisdiction, type RegionCode } from './region';

type Vertex = [lon: number, lat: number];

export interface RegionOutline {
  code: RegionCode;
  rings: Vertex[][];
}

/** The outlines are simplified, so a position this close to a state still counts as inside. */
const BORDER_TOLERANCE_KM = 2;
/** Territorial waters belong to the adjoining state. */
const COAST_TOLERANCE_KM = 22;
/** Covers the width of a border river and the error of the simplified outlines. */
const NEIGHBOUR_DISTANCE_KM = 5;

/** Includes the North Sea bays, and excludes the Dutch, Danish and Polish shores. */
// prettier-ignore
const COASTAL_ZONE: Vertex[] = [
  [7.2, 53.2], [7.2, 53.32], [6.98, 53.33], [6.9, 53.46], [6.6, 53.57], [6.4, 53.7], [7.5, 55.1],
  [8.47, 55.07], [8.6, 54.9], [9.4, 54.8], [10, 54.8], [10.6, 54.6], [11.2, 54.6], [11.9, 54.35],
  [12.6, 54.75], [13.4, 54.95], [14.2, 54.5], [14.2, 53.2],
];

function listEdges(rings: Vertex[][]): [Vertex, Vertex][] {
  return rings.flatMap(ring =>
    ring.map((vertex, index): [Vertex, Vertex] => [vertex, ring[index + 1] ?? ring[0] ?? vertex]),
  );
}

/** The even-odd rule, so that Berlin is a hole in Brandenburg. */
function containsPosition(rings: Vertex[][], { lat, lon }: Coordinates): boolean {
  const crossedEdges = listEdges(rings).filter(
    ([[lon1, lat1], [lon2, lat2]]) =>
      lat1 > lat !== lat2 > lat && lon < lon1 + ((lat - lat1) / (lat2 - lat1)) * (lon2 - lon1),
  );
  return crossedEdges.length % 2 === 1;
}

function calculateBorderDistanceKm(rings: Vertex[][], { lat, lon }: Coordinates): number {
  const lonScale = Math.cos(toRadians(lat));
  return listEdges(rings).reduce((minimumKm, [[lon1, lat1], [lon2, lat2]]) => {
    const [startX, startY] = [(lon1 - lon) * lonScale, lat1 - lat];
    const [deltaX, deltaY] = [(lon2 - lon1) * lonScale, lat2 - lat1];
    const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = clamp(projection, 0, 1);
    const degrees = Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
    return Math.min(minimumKm, degrees * KM_PER_DEGREE);
  }, Infinity);
}

/** Only a suggestion: rivers are often the border, so the user can always correct it. */
export function suggestJurisdiction(
  outlines: RegionOutline[],
  position: Coordinates,
): Jurisdiction {
  const containing = outlines.find(outline => containsPosition(outline.rings, position));
  if (containing) {
    return toStateCode(containing.code) ?? 'ABROAD';
  }
  const isCoastal = containsPosition([COASTAL_ZONE], position);
  const toleranceKm = isCoastal ? COAST_TOLERANCE_KM : BORDER_TOLERANCE_KM;
  const [nearest] = outlines
    .map(outline => ({
      ...outline,
      distanceKm: calculateBorderDistanceKm(outline.rings, position),
    }))
    .filter(outline => outline.distanceKm <= toleranceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return toStateCode(nearest?.code) ?? 'ABROAD';
}

/** Whether `jurisdiction` is suggested `NEIGHBOUR_DISTANCE_KM` north, south, east or west of the position. */
export function isJurisdictionNearby(
  outlines: RegionOutline[],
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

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

function isAtGermanCoast({ lat, lon }: Coordinates): boolean {
  return lat > 53.55 && lat < 54.8 && lon > 6.6 && lon < 14.2;
}

function listEdges(outline: RegionOutline): [Vertex, Vertex][] {
  return outline.rings.flatMap(ring =>
    ring.map((vertex, index): [Vertex, Vertex] => [vertex, ring[index + 1] ?? ring[0] ?? vertex]),
  );
}

/** The even-odd rule, so that Berlin is a hole in Brandenburg. */
function containsPosition(outline: RegionOutline, { lat, lon }: Coordinates): boolean {
  const crossedEdges = listEdges(outline).filter(
    ([[lon1, lat1], [lon2, lat2]]) =>
      lat1 > lat !== lat2 > lat && lon < lon1 + ((lat - lat1) / (lat2 - lat1)) * (lon2 - lon1),
  );
  return crossedEdges.length % 2 === 1;
}

function calculateBorderDistanceKm(outline: RegionOutline, { lat, lon }: Coordinates): number {
  const lonScale = Math.cos(toRadians(lat));
  return listEdges(outline).reduce((minimumKm, [[lon1, lat1], [lon2, lat2]]) => {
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
  const containing = outlines.find(outline => containsPosition(outline, position));
  if (containing) {
    return toStateCode(containing.code) ?? 'ABROAD';
  }
  const toleranceKm = isAtGermanCoast(position) ? COAST_TOLERANCE_KM : BORDER_TOLERANCE_KM;
  const [nearest] = outlines
    .map(outline => ({ ...outline, distanceKm: calculateBorderDistanceKm(outline, position) }))
    .filter(outline => outline.distanceKm <= toleranceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return toStateCode(nearest?.code) ?? 'ABROAD';
}

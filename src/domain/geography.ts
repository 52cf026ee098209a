export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

const GRID_CELL_KM = 5;

function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(3));
}

/** The centre of the 5 km cell that contains `position`. Only this may leave the device. */
export function roundToGridCell(position: Coordinates): Coordinates {
  const latitudeStep = GRID_CELL_KM / KM_PER_DEGREE;
  const lat = roundToStep(position.lat, latitudeStep);
  return { lat, lon: roundToStep(position.lon, latitudeStep / Math.cos(toRadians(lat))) };
}

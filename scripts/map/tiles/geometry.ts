import type { Geometry } from 'geojson';
import { clipPolygon } from 'lineclip';

export type Point = [lon: number, lat: number];
export type Line = Point[];
/** The outer ring, then the holes. Every ring repeats its first point at the end. */
export type Polygon = [outerRing: Line, ...holes: Line[]];
export type Bounds = readonly [west: number, south: number, east: number, north: number];

export const KM_PER_DEGREE = 111.2;
const SMOOTHING_PASS_COUNT = 2;
const MAX_CORNER_CUT_KM = 0.8;

export function listPolygons(geometry: Geometry): Polygon[] {
  if (geometry.type === 'Polygon') return [geometry.coordinates as Polygon];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates as Polygon[];
  throw new Error(`Expected a polygon geometry, received ${geometry.type}`);
}

export function listLines(geometry: Geometry): Line[] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Line];
  if (geometry.type === 'MultiLineString') return geometry.coordinates as Line[];
  throw new Error(`Expected a line geometry, received ${geometry.type}`);
}

export function listEdges(line: Line): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index] as Point, end]);
}

export function isInBounds([lon, lat]: Point, [west, south, east, north]: Bounds): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function touchesBounds(line: Line, bounds: Bounds): boolean {
  return line.some(point => isInBounds(point, bounds));
}

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function calculateCenter(ring: Line): Point {
  const points = ring.slice(1);
  const calculateMean = (axis: 0 | 1) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [calculateMean(0), calculateMean(1)];
}

export function calculateAreaKm2(ring: Line): number {
  const doubleArea = listEdges(ring).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0);
  return (
    Math.abs(doubleArea / 2) * KM_PER_DEGREE ** 2 * getLongitudeScale(calculateCenter(ring)[1])
  );
}

export function isInRing([lon, lat]: Point, ring: Line): boolean {
  const crossings = listEdges(ring).filter(
    ([a, b]) =>
      a[1] > lat !== b[1] > lat && lon < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1]),
  );
  return crossings.length % 2 === 1;
}

function closeRing(points: Line): Line {
  return [...points, ...points.slice(0, 1)];
}

export function clipPolygons(polygons: Polygon[], bounds: Bounds): Polygon[] {
  const clipRing = (ring: Line) => closeRing(clipPolygon(ring, bounds) as Line);
  const hasArea = (ring: Line) => ring.length > 3;
  return polygons
    .map(([outerRing, ...holes]): Polygon => [
      clipRing(outerRing),
      ...holes.map(clipRing).filter(hasArea),
    ])
    .filter(([outerRing]) => hasArea(outerRing));
}

/** One pass of Chaikin's algorithm, with a limit that keeps long edges in position. */
function cutCorners(line: Line): Line {
  return listEdges(line).flatMap(([a, b]): Line => {
    const [deltaLon, deltaLat] = [b[0] - a[0], b[1] - a[1]];
    const lengthKm = Math.hypot(deltaLon * getLongitudeScale(a[1]), deltaLat) * KM_PER_DEGREE;
    const ratio = Math.min(0.25, MAX_CORNER_CUT_KM / lengthKm);
    return [
      [a[0] + deltaLon * ratio, a[1] + deltaLat * ratio],
      [b[0] - deltaLon * ratio, b[1] - deltaLat * ratio],
    ];
  });
}

/** Keeps both end points, so that adjoining lines stay connected. */
export function smoothLine(line: Line, passCount = SMOOTHING_PASS_COUNT): Line {
  if (passCount === 0) return line;
  return smoothLine([...line.slice(0, 1), ...cutCorners(line), ...line.slice(-1)], passCount - 1);
}

function smoothRing(ring: Line, passCount: number): Line {
  return passCount === 0 ? ring : smoothRing(closeRing(cutCorners(ring)), passCount - 1);
}

export function smoothPolygon(polygon: Polygon, passCount = SMOOTHING_PASS_COUNT): Polygon {
  return polygon.map(ring => smoothRing(ring, passCount)) as Polygon;
}

export function roundCoordinate(degrees: number, decimalCount = 3): number {
  return Number(degrees.toFixed(decimalCount));
}

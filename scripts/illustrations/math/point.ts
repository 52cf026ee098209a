import { createUniformSpline, lerp } from './interpolation';

export type Point = readonly [x: number, y: number];

export function lerpPoint(start: Point, end: Point, fraction: number): Point {
  return [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction)];
}

export function translatePoint([x, y]: Point, offsetX: number, offsetY: number): Point {
  return [x + offsetX, y + offsetY];
}

/** An angle of 0 degrees points to the tail, 90 degrees points down. */
export function projectPoint(origin: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return translatePoint(origin, Math.cos(radians) * distance, Math.sin(radians) * distance);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export type Path = (fraction: number) => Point;

export function createPath(points: readonly Point[]): Path {
  const getX = createUniformSpline(points.map(([x]) => x));
  const getY = createUniformSpline(points.map(([, y]) => y));
  return fraction => [getX(fraction), getY(fraction)];
}

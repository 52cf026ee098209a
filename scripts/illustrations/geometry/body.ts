import {
  type Curve,
  createSpline,
  createUniformSpline,
  lerp,
  sampleEvenly,
} from '../math/interpolation';
import type { Point } from '../math/point';
import type { Drawing } from '../schema/drawingSchema';

export const BODY_LENGTH = 100;

export interface Body {
  getTop: Curve;
  getBottom: Curve;
  getDepth: Curve;
  /** Slope of the bent body axis in degrees. */
  getAxisAngle: Curve;
  /** `level` runs from 0 at the back to 1 at the belly. */
  getPoint: (x: number, level: number) => Point;
  getLateralLevel: Curve;
  /** The x at which the head ends, by level. */
  getHeadEdge: Curve;
  headLength: number;
  maximumDepth: number;
  topEdge: Point[];
  bottomEdge: Point[];
}

const HEAD_EDGE_PROFILE = [0.7, 0.84, 0.96, 1, 0.965, 0.87, 0.66];

/** Interpolates over the square root of x, which rounds the tip of the snout. */
function createProfile(knots: readonly Point[]): Curve {
  const spline = createSpline(knots.map(([x, y]) => [Math.sqrt(x), y]));
  return x => spline(Math.sqrt(Math.max(0, x)));
}

export function createBody({ outline, bend, gills, lateralLine }: Drawing): Body {
  const getStraightTop = createProfile(outline.map(([x, top]) => [x, top]));
  const getStraightBottom = createProfile(outline.map(([x, , bottom]) => [x, bottom]));
  const bendSpline = createUniformSpline(bend);
  const getOffset: Curve = x => bendSpline(x / BODY_LENGTH);
  const getSlope: Curve = x => (getOffset(x) - getOffset(x - 4)) / 4;
  const getTop: Curve = x => getOffset(x) + getStraightTop(x) * Math.hypot(1, getSlope(x));
  const getBottom: Curve = x => getOffset(x) + getStraightBottom(x) * Math.hypot(1, getSlope(x));
  const getPoint = (x: number, level: number): Point => [x, lerp(getTop(x), getBottom(x), level)];
  const traceEdge = (level: number) =>
    sampleEvenly(160, fraction => getPoint(BODY_LENGTH * fraction ** 2, level));

  const headLength = gills.type === 'cover' ? gills.x : gills.x[1];
  const lateralSpline = createUniformSpline(lateralLine?.levels ?? [0.5]);
  return {
    getTop,
    getBottom,
    getDepth: x => getBottom(x) - getTop(x),
    getAxisAngle: x => (Math.atan(getSlope(x)) * 180) / Math.PI,
    getPoint,
    getLateralLevel: x => lateralSpline((x - headLength) / (BODY_LENGTH - headLength)),
    getHeadEdge: createUniformSpline(HEAD_EDGE_PROFILE.map(fraction => fraction * headLength)),
    headLength,
    maximumDepth: Math.max(...outline.map(([, top, bottom]) => bottom - top)),
    topEdge: traceEdge(0),
    bottomEdge: traceEdge(1),
  };
}

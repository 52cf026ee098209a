import { createUniformSpline, lerp, sampleEvenly } from '../math/interpolation';
import {
  createPath,
  lerpPoint,
  type Path,
  type Point,
  projectPoint,
  translatePoint,
} from '../math/point';
import type { Fins, FinStyle } from '../schema/finSchema';
import { type Body, BODY_LENGTH } from './body';

export type RayedFinName = Exclude<keyof Fins, 'adipose'>;

export interface Fin {
  name: RayedFinName;
  style: FinStyle;
  /** `position` runs from the first ray to the last, `reach` from the base to the margin. */
  getPoint: (position: number, reach: number) => Point;
}

/** Degrees by which a ray curves between its base and its tip. */
const RAY_CURVATURE = 11;
const BASE_INSET = 0.35;

function createFin(name: RayedFinName, style: FinStyle, getBase: Path, body: Body): Fin {
  const getLength = createUniformSpline(style.lengths);
  const getAngle = createUniformSpline(style.angles);
  const direction = name === 'dorsal' || name === 'secondDorsal' ? -1 : 1;
  return {
    name,
    style,
    getPoint: (position, reach) => {
      const base = getBase(position);
      const curvature = RAY_CURVATURE * (name === 'caudal' ? position * 2 - 1 : 1 - position * 1.2);
      const sweep = name === 'pectoral' ? -curvature : curvature;
      const angle = direction * (getAngle(position) + sweep * (1 - reach));
      return projectPoint(base, angle + body.getAxisAngle(base[0]), getLength(position) * reach);
    },
  };
}

function createMedianBase(body: Body, [start, end]: Point, level: 0 | 1): Path {
  const inset = level === 0 ? BASE_INSET : -BASE_INSET;
  return position => translatePoint(body.getPoint(lerp(start, end, position), level), 0, inset);
}

function createCaudalBase(body: Body, [upperX, lowerX]: Point): Path {
  return createPath([
    body.getPoint(upperX, 0.03),
    body.getPoint(lerp(upperX, BODY_LENGTH, 0.6), 0.25),
    body.getPoint(BODY_LENGTH, 0.5),
    body.getPoint(lerp(lowerX, BODY_LENGTH, 0.6), 0.75),
    body.getPoint(lowerX, 0.97),
  ]);
}

function createPairedBase(origin: Point, degrees: number, width: number): Path {
  return position => lerpPoint(origin, projectPoint(origin, degrees, width), position);
}

export function createFins(fins: Fins, body: Body): Fin[] {
  const { dorsal, secondDorsal, anal, caudal, pectoral, pelvic } = fins;
  return [
    createFin('caudal', caudal, createCaudalBase(body, caudal.base), body),
    secondDorsal &&
      createFin('secondDorsal', secondDorsal, createMedianBase(body, secondDorsal.base, 0), body),
    createFin('dorsal', dorsal, createMedianBase(body, dorsal.base, 0), body),
    anal && createFin('anal', anal, createMedianBase(body, anal.base, 1), body),
    pelvic &&
      createFin(
        'pelvic',
        pelvic,
        createPairedBase(body.getPoint(pelvic.x, pelvic.level), -4, pelvic.width),
        body,
      ),
    pectoral &&
      createFin(
        'pectoral',
        pectoral,
        createPairedBase(body.getPoint(pectoral.x, pectoral.level), 98, pectoral.width),
        body,
      ),
  ].filter(fin => fin !== undefined);
}

/** The membrane dips between spines and is slightly scalloped between soft rays. */
export function traceFinEdge({ style, getPoint }: Fin): Point[] {
  const samplesPerRay = 6;
  const spineDip = style.spines > 3 ? 0.18 : 0.04;
  const margin = sampleEvenly((style.rays - 1) * samplesPerRay + 1, (position, index) => {
    const phase = (index % samplesPerRay) / samplesPerRay;
    const dip = index / samplesPerRay < style.spines ? spineDip : 0.007;
    return getPoint(position, 1 - dip * Math.sin(Math.PI * phase ** 0.7));
  });
  return [
    ...sampleEvenly(10, reach => getPoint(0, reach * 0.98)),
    ...margin,
    ...sampleEvenly(10, reach => getPoint(1, (1 - reach) * 0.98)),
  ];
}

export function traceFinOutline(fin: Fin): Point[] {
  return [...traceFinEdge(fin), ...sampleEvenly(24, position => fin.getPoint(1 - position, 0))];
}

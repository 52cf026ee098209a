import type { Fish } from '../geometry/fish';
import { mixColors } from '../math/color';
import { clamp, type Curve, createUniformSpline, lerp, sampleEvenly } from '../math/interpolation';
import {
  getAngle,
  getDistance,
  type Path,
  type Point,
  projectPoint,
  translatePoint,
} from '../math/point';
import type { Drawing } from '../schema/drawingSchema';
import {
  createElement,
  defineLinearGradient,
  defineRadialGradient,
  fillCircle,
  fillPolygon,
  INK,
  strokeLine,
  strokeTapered,
  traceRibbon,
  WHITE,
} from './svg';

type Disc = Extract<Drawing['mouth'], { type: 'disc' }>;
type Jaws = Exclude<Drawing['mouth'], Disc>;

const UPPER = -1;
const LOWER = 1;

/** Offsets `path` along its normal; a positive offset moves it down. */
function offsetPath(path: Path, getOffset: Curve): Path {
  const normal = getAngle(path(0), path(1)) + 90;
  return fraction => projectPoint(path(fraction), normal, getOffset(fraction));
}

function getJawEdge(mouthLine: Path, jaws: Jaws, side: number): Path {
  // An open jaw meets the rounded snout further back than the closed mouth line does.
  const start = (jaws.gape * 0.3) / getDistance(mouthLine(0), mouthLine(1));
  return offsetPath(
    fraction => mouthLine(lerp(start, 1, fraction)),
    fraction => (side * jaws.gape * (1 - fraction)) / 2,
  );
}

function drawLip(edge: Path, side: number, color: string, widths: number[]): string {
  const getProfile = createUniformSpline(widths);
  const getWidth: Curve = fraction =>
    getProfile(fraction) * Math.sqrt(clamp(Math.min(fraction, 1 - fraction) * 10));
  const axis = offsetPath(edge, fraction => (side * getWidth(fraction)) / 2);
  const outline = traceRibbon(axis, getWidth, 60);
  return [
    fillPolygon(outline, color),
    strokeTapered(axis, WHITE, getWidth(0.5) * 0.35, 0.26),
    strokeLine(outline, INK, 0.12, 0.55),
  ].join('');
}

function drawTeeth(edge: Path, side: number, lengths: number[]): string[] {
  return lengths.map((length, index) => {
    const base = edge(lerp(side === UPPER ? 0.1 : 0.05, 0.72, index / lengths.length));
    const tooth = [
      translatePoint(base, -0.17, 0),
      translatePoint(base, 0.12, -side * length),
      translatePoint(base, 0.17, 0),
    ];
    return fillPolygon(tooth, WHITE) + strokeLine(tooth, INK, 0.05, 0.6);
  });
}

function drawJaws(mouthLine: Path, jaws: Jaws): string {
  const { lipWidth, lipColor, maxillaWidth, toothLengths } = jaws;
  const upperEdge = getJawEdge(mouthLine, jaws, UPPER);
  const lowerEdge = getJawEdge(mouthLine, jaws, LOWER);
  const lipWidths = [0.9, 1, 1, 0.9, 0.7, 0.4].map(fraction => fraction * lipWidth);
  const upperWidths = maxillaWidth
    ? [lipWidth, lipWidth, ...[0.6, 0.75, 0.9, 1, 1, 0.8].map(f => f * maxillaWidth)]
    : lipWidths;
  const opening = [...sampleEvenly(12, upperEdge), ...sampleEvenly(12, lowerEdge).reverse()];
  return [
    defineLinearGradient('throat', mouthLine(0), mouthLine(1), [
      [0.05, '#a06a5c', 0],
      [0.25, '#6b3d36', 1],
      [0.7, '#241412', 1],
    ]),
    fillPolygon(opening, 'url(#throat)'),
    ...drawTeeth(
      upperEdge,
      UPPER,
      toothLengths.map(length => length * 0.7),
    ),
    ...drawTeeth(lowerEdge, LOWER, toothLengths),
    drawLip(lowerEdge, LOWER, mixColors(lipColor, WHITE, 0.3), lipWidths),
    drawLip(upperEdge, UPPER, lipColor, upperWidths),
    strokeLine(sampleEvenly(12, upperEdge), INK, 0.2, 0.85),
  ].join('');
}

/** The sucking disc of a lamprey, turned slightly towards the viewer. */
function drawDisc({ center, radius, lipColor, toothRings }: Disc): string {
  const origin: Point = [0, 0];
  const teeth = sampleEvenly(toothRings, (_, ring) => {
    const distance = radius * lerp(0.3, 0.85, (ring + 0.5) / toothRings);
    const toothCount = 9 + ring * 5;
    return sampleEvenly(toothCount + 1, fraction =>
      fillCircle(projectPoint(origin, fraction * 360, distance), radius * 0.07, '#f3dc8a'),
    );
  });
  return createElement(
    'g',
    { transform: `translate(${center.join(' ')}) rotate(32) scale(1 0.55)` },
    defineRadialGradient('disc', [
      [0.18, '#241412', 1],
      [0.35, '#8c4f47', 1],
      [0.8, '#b98475', 1],
      [0.88, lipColor, 1],
    ]),
    fillCircle(origin, radius + 0.13, INK, 0.7),
    fillCircle(origin, radius, 'url(#disc)'),
    ...teeth.flat(),
  );
}

/** The wedge that an open mouth cuts out of the head; empty for a closed mouth. */
export function traceGape({ drawing: { mouth }, mouthLine }: Fish): Point[] {
  if (mouth.type === 'disc' || mouth.gape === 0) return [];
  const traceSide = (side: number) => {
    const edge = getJawEdge(mouthLine, mouth, side);
    return [projectPoint(edge(0), getAngle(edge(0.3), edge(0)), 3), ...sampleEvenly(12, edge)];
  };
  return [...traceSide(UPPER), ...traceSide(LOWER).reverse()];
}

export function drawMouth({ drawing: { mouth }, mouthLine }: Fish): string {
  return mouth.type === 'disc' ? drawDisc(mouth) : drawJaws(mouthLine, mouth);
}

import type { Fish } from '../geometry/fish';
import { mixColors } from '../math/color';
import { sampleEvenly } from '../math/interpolation';
import { type Path, projectPoint, translatePoint } from '../math/point';
import type { Drawing } from '../schema/drawingSchema';
import {
  defineLinearGradient,
  defineRadialGradient,
  fillCircle,
  fillEllipse,
  fillPolygon,
  INK,
  strokeLine,
  strokeTapered,
  WHITE,
} from './svg';

const PUPIL_COLOR = '#08090b';

function drawEye(eye: Drawing['eyes'][number], index: number): string {
  const { center, radius, iris } = eye;
  const locatePoint = (x: number, y: number) => translatePoint(center, x * radius, y * radius);
  const createArc =
    (start: number, sweep: number, distance: number): Path =>
    fraction =>
      projectPoint(center, start + sweep * fraction, radius * distance);
  const pupilTip = [locatePoint(-0.25, -0.48), locatePoint(-0.9, 0.05), locatePoint(-0.25, 0.48)];
  const lids = [120, -60].map(start =>
    strokeTapered(createArc(start, 120, 1), '#e9ead9', radius * 0.75, 0.65),
  );
  return [
    defineRadialGradient(`socket-${index}`, [
      [0.55, INK, 0.45],
      [1, INK, 0],
    ]),
    defineRadialGradient(`iris-${index}`, [
      [0.55, mixColors(iris, WHITE, 0.45), 1],
      [0.68, iris, 1],
      [0.86, iris, 1],
      [1, mixColors(iris, INK, 0.5), 1],
    ]),
    defineLinearGradient(`eye-shade-${index}`, locatePoint(0, -1), locatePoint(0, 0), [
      [0, INK, 0.5],
      [1, INK, 0],
    ]),
    fillCircle(locatePoint(0, -0.06), radius * 1.5, `url(#socket-${index})`),
    strokeTapered(createArc(10, 150, 1.2), WHITE, radius * 0.16, 0.45),
    strokeTapered(createArc(-20, 150, 1.75), INK, 0.12, 0.2),
    fillCircle(center, radius, `url(#iris-${index})`),
    fillCircle(center, radius, `url(#eye-shade-${index})`),
    strokeLine(sampleEvenly(36, createArc(0, 360, 1)), INK, 0.08 + radius * 0.04, 0.85),
    fillEllipse(locatePoint(-0.04, 0), [radius * 0.56, radius * 0.52], PUPIL_COLOR),
    eye.hasPointedPupil ? fillPolygon(pupilTip, PUPIL_COLOR) : '',
    ...(eye.hasAdiposeLids ? lids : []),
    fillEllipse(locatePoint(-0.22, -0.27), [radius * 0.17, radius * 0.12], WHITE, 0.92),
    strokeTapered(createArc(10, 90, 0.36), '#9db8c8', radius * 0.1, 0.4),
  ].join('');
}

function drawNostril({ drawing, body }: Fish): string {
  const snoutLength = Math.min(...drawing.eyes.map(({ center, radius }) => center[0] - radius));
  const center = body.getPoint(snoutLength * 0.74, 0.24);
  const radius = body.headLength * 0.014;
  return (
    fillEllipse(translatePoint(center, 0.05, 0.12), [radius * 1.6, radius * 1.2], WHITE, 0.25) +
    fillEllipse(center, [radius * 1.2, radius * 0.85], INK, 0.65)
  );
}

export function drawEyes(fish: Fish): string {
  return drawNostril(fish) + fish.drawing.eyes.map(drawEye).join('');
}

import type { Fish } from '../geometry/fish';
import { lerp, sampleEvenly } from '../math/interpolation';
import { createPath, type Point, translatePoint } from '../math/point';
import { defineLinearGradient, fillCircle, fillPolygon, INK, strokeLine } from './svg';

/** [fraction of the base length, fraction of the height] */
const LOBE_OUTLINE: Point[] = [
  [0, -0.1],
  [0.4, 0.55],
  [0.9, 0.98],
  [1.3, 0.95],
  [1.35, 0.55],
  [1.08, 0.2],
  [0.95, -0.1],
];

const SPOT_CENTERS: Point[] = [
  [0.55, 0.35],
  [0.9, 0.7],
  [1.05, 0.4],
];

export function drawAdiposeFin({ drawing, body }: Fish): string {
  const { adipose } = drawing.fins;
  if (!adipose) return '';
  const { base, height, colors, spotColor } = adipose;
  const locatePoint = ([along, up]: Point) =>
    translatePoint(body.getPoint(lerp(...base, along), 0), 0, -up * height);
  const outline = sampleEvenly(36, createPath(LOBE_OUTLINE.map(locatePoint)));
  return [
    defineLinearGradient('adipose', locatePoint([0.6, 0]), locatePoint([1.15, 1]), [
      [0.3, colors[0], 1],
      [0.9, colors[1], 1],
    ]),
    fillPolygon(outline, 'url(#adipose)'),
    strokeLine(outline, INK, 0.13, 0.6),
    ...(spotColor
      ? SPOT_CENTERS.map(center => fillCircle(locatePoint(center), 0.33, spotColor))
      : []),
  ].join('');
}

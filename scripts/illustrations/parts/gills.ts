import type { Fish } from '../geometry/fish';
import { lerp, sampleEvenly } from '../math/interpolation';
import { createPath, lerpPoint, type Path, translatePoint } from '../math/point';
import type { Drawing } from '../schema/drawingSchema';
import { blur, fillEllipse, fillPolygon, INK, strokeLine, strokeTapered, WHITE } from './svg';

type GillsOf<T extends Drawing['gills']['type']> = Extract<Drawing['gills'], { type: T }>;

function shiftPath(path: Path, offsetX: number): Path {
  return fraction => translatePoint(path(fraction), offsetX, 0);
}

function drawGillOpenings({ body }: Fish, gills: GillsOf<'openings'>): string {
  return sampleEvenly(gills.count, fraction => {
    const center = body.getPoint(lerp(...gills.x, fraction), lerp(0.47, 0.55, fraction));
    const height = gills.count === 1 ? 1.1 : 0.46;
    return (
      fillEllipse(center, [0.54, height + 0.2], WHITE, 0.35) +
      fillEllipse(center, [0.34, height], INK, 0.92)
    );
  }).join('');
}

function drawGillCover({ body, drawing }: Fish, gills: GillsOf<'cover'>): string {
  const locatePoint = (fraction: number, level: number) => body.getPoint(gills.x * fraction, level);
  const rim: Path = fraction => {
    const level = lerp(0.17, 1, fraction);
    return body.getPoint(body.getHeadEdge(level), level);
  };
  const preopercle = createPath([
    locatePoint(0.66, 0.3),
    locatePoint(0.72, 0.53),
    locatePoint(0.68, 0.76),
    locatePoint(0.52, 0.86),
    locatePoint(0.34, 0.88),
  ]);
  const subopercle = createPath([locatePoint(0.69, 0.77), locatePoint(0.83, 0.73), rim(0.48)]);
  const throatFolds = [0.91, 0.95].map(level =>
    createPath([locatePoint(0.36, level + 0.04), locatePoint(0.62, level), rim(level * 2 - 1.03)]),
  );
  const striae = sampleEvenly(8, fraction =>
    createPath([
      lerpPoint(locatePoint(0.72, 0.36), rim(lerp(0.2, 0.7, fraction)), 0.2),
      lerpPoint(locatePoint(0.72, 0.36), rim(lerp(0.2, 0.7, fraction)), 0.88),
    ]),
  );
  const depth = body.getDepth(gills.x * 0.8);
  const unit = gills.x / 24;
  const gloss = 0.12 + drawing.sheen * 0.28;
  const spineBase = rim(0.3);
  const spine = [
    translatePoint(spineBase, -1.2, -0.8),
    translatePoint(spineBase, 2.4, 0.1),
    translatePoint(spineBase, -0.6, 0.8),
  ];

  return [
    blur(
      'head-volume',
      0.8 * unit,
      fillEllipse(locatePoint(0.84, 0.5), [1.7 * unit, depth * 0.17], WHITE, gloss),
      fillEllipse(locatePoint(0.53, 0.68), [2.9 * unit, depth * 0.075], WHITE, gloss * 0.9),
      strokeTapered(shiftPath(rim, 0.7 * unit), INK, 1.5 * unit, 0.46),
      strokeTapered(shiftPath(preopercle, 0.5 * unit), INK, 1.2 * unit, 0.26),
      fillEllipse(locatePoint(0.5, 0.1), [9 * unit, depth * 0.1], INK, 0.2),
    ),
    strokeTapered(shiftPath(rim, -0.4), WHITE, 0.55, 0.3),
    strokeTapered(shiftPath(rim, -1.1 * unit), INK, 0.13, 0.25),
    strokeTapered(rim, INK, 0.27, 0.7),
    strokeTapered(shiftPath(preopercle, -0.25), WHITE, 0.3, 0.28),
    strokeTapered(preopercle, INK, 0.19, 0.5),
    strokeTapered(subopercle, INK, 0.14, 0.32),
    ...throatFolds.map(fold => strokeTapered(fold, INK, 0.14, 0.32)),
    ...striae.map(line => strokeTapered(line, INK, 0.14, gills.hasStriae ? 0.42 : 0.08)),
    gills.hasSpine ? fillPolygon(spine, '#cfc79c', 0.6) + strokeLine(spine, INK, 0.14, 0.7) : '',
  ].join('');
}

export function drawGills(fish: Fish): string {
  const { gills } = fish.drawing;
  return gills.type === 'cover' ? drawGillCover(fish, gills) : drawGillOpenings(fish, gills);
}

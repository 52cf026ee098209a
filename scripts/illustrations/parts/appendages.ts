import type { Fish, Spine } from '../geometry/fish';
import { mixColors } from '../math/color';
import { createUniformSpline, lerp, sampleEvenly } from '../math/interpolation';
import { createPath, lerpPoint, type Point, translatePoint } from '../math/point';
import type { Drawing } from '../schema/drawingSchema';
import { fillPolygon, INK, strokeLine, traceRibbon, WHITE } from './svg';

function drawAppendage(appendage: Drawing['barbels'][number]): string {
  const path = createPath(appendage.points);
  const color = appendage.isFarSide ? mixColors(appendage.color, INK, 0.22) : appendage.color;
  const outline = traceRibbon(path, fraction => appendage.width * lerp(1, 0.22, fraction), 36);
  const fringe = sampleEvenly(appendage.isFringed ? 7 : 0, fraction => {
    const base = path(lerp(0.3, 0.95, fraction));
    return strokeLine([base, translatePoint(base, 0.42, -0.1)], INK, 0.08, 0.7);
  });
  return [...fringe, fillPolygon(outline, color), strokeLine(outline, INK, 0.1, 0.7)].join('');
}

/** Draws the barbels and filaments of one side of the body. */
export function drawAppendages({ drawing }: Fish, side: 'near' | 'far'): string {
  return [...drawing.barbels, ...drawing.filaments]
    .filter(appendage => appendage.isFarSide === (side === 'far'))
    .map(drawAppendage)
    .join('');
}

export function drawFreeSpine({ base, tip, color }: Spine): string {
  const membrane = [
    base,
    lerpPoint(base, tip, 0.7),
    translatePoint(base, (tip[0] - base[0]) * 0.9, 0),
  ];
  const outline = traceRibbon(createPath([base, tip]), fraction => lerp(1, 0.05, fraction));
  return [
    fillPolygon(membrane, color, 0.45),
    fillPolygon(outline, color),
    strokeLine(outline, INK, 0.14, 0.8),
  ].join('');
}

/** Bony plates: hooked on the edge of the body, rhombic on the flank. */
export function drawScutes({ drawing, body }: Fish): string {
  return drawing.scutes
    .flatMap(({ x, levels, count, heights, color }) => {
      const getLevel = createUniformSpline(levels);
      const getHeight = createUniformSpline(heights);
      const halfWidth = ((x[1] - x[0]) / (count - 1)) * 0.52;
      return sampleEvenly(count, fraction => {
        const level = getLevel(fraction);
        const locatePoint = (along: number, down: number): Point =>
          translatePoint(
            body.getPoint(lerp(...x, fraction) + along * halfWidth, level),
            0,
            (down * getHeight(fraction)) / 2,
          );
        const apexShift = Math.abs(level - 0.5) > 0.4 ? 0.6 * Math.sign(0.5 - level) : -0.35;
        const [front, rear] = [locatePoint(-1, 0), locatePoint(1, 0)];
        const upperHalf = [front, locatePoint(apexShift, -1), rear];
        const lowerHalf = [rear, locatePoint(-apexShift, 1), front];
        return [
          fillPolygon(upperHalf, mixColors(color, WHITE, 0.2)),
          fillPolygon(lowerHalf, mixColors(color, INK, 0.16)),
          strokeLine([...upperHalf, ...lowerHalf], INK, 0.09, 0.55),
        ].join('');
      });
    })
    .join('');
}

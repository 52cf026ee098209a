import type { Fish } from '../geometry/fish';
import { translatePoint } from '../math/point';
import { getScaleLength } from '../skin/scales';
import { strokeLine, WHITE } from './svg';

/** Pore count for a species without visible scales. */
const SCALELESS_PORE_COUNT = 90;

/** Draws one pore per scale. */
export function drawLateralLine({ drawing, body }: Fish): string {
  if (!drawing.lateralLine) return '';
  const { end, color, opacity, isDouble } = drawing.lateralLine;
  const spacing = getScaleLength(body, drawing.scales?.count ?? SCALELESS_PORE_COUNT);
  const pores: string[] = [];
  for (let index = Math.ceil((body.headLength + 0.5) / spacing); index * spacing < end; index++) {
    const traceTube = (offsetY: number) =>
      [0.08, 0.55].map(phase => {
        const x = (index + phase) * spacing;
        return translatePoint(body.getPoint(x, body.getLateralLevel(x)), 0, offsetY);
      });
    pores.push(
      strokeLine(traceTube(isDouble ? 0 : 0.22), WHITE, 0.18, 0.35),
      ...(isDouble ? [-0.45, 0.45] : [0]).map(offsetY =>
        strokeLine(traceTube(offsetY), color, isDouble ? 0.42 : 0.24, opacity),
      ),
    );
  }
  return pores.join('');
}

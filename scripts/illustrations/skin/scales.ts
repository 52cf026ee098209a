import { type Body, BODY_LENGTH } from '../geometry/body';
import { smoothstep, tabulate } from '../math/interpolation';
import { hashLattice } from '../math/noise';

/** In scale lengths. Above 0.5, so that neighboring scales overlap. */
const SCALE_RADIUS = 0.7;
const ROW_PITCH = 1.38;

export function getScaleLength(body: Body, scaleCount: number): number {
  return (BODY_LENGTH - body.headLength) / scaleCount;
}

/** Arc length around the flank, which foreshortens the rows at the back and the belly. */
function unwrapLevel(level: number): number {
  return Math.asin(Math.max(-1, Math.min(1, level * 2 - 1)) * 0.9) / 1.8;
}

const getPocketShadow = tabulate(distance => smoothstep(0.3, 0, distance) * 1.45);
const getRimShadow = tabulate(distance => smoothstep(0.09, 0, distance) * 1.2);

/**
 * Returns the relief (about -1..1) of the pixel column at `x`, by level. Row 0 follows the lateral
 * line, and each scale covers the base of the scales behind it.
 */
export function createScaleRelief(body: Body, scaleCount: number, x: number) {
  const scaleLength = getScaleLength(body, scaleCount);
  const depth = body.getDepth(x);
  const rowHeight = scaleLength * ROW_PITCH * (depth / body.maximumDepth) ** 0.42;
  const lateralArc = unwrapLevel(body.getLateralLevel(x));
  const u = x / scaleLength;
  const firstColumn = Math.ceil((u - SCALE_RADIUS) * 2) - 1;

  return (level: number): number => {
    const v = ((unwrapLevel(level) - lateralArc) * depth) / rowHeight;
    let distanceToCover = 1;
    for (let column = firstColumn; column < firstColumn + 4; column++) {
      const stagger = (column & 1) / 2;
      const row = Math.round(v - stagger);
      const offsetU = u - column / 2;
      const offsetV = (v - stagger - row) * 1.2;
      const distanceToRim = SCALE_RADIUS - Math.sqrt(offsetU * offsetU + offsetV * offsetV);
      if (distanceToRim >= 0) {
        const glint = (hashLattice(column, row) - 0.5) * 0.6;
        return (
          0.5 + glint - Math.max(getPocketShadow(distanceToCover), getRimShadow(distanceToRim))
        );
      }
      distanceToCover = Math.min(distanceToCover, -distanceToRim);
    }
    return -1;
  };
}

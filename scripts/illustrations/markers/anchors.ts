import type { RayedFinName } from '../geometry/fins';
import type { Fish } from '../geometry/fish';
import { createPath, type Point, projectPoint, translatePoint } from '../math/point';
import type { Anchor } from '../schema/drawingSchema';

/** The anchor of an absent part lies where other fishes have that part. */
function computeAnchors({ drawing, body, fins, mouthLine }: Fish): Record<Anchor, Point> {
  const { getPoint, headLength } = body;
  const { gills, barbels, eyes, lateralLine } = drawing;
  const { adipose } = drawing.fins;
  const locateFin = (name: RayedFinName, position: number, fallback: Point) =>
    fins.find(fin => fin.name === name)?.getPoint(position, 0.62) ?? fallback;
  const [barbel] = barbels;
  const [eye] = eyes;
  const lateralX = headLength + ((lateralLine?.end ?? 100) - headLength) * 0.55;
  const gillPoint =
    gills.type === 'cover'
      ? getPoint(gills.x * 0.87, 0.55)
      : getPoint((gills.x[0] + gills.x[1]) / 2, 0.68);

  return {
    mouth: translatePoint(mouthLine(0), -0.5, drawing.mouth.type === 'superior' ? -0.5 : 0.7),
    barbels: barbel ? createPath(barbel.points)(0.9) : translatePoint(mouthLine(1), 0, 1),
    eye: eye ? projectPoint(eye.center, -90, eye.radius + 0.4) : getPoint(8, 0.3),
    head: getPoint(headLength * 0.6, 0.12),
    gillCover: gillPoint,
    gillOpenings: gillPoint,
    back: getPoint(headLength + 9, 0.07),
    flank: getPoint(60, 0.45),
    belly: getPoint(41, 0.92),
    lateralLine: getPoint(lateralX, body.getLateralLevel(lateralX)),
    dorsalFin: locateFin('dorsal', 0.35, getPoint(50, 0)),
    secondDorsalFin: locateFin('secondDorsal', 0.4, getPoint(75, 0)),
    adiposeFin: adipose
      ? translatePoint(getPoint(adipose.base[1], 0), 0, -adipose.height * 0.8)
      : getPoint(84, 0),
    analFin: locateFin('anal', 0.4, getPoint(75, 1)),
    pelvicFin: locateFin('pelvic', 0.4, getPoint(36, 1)),
    pectoralFin: locateFin('pectoral', 0.4, getPoint(headLength + 4, 0.75)),
    caudalFin: locateFin('caudal', 0.25, getPoint(100, 0.5)),
    caudalPeduncle: getPoint(93, 0.45),
  };
}

export function locateAnchor(fish: Fish, anchor: Anchor): Point {
  return fish.drawing.anchors[anchor] ?? computeAnchors(fish)[anchor];
}

import type { Body } from '../geometry/body';
import { parseColor } from '../math/color';
import { lerp, sampleEvenly, smoothstep } from '../math/interpolation';
import { getDistance, type Point } from '../math/point';
import type { Marking } from '../schema/markingSchema';
import type { Layer } from './layer';

type Spots = Extract<Marking, { type: 'spots' }>;

const CANDIDATE_COUNT = 5;
const HALO_SCALE = 1.8;

/** Mitchell's best-candidate sampling: irregular, but without clumps. */
function scatterCenters(spots: Spots, body: Body, random: () => number): Point[] {
  const centers: Point[] = [];
  while (centers.length < spots.count) {
    const candidates = sampleEvenly(CANDIDATE_COUNT, () => {
      const point = body.getPoint(lerp(...spots.x, random()), lerp(...spots.level, random()));
      return { point, clearance: Math.min(...centers.map(center => getDistance(center, point))) };
    });
    centers.push(
      candidates.reduce((best, next) => (next.clearance > best.clearance ? next : best)).point,
    );
  }
  return centers;
}

function alignCenters(spots: Spots, body: Body, random: () => number): Point[] {
  return sampleEvenly(spots.count, fraction =>
    body.getPoint(
      lerp(...spots.x, fraction) + (random() - 0.5) * 0.8,
      lerp(...spots.level, random()),
    ),
  );
}

export function createEllipseLayer(
  paint: Pick<Marking, 'color' | 'opacity' | 'softness' | 'roughness'> & { shape?: Spots['shape'] },
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
): Layer {
  const { opacity, softness, roughness } = paint;
  const extent = 1 + softness;
  const isCross = paint.shape === 'cross';
  return {
    color: parseColor(paint.color),
    opacity,
    left: centerX - radiusX * extent - roughness,
    right: centerX + radiusX * extent + roughness,
    getCoverage: ({ x, y, warpX, warpY }) => {
      const v = (y + warpY * roughness - centerY) / radiusY;
      if (Math.abs(v) > extent) return 0;
      const u = (x + warpX * roughness - centerX) / radiusX;
      const notch = isCross ? Math.abs(Math.abs(u) - Math.abs(v)) * 0.9 : 0;
      return smoothstep(extent, 1 - softness, Math.sqrt(u * u + v * v) + notch);
    },
  };
}

export function createSpotLayers(spots: Spots, body: Body, random: () => number): Layer[] {
  const isRow = spots.layout === 'row';
  const centers = (isRow ? alignCenters : scatterCenters)(spots, body, random);
  const halos: Layer[] = [];
  const cores = centers.map(center => {
    const radius = spots.radius * (isRow ? lerp(0.85, 1.15, random()) : lerp(0.55, 1.3, random()));
    if (spots.halo) {
      const haloPaint = { ...spots, color: spots.halo, opacity: 0.62, softness: 0.25 };
      const haloRadius = radius * HALO_SCALE;
      halos.push(createEllipseLayer(haloPaint, center, [haloRadius * spots.stretch, haloRadius]));
    }
    return createEllipseLayer(spots, center, [radius * spots.stretch, radius]);
  });
  return [...halos, ...cores];
}

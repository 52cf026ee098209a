import { IMAGE_HEIGHT, IMAGE_WIDTH } from '../geometry/viewport';
import { sampleEvenly } from '../math/interpolation';
import { getDistance, lerpPoint, type Point, projectPoint } from '../math/point';

/** In pixels: a disc is 22 points wide when the image is shown 358 points wide. */
export const MARKER_RADIUS = 43;
const CLEARANCE = MARKER_RADIUS + 14;
const OVERLAP_COST = 2000;

export interface Marker {
  target: Point;
  center: Point;
}

type HitTest = (pixel: Point) => boolean;

function isInsideImage([x, y]: Point): boolean {
  return Math.min(x, y, IMAGE_WIDTH - x, IMAGE_HEIGHT - y) >= CLEARANCE;
}

function traceLeader({ target, center }: Marker): Point[] {
  return sampleEvenly(20, fraction => lerpPoint(target, center, fraction));
}

function hasCollision(marker: Marker, other: Marker): boolean {
  const otherLeader = traceLeader(other);
  return (
    getDistance(marker.center, other.center) < 2 * CLEARANCE ||
    otherLeader.some(point => getDistance(point, marker.center) < CLEARANCE) ||
    traceLeader(marker)
      .slice(3)
      .some(
        point =>
          getDistance(point, other.center) < CLEARANCE ||
          otherLeader.some(otherPoint => getDistance(point, otherPoint) < 12),
      )
  );
}

/** Prefers a short leader line that crosses little of the fish and a disc that covers none. */
function computeCost(marker: Marker, isOnFish: HitTest): number {
  const rim = sampleEvenly(25, fraction => projectPoint(marker.center, fraction * 360, CLEARANCE));
  const coveredCount = [marker.center, ...rim].filter(isOnFish).length;
  const leader = traceLeader(marker);
  const crossedFraction = leader.filter(isOnFish).length / leader.length;
  const length = getDistance(marker.target, marker.center);
  return coveredCount * OVERLAP_COST + length * (1 + crossedFraction);
}

/** Positions one disc per target pixel, in order. */
export function layoutMarkers(targets: readonly Point[], isOnFish: HitTest): Marker[] {
  const markers: Marker[] = [];
  for (const target of targets) {
    const best = sampleEvenly(37, turn =>
      sampleEvenly(14, step => ({
        target,
        center: projectPoint(target, turn * 360, 110 + step * 325),
      })),
    )
      .flat()
      .filter(marker => isInsideImage(marker.center))
      .map(marker => ({ marker, cost: computeCost(marker, isOnFish) }))
      .sort((first, second) => first.cost - second.cost)
      .find(({ marker }) => !markers.some(other => hasCollision(marker, other)));
    if (!best)
      throw new RangeError(`No free marker position for target pixel ${target.join(', ')}`);
    markers.push(best.marker);
  }
  return markers;
}

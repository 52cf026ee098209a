import fc from 'fast-check';

import { layoutMarkers, MARKER_RADIUS } from '../markers/layoutMarkers';
import { getDistance } from '../math/point';

const isOnFish = ([x, y]) => Math.hypot((x - 700) / 650, (y - 350) / 160) < 1;

const targetsArbitrary = fc.uniqueArray(
  fc.tuple(
    fc.integer({ min: 2, max: 12 }).map(step => step * 100),
    fc.integer({ min: 260, max: 440 }),
  ),
  { minLength: 3, maxLength: 5, selector: ([x]) => x },
);

function checkLayouts(check) {
  fc.assert(
    fc.property(targetsArbitrary, targets => {
      check(layoutMarkers(targets, isOnFish).map(marker => marker.center));
    }),
    { seed: 1, numRuns: 10 },
  );
}

test('discs never overlap each other', () => {
  checkLayouts(centers => {
    const distances = centers.flatMap((center, index) =>
      centers.slice(index + 1).map(other => getDistance(center, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(2 * MARKER_RADIUS);
  });
});

test('discs lie beside the fish', () => {
  checkLayouts(centers => expect(centers.filter(isOnFish)).toEqual([]));
});

test('a disc stays inside the image when its target is in a corner', () => {
  const [{ center }] = layoutMarkers([[5, 5]], isOnFish);
  expect(Math.min(...center)).toBeGreaterThanOrEqual(MARKER_RADIUS);
});

import { createTestRuntime } from '../../../test/support/testRuntime';
import { listWaters } from '../../db/waterRepository';
import { calculateRegionView } from '../mapView';
import { REGION_CAPITALS, REGION_CODES } from '../region';
import { findNearestWater, getWaterRegion } from '../water';

let waters;
beforeAll(async () => {
  waters = await listWaters((await createTestRuntime()).contentDatabase);
});

test('the canton of Bern is not read as Berlin', () => {
  expect(getWaterRegion({ country: 'CH', region: 'BE' })).toBe('CH');
});

test('the nearest water is suggested', () => {
  expect(findNearestWater(waters, { lat: 47.87, lon: 12.43 }).name).toBe('Chiemsee');
});

test('no water is suggested far from all of them', () => {
  expect(findNearestWater(waters, { lat: 59.33, lon: 18.07 })).toBeNull();
});

test.each(REGION_CODES)('the view of %s includes the latitude of its capital', regionCode => {
  const { center, zoom } = calculateRegionView(waters, regionCode);

  // 600 points of a Mercator map span about 540 degrees of latitude at zoom 0 and 50° north.
  expect(Math.abs(center.lat - REGION_CAPITALS[regionCode].lat)).toBeLessThan(270 / 2 ** zoom);
});

import fc from 'fast-check';
import { calculateDistanceKm, roundToGridCell } from '../geography';
import { REGION_CAPITALS } from '../region';

const positions = fc.record({
  lat: fc.double({ min: 45, max: 56, noNaN: true }),
  lon: fc.double({ min: 5, max: 18, noNaN: true }),
});

test('Berlin and Munich are 504 km apart', () => {
  expect(calculateDistanceKm(REGION_CAPITALS.BE, REGION_CAPITALS.BY)).toBeCloseTo(504, 0);
});

test('a grid cell centre lies within half a diagonal of the position', () => {
  fc.assert(
    fc.property(
      positions,
      position => calculateDistanceKm(position, roundToGridCell(position)) < 3.7,
    ),
  );
});

test('positions 1 km from a cell centre round to that centre', () => {
  fc.assert(
    fc.property(positions, position => {
      const center = roundToGridCell(position);
      expect(roundToGridCell({ lat: center.lat + 0.009, lon: center.lon - 0.012 })).toEqual(center);
    }),
  );
});

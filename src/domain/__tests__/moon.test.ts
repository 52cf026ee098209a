import { DAY_MS } from '../localTime';
import { calculateMoonPhase } from '../moon';
import { FULL_MOONS, NEW_MOONS } from './moonEphemeris';

const REFERENCE_NEW_MOON_MS = Date.parse('2000-01-06T18:14Z');
const HALF_MONTH_DAYS = 29.53 / 2;

function calculatePhaseAtAge(ageDays) {
  return calculateMoonPhase(REFERENCE_NEW_MOON_MS + (330 * 29.53 + ageDays) * DAY_MS);
}

test.each([
  ['new', NEW_MOONS, 0],
  ['full', FULL_MOONS, HALF_MONTH_DAYS],
])(
  'is within one day of each %s moon of 2026 to 2030 in Astronomy Engine',
  (_name, times, expectedDays) => {
    const errorsInDays = times.map(time =>
      Math.abs(calculateMoonPhase(Date.parse(time)).daysFromNewMoon - expectedDays),
    );

    expect(errorsInDays).toHaveLength(62);
    expect(Math.max(...errorsInDays)).toBeLessThan(1);
  },
);

test.each([
  [-2.01, 'waningCrescent'],
  [-1.99, 'new'],
  [1.99, 'new'],
  [2.01, 'waxingCrescent'],
  [7.4, 'firstQuarter'],
  [HALF_MONTH_DAYS - 2.01, 'waxingGibbous'],
  [HALF_MONTH_DAYS - 1.99, 'full'],
  [HALF_MONTH_DAYS + 1.99, 'full'],
  [HALF_MONTH_DAYS + 2.01, 'waningGibbous'],
  [22.1, 'lastQuarter'],
])('an age of %d days is the phase %s', (ageDays, expectedName) => {
  expect(calculatePhaseAtAge(ageDays).name).toBe(expectedName);
});

test.each([
  [0, 0],
  [HALF_MONTH_DAYS / 2, 0.5],
  [HALF_MONTH_DAYS, 1],
])('an age of %d days has the illuminated fraction %d', (ageDays, expectedFraction) => {
  expect(calculatePhaseAtAge(ageDays).illuminatedFraction).toBeCloseTo(expectedFraction);
});

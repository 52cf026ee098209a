import { selectCurrentConditions } from '../conditions';
import { HOUR_MS } from '../localTime';
import { getCompassPoint } from '../weather';

const NOW_MS = Date.parse('2026-09-12T12:00:00Z');
const MAX_AGE_MS = 6 * HOUR_MS;

function selectByAge({ weatherAgeMs, entryAgeMs }) {
  const toTimestamp = ageMs => new Date(NOW_MS - ageMs).toISOString();
  const weather = weatherAgeMs === undefined ? null : { fetchedAt: toTimestamp(weatherAgeMs) };
  const entry = entryAgeMs === undefined ? null : { enteredAt: toTimestamp(entryAgeMs) };
  return selectCurrentConditions({ weather, entry }, NOW_MS);
}

test('there are no conditions without weather and entry', () => {
  expect(selectByAge({})).toBeNull();
});

test.each([
  [MAX_AGE_MS, false],
  [MAX_AGE_MS + 1, true],
  [-24 * HOUR_MS, true],
])('weather with an age of %d ms has isStale %s', (weatherAgeMs, isStale) => {
  expect(selectByAge({ weatherAgeMs })).toMatchObject({ source: 'weather', isStale });
});

test('an entry expires after 6 hours', () => {
  expect(selectByAge({ entryAgeMs: MAX_AGE_MS }).source).toBe('entry');
  expect(selectByAge({ entryAgeMs: MAX_AGE_MS + 1 })).toBeNull();
});

test('the newer of entry and weather applies', () => {
  expect(selectByAge({ entryAgeMs: 1, weatherAgeMs: 2 }).source).toBe('entry');
  expect(selectByAge({ entryAgeMs: 2, weatherAgeMs: 1 }).source).toBe('weather');
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [240, 'SW'],
  [337, 'NW'],
  [338, 'N'],
  [360, 'N'],
])('%d degrees is the compass point %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});

import { KM_PER_DEGREE } from '../../domain/geography';
import { createLocale } from '../locale';
import { formatDistance } from '../mapPhrases';

const GERMAN = createLocale('de');

test.each([
  [0.347, '350\u00a0m entfernt'],
  [0.998, '1\u00a0km entfernt'],
  [4.24, '4,2\u00a0km entfernt'],
  [86.6, '87\u00a0km entfernt'],
])('%d km reads "%s"', (distanceKm, expectedText) => {
  const destination = { lat: 48 + distanceKm / KM_PER_DEGREE, lon: 11 };

  expect(formatDistance(GERMAN, { lat: 48, lon: 11 }, destination)).toBe(expectedText);
});

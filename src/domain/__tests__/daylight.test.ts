import { calculateDaylight } from '../daylight';
import { getDeviceDate, HOUR_MS, MINUTE_MS } from '../localTime';
import { REGION_CAPITALS } from '../region';

const calculateForMunich = time => calculateDaylight(Date.parse(time), REGION_CAPITALS.BY);

test.each([
  ['dawn', '2026-09-12T04:14:53Z'],
  ['sunrise', '2026-09-12T04:46:24Z'],
  ['sunset', '2026-09-12T17:32:40Z'],
  ['dusk', '2026-09-12T18:04:04Z'],
])('%s in Munich is within a minute of Astronomy Engine 2.1.19', (name, expectedTime) => {
  const daylight = calculateForMunich('2026-09-12T12:00+02:00');

  expect(Math.abs(daylight[name] - Date.parse(expectedTime))).toBeLessThan(MINUTE_MS);
});

test.each(['2026-09-12T00:05+02:00', '2026-09-12T23:55+02:00', '2026-10-25T00:05+02:00'])(
  'at %s the sun times belong to the local day',
  time => {
    expect(getDeviceDate(calculateForMunich(time).sunrise)).toBe(time.slice(0, 10));
  },
);

test.each([
  ['06:00', 'night', 'sunrise'],
  ['06:30', 'twilight', 'sunrise'],
  ['12:00', 'day', 'sunset'],
  ['19:45', 'twilight', 'sunrise'],
])('at %s it is %s and %s comes next', (clockTime, skyPhase, name) => {
  expect(calculateForMunich(`2026-09-12T${clockTime}+02:00`)).toMatchObject({
    skyPhase,
    nextEvent: { name },
  });
});

test('after sunset the countdown runs to the next day', () => {
  const { nextEvent } = calculateForMunich('2026-09-12T22:48+02:00');

  expect(nextEvent.remainingMs / HOUR_MS).toBeCloseTo(8, 1);
});

test('the polar day has no sun times', () => {
  const daylight = calculateDaylight(Date.parse('2026-06-21T12:00Z'), { lat: 69.65, lon: 18.96 });

  expect(daylight).toMatchObject({ sunrise: null, sunset: null, nextEvent: null, skyPhase: 'day' });
});

import { calculateBiteScore } from '../biteScore';
import { classifyWeather } from '../conditions';

const NEUTRAL_READING = { pressureTrend3h: 2, windKmh: 0, cloudPct: 0 };

function scoreReading(overrides, moonPhase = 'firstQuarter') {
  return calculateBiteScore(classifyWeather({ ...NEUTRAL_READING, ...overrides }), moonPhase);
}

test.each([
  ['pressureTrend3h', 1, 50],
  ['pressureTrend3h', 0.99, 65],
  ['pressureTrend3h', -0.99, 65],
  ['pressureTrend3h', -1, 50],
  ['pressureTrend3h', -3, 50],
  ['pressureTrend3h', -3.01, 35],
  ['pressureTrend3h', 3.01, 50],
  ['windKmh', 4.99, 50],
  ['windKmh', 5, 60],
  ['windKmh', 20, 60],
  ['windKmh', 20.01, 50],
  ['windKmh', 35, 50],
  ['windKmh', 35.01, 40],
  ['cloudPct', 39, 50],
  ['cloudPct', 40, 55],
  ['cloudPct', 90, 55],
  ['cloudPct', 91, 50],
])('%s of %d scores %d', (field, value, expectedScore) => {
  expect(scoreReading({ [field]: value }).score).toBe(expectedScore);
});

test.each([
  ['new', 60],
  ['full', 60],
  ['waxingCrescent', 50],
  ['waningGibbous', 50],
])('the moon phase %s scores %d', (moonPhase, expectedScore) => {
  expect(scoreReading({}, moonPhase).score).toBe(expectedScore);
});

test('the best conditions list all four factors', () => {
  expect(scoreReading({ pressureTrend3h: 0, windKmh: 10, cloudPct: 60 }, 'full')).toEqual({
    score: 90,
    rating: 'excellent',
    factors: [
      { name: 'stablePressure', points: 15 },
      { name: 'lightWind', points: 10 },
      { name: 'fullMoon', points: 10 },
      { name: 'clouds', points: 5 },
    ],
  });
});

test('the worst conditions score 25', () => {
  expect(scoreReading({ pressureTrend3h: -5, windKmh: 60 })).toMatchObject({
    score: 25,
    rating: 'poor',
  });
});

import fc from 'fast-check';
import { buildRule } from '../../../test/support/builders';
import { addDays } from '../localTime';
import {
  evaluateCatchRules,
  getRuleStatus,
  getSeasonSegments,
  getYearFraction,
  isInClosedSeason,
} from '../speciesRule';

const getMonthDay = dayIndex => addDays('2001-01-01', dayIndex % 365).slice(5);
const dayIndices = fc.integer({ min: 0, max: 364 });
const years = fc.integer({ min: 1990, max: 2100 });
const leapYears = fc.constantFrom(2000, 2024, 2028, 2032);

/** Built from a start and a length, so that about half of the seasons wrap the year end. */
const seasons = fc
  .tuple(dayIndices, fc.integer({ min: 1, max: 364 }))
  .map(([startIndex, dayCount]) => ({
    startIndex,
    dayCount,
    from: getMonthDay(startIndex),
    to: getMonthDay(startIndex + dayCount - 1),
  }));

describe('isInClosedSeason', () => {
  test('holds for exactly the days of the season, also across the year end', () => {
    fc.assert(
      fc.property(seasons, dayIndices, years, (season, dayOffset, year) => {
        const date = `${year}-${getMonthDay(season.startIndex + dayOffset)}`;
        expect(isInClosedSeason(season, date)).toBe(dayOffset < season.dayCount);
      }),
    );
  });

  test('includes both boundary days', () => {
    fc.assert(
      fc.property(seasons, years, (season, year) => {
        expect(isInClosedSeason(season, `${year}-${season.from}`)).toBe(true);
        expect(isInClosedSeason(season, `${year}-${season.to}`)).toBe(true);
      }),
    );
  });

  test('excludes the days next to the boundaries', () => {
    fc.assert(
      fc.property(seasons, years, (season, year) => {
        const dayBefore = getMonthDay(season.startIndex + 364);
        const dayAfter = getMonthDay(season.startIndex + season.dayCount);
        expect(isInClosedSeason(season, `${year}-${dayBefore}`)).toBe(false);
        expect(isInClosedSeason(season, `${year}-${dayAfter}`)).toBe(false);
      }),
    );
  });

  test('treats 29 February as 28 February', () => {
    const examples = [
      [{ from: '10-01', to: '02-28' }, 2028],
      [{ from: '03-01', to: '04-30' }, 2028],
    ];
    fc.assert(
      fc.property(seasons, leapYears, (season, year) => {
        expect(isInClosedSeason(season, `${year}-02-29`)).toBe(
          isInClosedSeason(season, `${year}-02-28`),
        );
      }),
      { examples },
    );
  });
});

test('the year bar marks a day as closed exactly when it is in the season', () => {
  fc.assert(
    fc.property(seasons, dayIndices, (season, dayIndex) => {
      const monthDay = getMonthDay(dayIndex);
      const fraction = getYearFraction(monthDay);
      const isMarked = getSeasonSegments(season).some(
        ({ start, end }) => start <= fraction && fraction < end,
      );
      expect(isMarked).toBe(isInClosedSeason(season, `2026-${monthDay}`));
    }),
  );
});

test.each([
  [null, 'unknown'],
  [buildRule({ status: 'protected' }), 'protected'],
  [buildRule({ status: 'unrestricted' }), 'unrestricted'],
  [buildRule({ closedSeason: { from: '12-15', to: '01-31' } }), 'closed'],
  [buildRule({ closedSeason: { from: '02-15', to: '04-30' } }), 'regulated'],
])('getRuleStatus case %#: the status on 10 January', (rule, expectedStatus) => {
  expect(getRuleStatus(rule, '2027-01-10')).toBe(expectedStatus);
});

test.each([
  [49.5, [{ kind: 'belowMinimum', differenceCm: 0.5 }]],
  [50, []],
  [90, []],
  [91, [{ kind: 'aboveMaximum', differenceCm: 1 }]],
  [null, []],
])(
  'evaluateCatchRules checks %s cm against 50 to 90 cm inclusive',
  (lengthCm, expectedFindings) => {
    const rule = buildRule({ minSizeCm: 50, maxSizeCm: 90 });

    expect(evaluateCatchRules(rule, { lengthCm, date: '2027-01-10' })).toEqual(expectedFindings);
  },
);

test.each([
  ['unknown', null],
  ['protected', buildRule({ status: 'protected' })],
  ['closed', buildRule({ closedSeason: { from: '12-15', to: '01-31' } })],
])('evaluateCatchRules reports %s for a catch without a length', (kind, rule) => {
  expect(evaluateCatchRules(rule, { lengthCm: null, date: '2027-01-10' })).toEqual([{ kind }]);
});

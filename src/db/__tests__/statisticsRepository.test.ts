import fc from 'fast-check';
import { buildCatch, buildSpot } from '../../../test/support/builders';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { calculateAxisMaximum } from '../../domain/statistics';
import { getCatchBreakdown, getCatchStatistics, listCatchYears } from '../statisticsRepository';

const NEW_YEAR_CATCHES = [
  buildCatch({ caughtAt: '2025-12-31T22:30:00.000Z', utcOffsetMinutes: 60, lengthCm: 90 }),
  buildCatch({ caughtAt: '2025-12-31T23:30:00.000Z', utcOffsetMinutes: 60, lengthCm: 60 }),
];

async function loadStatistics(options, year = null) {
  const { userDatabase } = await createTestRuntime(options);
  return {
    ...(await getCatchStatistics(userDatabase, year)),
    ...(await getCatchBreakdown(userDatabase, year)),
  };
}

test('an empty log has zero counts and no weights', async () => {
  expect(await loadStatistics({})).toMatchObject({
    catchCount: 0,
    dayCount: 0,
    totalWeightG: null,
    meanWeightG: null,
    bestCatches: [],
  });
});

test('a catch without a weight counts as a catch but not towards the mean', async () => {
  const catches = [1000, 3000, null].map(weightG => buildCatch({ weightG }));

  expect(await loadStatistics({ catches })).toMatchObject({
    catchCount: 3,
    dayCount: 1,
    totalWeightG: 4000,
    meanWeightG: 2000,
  });
});

test.each([
  [2025, 11, 23],
  [2026, 0, 0],
])('the year %i holds one catch at its local month and hour', async (year, monthIndex, hour) => {
  const statistics = await loadStatistics({ catches: NEW_YEAR_CATCHES }, year);

  expect(statistics.catchCount).toBe(1);
  expect(statistics.countsByMonth[monthIndex]).toBe(1);
  expect(statistics.countsByHour[hour]).toBe(1);
});

test('months and catch days equal those counted from the dates', async () => {
  const instants = fc.array(
    fc.date({ min: new Date('2024-11-25'), max: new Date('2026-02-05'), noInvalidDate: true }),
    { size: 'medium' },
  );
  await fc.assert(
    fc.asyncProperty(instants, fc.constantFrom(null, 2024, 2025), async (dates, year) => {
      const catches = dates.map(date =>
        buildCatch({ caughtAt: date.toISOString(), utcOffsetMinutes: 0 }),
      );
      const includedDates = dates.filter(date => year === null || date.getUTCFullYear() === year);

      expect(await loadStatistics({ catches }, year)).toMatchObject({
        dayCount: new Set(includedDates.map(date => date.toISOString().slice(0, 10))).size,
        countsByMonth: Array.from(
          { length: 12 },
          (_, monthIndex) => includedDates.filter(date => date.getUTCMonth() === monthIndex).length,
        ),
      });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('the years with catches are listed latest first, without gaps filled', async () => {
  const oldCatch = buildCatch({ caughtAt: '2019-06-01T10:00:00.000Z' });
  const { userDatabase } = await createTestRuntime({ catches: [oldCatch, ...NEW_YEAR_CATCHES] });

  expect(await listCatchYears(userDatabase)).toEqual([2026, 2025, 2019]);
});

test('each measured species has one best catch, the longest first', async () => {
  const catches = [
    buildCatch({ id: 'lightPike', lengthCm: 80, weightG: 3000 }),
    buildCatch({ id: 'heavyPike', lengthCm: 80, weightG: 3500 }),
    buildCatch({ id: 'carp', speciesId: 'carp', weightG: 9000 }),
    buildCatch({ speciesId: 'perch' }),
  ];

  expect((await loadStatistics({ catches })).bestCatches).toMatchObject([
    { id: 'heavyPike', isPersonalBest: true },
    { id: 'carp', isPersonalBest: true },
  ]);
});

test("a year's best catch is no personal best when another year has a longer one", async () => {
  const { bestCatches } = await loadStatistics({ catches: NEW_YEAR_CATCHES }, 2026);

  expect(bestCatches).toMatchObject([{ lengthCm: 60, isPersonalBest: false }]);
});

test('baits that differ only in case count as one, under the most frequent spelling', async () => {
  const baits = ['Köder', 'Köder', 'KÖDER', 'Mais', 'Mais', null];

  const { baitTotals } = await loadStatistics({ catches: baits.map(bait => buildCatch({ bait })) });

  expect(baitTotals).toEqual([
    { bait: 'Köder', catchCount: 3 },
    { bait: 'Mais', catchCount: 2 },
  ]);
});

test('a renamed spot has its current name, and a deleted one its stored name', async () => {
  const spots = [buildSpot({ id: 'renamed', name: 'New name' })];
  const catches = [
    buildCatch({ spotId: 'renamed', spotName: 'Old name' }),
    buildCatch({ spotId: 'renamed', spotName: 'New name' }),
    buildCatch({ spotId: 'deleted', spotName: 'Weir' }),
    buildCatch(),
  ];

  expect((await loadStatistics({ catches, spots })).spotTotals).toEqual([
    { spotId: 'renamed', spotName: 'New name', catchCount: 2 },
    { spotId: 'deleted', spotName: 'Weir', catchCount: 1 },
  ]);
});

test('the axis maximum is even, and at least the count but at most twice as much', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), maxCount => {
      const axisMaximum = calculateAxisMaximum(maxCount);
      return axisMaximum % 2 === 0 && axisMaximum >= maxCount && axisMaximum <= 2 * maxCount;
    }),
  );
});

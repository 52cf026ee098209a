import { buildCatch, buildSpot } from '../../../test/support/builders';
import { readTableRows } from '../../../test/support/printedHtml';
import { createLocale } from '../../i18n/locale';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { deleteSpot } from '../../db/spotRepository';
import { getDefaultReportYear } from '../../domain/yearlyReport';
import { exportYearlyReport } from '../exportYearlyReport';

const WATER_ID = 'at-1-neusiedler-see';

async function exportRuntimeHtml(runtime, year = 2026) {
  await exportYearlyReport(runtime, { year, locale: createLocale('en') });
  return runtime.device.sharedFiles[0].text;
}

async function exportHtml(options, year) {
  return exportRuntimeHtml(await createTestRuntime(options), year);
}

function readHeadings(html) {
  return readTableRows(html).filter(row => row.length === 2);
}

test('a catch counts for the linked water, else the spot name, else "No spot"', async () => {
  const spots = [
    buildSpot({ id: 'north', name: 'North bank', waterId: WATER_ID }),
    buildSpot({ id: 'south', name: 'South bank', waterId: WATER_ID }),
    buildSpot({ id: 'pond', name: 'Pond' }),
    buildSpot({ id: 'unknown', name: 'Äschenbach', waterId: 'removed-water' }),
  ];
  const catches = [
    buildCatch(),
    ...spots.map(spot => buildCatch({ spotId: spot.id })),
    buildCatch({ spotId: 'south', caughtAt: '2026-05-01T10:00:00.000Z' }),
    buildCatch({ spotId: 'deleted', spotName: 'Weir' }),
  ];

  const html = await exportHtml({ catches, spots });

  expect(readHeadings(html)).toEqual([
    ['Äschenbach', '1 catch day'],
    ['Neusiedler See', '2 catch days'],
    ['Pond', '1 catch day'],
    ['Weir', '1 catch day'],
    ['No spot', '1 catch day'],
  ]);
  expect(html).toContain('Days with catches: 2');
});

test('the catches of a deleted spot still count for its water', async () => {
  const spot = buildSpot({ waterId: WATER_ID });
  const runtime = await createTestRuntime({
    spots: [spot],
    catches: [buildCatch({ spotId: spot.id })],
  });

  await deleteSpot(runtime.userDatabase, spot.id);

  expect(readHeadings(await exportRuntimeHtml(runtime))).toEqual([
    ['Neusiedler See', '1 catch day'],
  ]);
});

test('a catch no longer counts for a water that its spot was unlinked from', async () => {
  const spot = buildSpot({ name: 'Pond', waterId: null });
  const catches = [buildCatch({ spotId: spot.id, spotWaterId: WATER_ID })];

  expect(readHeadings(await exportHtml({ catches, spots: [spot] }))).toEqual([
    ['Pond', '1 catch day'],
  ]);
});

test('only kept fish count towards the weight; released and unmarked fish stand apart', async () => {
  const catches = [
    buildCatch({ isKept: true, weightG: 1000 }),
    buildCatch({ isKept: true, weightG: 3000 }),
    buildCatch({ isKept: false, weightG: 5000 }),
    buildCatch({ speciesId: 'carp', weightG: 7000 }),
  ];

  expect(readTableRows(await exportHtml({ catches })).slice(1)).toEqual([
    ['Carp', '0', '', '0', '1'],
    ['Pike', '2', '4,000 g', '1', '0'],
    ['Total', '2', '4,000 g', '1', '1'],
  ]);
});

test('a weight that leaves out a kept fish is marked and explained', async () => {
  const catches = [1000, 3000, null].map(weightG => buildCatch({ isKept: true, weightG }));

  const html = await exportHtml({ catches });

  expect(readTableRows(html)[1]).toEqual(['Pike', '3', '4,000 g*', '0', '0']);
  expect(html).toContain('leave out 1 kept fish');
});

test.each([2025, 2026])('the report of %i holds one of two catches around New Year', async year => {
  const catches = ['2025-12-31T22:30:00.000Z', '2025-12-31T23:30:00.000Z'].map(caughtAt =>
    buildCatch({ caughtAt, utcOffsetMinutes: 60, isKept: true }),
  );

  expect(readTableRows(await exportHtml({ catches }, year)).at(-1)[1]).toBe('1');
});

test('a year without catches gives a nil return with the lines to sign', async () => {
  const html = await exportHtml({ catches: [buildCatch()] }, 2024);

  expect(html).toMatch(/Name.*Membership number.*Nil return.*for 2024.*Signature/s);
  expect(html).not.toContain('<table');
});

test('markup in a spot name prints literally', async () => {
  const html = await exportHtml({ catches: [buildCatch({ spotName: '<b>Steg & Co' })] });

  expect(readHeadings(html)[0][0]).toBe('&lt;b&gt;Steg &amp; Co');
});

test("a water's heading repeats on the page where its species continue", async () => {
  const { catalog } = await createTestRuntime();
  const catches = catalog.allSpecies
    .slice(0, 25)
    .map(species => buildCatch({ speciesId: species.id, spotName: 'Pond' }));

  const pages = (await exportHtml({ catches })).split('<section>').slice(1).map(readTableRows);

  expect(pages.map(rows => rows[0][0])).toEqual(['Pond', 'Pond']);
  expect(pages.flat()).toHaveLength(2 + 25 + 1);
});

test.each([
  ['2027-03-31', 2026],
  ['2027-04-01', 2027],
])('on %s the default year is %i', (today, expectedYear) => {
  expect(getDefaultReportYear(today)).toBe(expectedYear);
});

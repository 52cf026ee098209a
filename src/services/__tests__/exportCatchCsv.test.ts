import Papa from 'papaparse';
import { buildCatch } from '../../../test/support/builders';
import { createLocale } from '../../i18n/locale';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { getYearRange } from '../../domain/localTime';
import { exportCatchCsv } from '../exportCatchCsv';

async function exportFile(catches, options = {}) {
  const runtime = await createTestRuntime({ catches });
  await exportCatchCsv(runtime, {
    filter: {},
    locale: createLocale('de'),
    dialect: 'de',
    hasCoordinates: false,
    ...options,
  });
  return runtime.device.sharedFiles[0];
}

async function exportRows(catches, options) {
  const { text } = await exportFile(catches, options);
  return Papa.parse(text, { delimiter: ';', header: true }).data;
}

test('the German dialect has a byte order mark, semicolons and a decimal comma', async () => {
  const { bytes, text } = await exportFile([
    buildCatch({ bait: 'Köder; "rot"', lengthCm: 45.5, weightG: 1250, isKept: true }),
  ]);

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(text.slice(1).split('\r\n')).toEqual([
    'Datum;Uhrzeit;Art;Wissenschaftlicher Name;Länge (cm);Gewicht (g);Verbleib;Köder;Angelplatz',
    '2026-09-01;12:00;Hecht;Esox lucius;45,5;1250;Entnommen;"Köder; ""rot""";',
  ]);
});

test('the English dialect has commas and a decimal point', async () => {
  const { text } = await exportFile([buildCatch({ bait: 'worm, red', lengthCm: 45.5 })], {
    locale: createLocale('en'),
    dialect: 'en',
  });

  expect(text.split('\r\n')[1]).toBe('2026-09-01,12:00,Pike,Esox lucius,45.5,,,"worm, red",');
});

test('a bait or spot name that looks like a formula or a date stays text', async () => {
  const [row] = await exportRows([buildCatch({ bait: '=1+1', spotName: '3/4' })]);

  expect(row).toMatchObject({ Köder: "'=1+1", Angelplatz: "'3/4" });
});

test('a missing weight is an empty cell', async () => {
  const rows = await exportRows([null, 3000, 1000].map(weightG => buildCatch({ weightG })));

  expect(rows.map(row => row['Gewicht (g)'])).toEqual(['1000', '3000', '']);
});

test('coordinates are left out unless they are turned on', async () => {
  const { text } = await exportFile([buildCatch({ lat: 47.9123, lon: 11.2987 })]);

  expect(text).not.toMatch(/Breitengrad|47,9|11,29/);
});

test('coordinates that are turned on are numbers, negative ones too', async () => {
  const rows = await exportRows([buildCatch(), buildCatch({ lat: 53.25, lon: -9.125 })], {
    hasCoordinates: true,
  });

  expect(rows).toMatchObject([
    { Breitengrad: '53,250000', Längengrad: '-9,125000' },
    { Breitengrad: '', Längengrad: '' },
  ]);
});

test('a year holds only the catches of that local year', async () => {
  const catches = ['2025-12-31T22:30:00.000Z', '2025-12-31T23:30:00.000Z'].map(caughtAt =>
    buildCatch({ caughtAt, utcOffsetMinutes: 60 }),
  );

  const rows = await exportRows(catches, { filter: { dateRange: getYearRange(2026) } });

  expect(rows).toMatchObject([{ Datum: '2026-01-01', Uhrzeit: '00:30' }]);
});

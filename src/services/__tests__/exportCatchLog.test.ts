import { buildCatch } from '../../../test/support/builders';
import { readTableRows } from '../../../test/support/printedHtml';
import { createLocale } from '../../i18n/locale';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { getYearRange } from '../../domain/localTime';
import { exportCatchLog, PDF_CATCH_LIMIT } from '../exportCatchLog';
import { getStoredPhotoPaths } from '../photoFiles';

async function exportHtml(runtime, filter = {}, onProgress = () => {}) {
  await exportCatchLog(runtime, { filter, locale: createLocale('en'), onProgress });
  return runtime.device.sharedFiles.at(-1).text;
}

function buildCatches(catchCount) {
  return Array.from({ length: catchCount }, () => buildCatch());
}

test('each photo is embedded as its thumbnail', async () => {
  const fileNames = ['a.jpg', 'b.jpg', 'c.jpg'];
  const catches = fileNames.map(photoFileName => buildCatch({ photoFileName }));

  const html = await exportHtml(await createTestRuntime({ catches }));

  const images = [...html.matchAll(/src="data:image\/jpeg;base64,([^"]+)"/g)];
  expect(images.map(([, base64]) => atob(base64)).sort()).toEqual(
    fileNames.map(name => `thumbnail ${name}`),
  );
});

test('a missing thumbnail leaves its cell empty', async () => {
  const runtime = await createTestRuntime({ catches: [buildCatch({ photoFileName: 'a.jpg' })] });
  await runtime.files.remove(getStoredPhotoPaths(runtime.files, 'a.jpg').thumbnailPath);

  const html = await exportHtml(runtime);

  expect(readTableRows(html)).toHaveLength(1);
  expect(html).not.toContain('<img');
});

test('markup in a bait or a spot name prints literally', async () => {
  const catches = [buildCatch({ bait: 'Wurm <5 cm & "Made"', spotName: '<script>' })];

  const [row] = readTableRows(await exportHtml(await createTestRuntime({ catches })));

  expect(row.slice(-2)).toEqual(['Wurm &lt;5 cm &amp; &quot;Made&quot;', '&lt;script&gt;']);
});

test.each([
  [2025, '31/12/2025 23:30'],
  [2026, '01/01/2026 00:30'],
])('the export of %i holds only the catch of that local year', async (year, expectedTime) => {
  const catches = ['2025-12-31T22:30:00.000Z', '2025-12-31T23:30:00.000Z'].map(caughtAt =>
    buildCatch({ caughtAt, utcOffsetMinutes: 60 }),
  );

  const html = await exportHtml(await createTestRuntime({ catches }), {
    dateRange: getYearRange(year),
  });

  expect(readTableRows(html).map(row => row[1])).toEqual([expectedTime]);
});

test('a missing weight gives an empty cell and stays out of the mean', async () => {
  const catches = [null, 3000, 1000].map(weightG => buildCatch({ weightG }));

  const html = await exportHtml(await createTestRuntime({ catches }));

  expect(readTableRows(html).map(row => row[4])).toEqual(['1,000 g', '3,000 g', '']);
  expect(html).toContain('Catches</span><b>3</b>');
  expect(html).toContain('Mean weight</span><b>2,000\u00a0g</b>');
});

test('the species filter applies', async () => {
  const catches = [buildCatch(), buildCatch({ speciesId: 'carp' })];

  const html = await exportHtml(await createTestRuntime({ catches }), { speciesId: 'carp' });

  expect(readTableRows(html).map(row => row[2])).toEqual(['Carp']);
});

test('the PDF holds no coordinates', async () => {
  const catches = [buildCatch({ lat: 47.9123, lon: 11.2987 })];

  expect(await exportHtml(await createTestRuntime({ catches }))).not.toMatch(/47[.,]9|11[.,]29/);
});

test('the limit itself exports completely, with rising progress', async () => {
  const runtime = await createTestRuntime({ catches: buildCatches(PDF_CATCH_LIMIT) });
  const fractions = [];

  const html = await exportHtml(runtime, {}, fraction => fractions.push(fraction));

  expect(readTableRows(html)).toHaveLength(PDF_CATCH_LIMIT);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test.each([0, PDF_CATCH_LIMIT + 1])('%i catches are refused before rendering', async count => {
  const runtime = await createTestRuntime({ catches: buildCatches(count) });

  await expect(exportHtml(runtime)).rejects.toThrow(RangeError);

  expect(runtime.pdfRenderer.render).not.toHaveBeenCalled();
});

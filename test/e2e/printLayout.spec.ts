import { expect, test } from '@playwright/test';
import { BAIT_MAX_LENGTH } from '../../src/domain/catchForm';
import { LANGUAGES } from '../../src/domain/language';
import { MAX_SPOT_NAME_LENGTH } from '../../src/domain/spot';
import { buildYearlyReport } from '../../src/domain/yearlyReport';
import { renderCatchLogHtml } from '../../src/services/pdf/catchLogHtml';
import { renderYearlyReportHtml } from '../../src/services/pdf/yearlyReportHtml';
import { buildCatch } from '../support/builders';
import { drawFishPhoto } from '../support/preview';
import { createLocale } from '../../src/i18n/locale';

const PX_PER_MM = 96 / 25.4;
/** A4 is 297 mm high. The rest is a margin for printers and for the phones' other fonts. */
const MAX_CONTENT_HEIGHT_MM = 278;

const SPECIES_NAME = 'Dreistachliger Stichling';
const NAME_PATTERNS = {
  words: 'Gummifisch motoroil mit Zusatzdrilling am Wehr unterhalb der Brücke ',
  'widest letters': 'W',
  'one word per line': 'WWWWWW ',
  'shortest rows': ' ',
};

function createName(pattern, length, suffix = '') {
  return suffix.padStart(length, pattern);
}

/** With 60 rows the last page is full, so it needs room for the totals too. */
async function renderCatchLog(locale, pattern) {
  const thumbnail = await drawFishPhoto('pike').resize(280, 210).toBuffer();
  const record = buildCatch({
    lengthCm: 299.99,
    weightG: 100_000,
    isKept: false,
    bait: createName(pattern, BAIT_MAX_LENGTH),
    spotName: createName(pattern, MAX_SPOT_NAME_LENGTH),
  });
  const row = { record, speciesName: SPECIES_NAME, thumbnailBase64: thumbnail.toString('base64') };
  return renderCatchLogHtml(locale, SPECIES_NAME, Array(60).fill(row));
}

function renderReport(locale, pattern, { waterCount, speciesCount }) {
  const groups = Array.from({ length: waterCount * speciesCount }, (_, index) => ({
    waterId: null,
    spotName: createName(pattern, MAX_SPOT_NAME_LENGTH, String(index % waterCount)),
    speciesId: `species${index}`,
    date: '2026-09-01',
    keptCount: 100,
    weighedCount: 99,
    keptWeightG: 999_999,
    releasedCount: 100,
    unmarkedCount: 100,
  }));
  const report = buildYearlyReport(2026, groups, new Map());
  return renderYearlyReportHtml(locale, report, () => SPECIES_NAME);
}

const DOCUMENTS = {
  'catch log': renderCatchLog,
  'report on one full page': (locale, pattern) =>
    renderReport(locale, pattern, { waterCount: 9, speciesCount: 1 }),
  'report on several pages': (locale, pattern) =>
    renderReport(locale, pattern, { waterCount: 3, speciesCount: 25 }),
  'nil return': (locale, pattern) =>
    renderReport(locale, pattern, { waterCount: 0, speciesCount: 0 }),
};

test.use({ viewport: { width: Math.round(210 * PX_PER_MM), height: 1000 } });

for (const [documentName, renderHtml] of Object.entries(DOCUMENTS)) {
  test(`the ${documentName} fits its A4 pages with the longest names`, async ({ page }) => {
    for (const language of LANGUAGES) {
      for (const [patternName, pattern] of Object.entries(NAME_PATTERNS)) {
        await page.setContent(await renderHtml(createLocale(language), pattern));
        const pdf = await page.pdf({
          preferCSSPageSize: true,
          path: test.info().outputPath(`${language} ${patternName}.pdf`),
        });

        const heightsPx = await page
          .locator('section')
          .evaluateAll(sections => sections.map(section => section.offsetHeight));
        const overflowingTexts = await page
          .locator('td, th')
          .evaluateAll(cells =>
            cells.filter(cell => cell.scrollWidth > cell.clientWidth).map(cell => cell.textContent),
          );
        expect.soft(Math.max(...heightsPx) / PX_PER_MM).toBeLessThan(MAX_CONTENT_HEIGHT_MM);
        expect.soft(overflowingTexts).toEqual([]);
        expect.soft(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBe(heightsPx.length);
      }
    }
  });
}

import type { OutcomeCounts, WaterReport, YearlyReport } from '../../domain/yearlyReport';
import type { Locale } from '../../i18n/locale';
import { PRINT_COLORS } from '../../theme/colors';
import { escapeHtml, renderPrintDocument } from './printDocument';

/** Water headings included. Leaves room for the member's lines, the totals and the signature. */
const ROWS_PER_PAGE = 19;

const STYLES = `
  td { height: 7mm; }
  th { vertical-align: bottom; }
  .water td { background: ${PRINT_COLORS.band}; }
  .total td { border-top: 0.5mm solid ${PRINT_COLORS.text}; font-weight: bold; }
  .fields { display: flex; margin: 14mm -4mm 3mm; }
  .fields div { flex: 1; margin: 0 4mm; padding-top: 1mm; border-top: 0.25mm solid ${PRINT_COLORS.text}; }
  .note { margin: 2mm 2mm 0; font-size: 8.5pt; }
  .nil { margin: 12mm 0 24mm; padding: 8mm; border-radius: 2mm; background: ${PRINT_COLORS.band}; }
  .nil b { display: block; margin-bottom: 2mm; font-size: 14pt; }`;

const COUNT_COLUMNS = ['kept', 'keptWeight', 'released', 'unmarked'] as const;

interface TableSection {
  heading: string;
  rows: string[];
}

function renderCountRow(locale: Locale, label: string, counts: OutcomeCounts, className = '') {
  const { keptCount, weighedCount, keptWeightG, releasedCount, unmarkedCount } = counts;
  const weight = weighedCount > 0 ? locale.formatWeight(keptWeightG) : '';
  const cells = [
    locale.formatNumber(keptCount),
    weighedCount < keptCount ? `${weight}*` : weight,
    locale.formatNumber(releasedCount),
    locale.formatNumber(unmarkedCount),
  ].map(text => `<td class="number">${text}</td>`);
  return `<tr class="${className}"><td>${escapeHtml(label)}</td>${cells.join('')}</tr>`;
}

function renderWaterHeading({ t }: Locale, { name, dayCount }: WaterReport): string {
  return `<tr class="water"><td colspan="4"><b>${escapeHtml(name ?? t('catches.spotPicker.none'))}</b></td>
    <td class="number">${t('exports.report.dayCount', { count: dayCount })}</td></tr>`;
}

function renderTable({ t }: Locale, rows: string[]): string {
  const headings = COUNT_COLUMNS.map(
    column => `<th class="number" style="width:17%">${t(`exports.report.${column}`)}</th>`,
  );
  return `<table><thead><tr><th>${t('exports.report.waterAndSpecies')}</th>${headings.join('')}</tr></thead>
    <tbody>${rows.join('')}</tbody></table>`;
}

/** Lines to fill in by hand. */
function renderFields(labels: string[]): string {
  return `<div class="fields muted">${labels.map(label => `<div>${label}</div>`).join('')}</div>`;
}

/** A heading never ends a page, and repeats when its rows continue on the next one. */
function paginateSections(sections: TableSection[]): string[][] {
  let page: string[] = [];
  const pages = [page];
  for (const { heading, rows } of sections) {
    for (const [rowIndex, row] of rows.entries()) {
      const newRows = rowIndex === 0 ? [heading, row] : [row];
      if (page.length + newRows.length > ROWS_PER_PAGE) {
        page = [heading, row];
        pages.push(page);
      } else {
        page.push(...newRows);
      }
    }
  }
  return pages;
}

function renderTablePages(
  locale: Locale,
  { waters, totals, dayCount }: YearlyReport,
  getSpeciesName: (speciesId: string) => string,
): string[] {
  const { t, language, formatNumber } = locale;
  const { compare } = new Intl.Collator(language, { numeric: true });
  const sections = [...waters]
    .sort(
      (first, second) =>
        Number(first.name === null) - Number(second.name === null) ||
        compare(first.name ?? '', second.name ?? ''),
    )
    .map(water => ({
      heading: renderWaterHeading(locale, water),
      rows: water.species
        .map(counts => ({ name: getSpeciesName(counts.speciesId), counts }))
        .sort((first, second) => compare(first.name, second.name))
        .map(({ name, counts }) => renderCountRow(locale, name, counts)),
    }));
  const unweighedCount = totals.keptCount - totals.weighedCount;
  const notes = [
    `<b>${t('exports.report.daysWithCatches')}: ${formatNumber(dayCount)}</b>`,
    unweighedCount > 0 ? `* ${t('exports.report.unweighed', { count: unweighedCount })}` : '',
  ].map(note => `<div class="note">${note}</div>`);
  const totalRow = renderCountRow(locale, t('exports.report.total'), totals, 'total');
  return paginateSections(sections).map((rows, pageIndex, pages) =>
    pageIndex < pages.length - 1
      ? renderTable(locale, rows)
      : renderTable(locale, [...rows, totalRow]) + notes.join(''),
  );
}

function renderNilReturn({ t }: Locale, year: number): string {
  return `<div class="nil"><b>${t('exports.report.nil')}</b>${t('exports.report.nilStatement', { year })}</div>`;
}

export function renderYearlyReportHtml(
  locale: Locale,
  report: YearlyReport,
  getSpeciesName: (speciesId: string) => string,
): string {
  const { t, formatDate } = locale;
  const { year } = report;
  const bodies =
    report.waters.length > 0
      ? renderTablePages(locale, report, getSpeciesName)
      : [renderNilReturn(locale, year)];
  const memberFields = renderFields([t('exports.report.name'), t('exports.report.memberNumber')]);
  const signatureFields = renderFields([
    t('exports.report.placeAndDate'),
    t('exports.report.signature'),
  ]);
  return renderPrintDocument(locale, {
    title: t('exports.report.title', { year }),
    subtitle: `${formatDate(`${year}-01-01`, 'numeric')} – ${formatDate(`${year}-12-31`, 'numeric')}`,
    pages: bodies.map(
      (body, pageIndex) =>
        (pageIndex === 0 ? memberFields : '') +
        body +
        (pageIndex === bodies.length - 1 ? signatureFields : ''),
    ),
    extraStyles: STYLES,
  });
}

import { getCatchDateTime, type Catch } from '../../domain/catch';
import { getDatePart, getTimePart } from '../../domain/localTime';
import { sumBy } from '../../domain/sumBy';
import type { Locale } from '../../i18n/locale';
import {
  escapeHtml,
  estimateLineCount,
  renderPrintDocument,
  renderTotals,
  splitIntoPages,
} from './printDocument';

export interface CatchLogRow {
  record: Catch;
  speciesName: string;
  thumbnailBase64: string | null;
}

const MIN_ROW_HEIGHT_MM = 18;
/** Leaves room for the header and the totals. */
const TABLE_HEIGHT_MM = 12 * MIN_ROW_HEIGHT_MM;

/** The bait and spot cells, in their font of 8.5 pt. */
const TEXT_CELL = { lineWidthEm: 9, lineHeightMm: 3.75, paddingMm: 2.5 };

const STYLES = `
  td { height: ${MIN_ROW_HEIGHT_MM}mm; }
  td:first-child, th:first-child { padding-left: 0; }
  .text { font-size: 8.5pt; }
  img { display: block; width: 21mm; height: 15mm; object-fit: cover; border-radius: 1.5mm; }`;

const COLUMNS = [
  { field: 'photo', widthMm: 23 },
  { field: 'date', widthMm: 22 },
  { field: 'species', widthMm: 35 },
  { field: 'length', widthMm: 20, className: 'number' },
  { field: 'weight', widthMm: 20, className: 'number' },
  { field: 'bait', widthMm: 31 },
  { field: 'spot', widthMm: 31 },
] as const;

function renderRow(locale: Locale, { record, speciesName, thumbnailBase64 }: CatchLogRow): string {
  const { lengthCm, weightG, isKept } = record;
  const dateTime = getCatchDateTime(record);
  const outcome = isKept === null ? '' : locale.t(isKept ? 'catches.kept' : 'catches.released');
  return `<tr>
    <td>${thumbnailBase64 === null ? '' : `<img alt="" src="data:image/jpeg;base64,${thumbnailBase64}">`}</td>
    <td>${locale.formatDate(getDatePart(dateTime), 'numeric')}<div class="muted">${getTimePart(dateTime)}</div></td>
    <td><b>${escapeHtml(speciesName)}</b><div class="muted">${outcome}</div></td>
    <td class="number">${lengthCm === null ? '' : locale.formatLength(lengthCm)}</td>
    <td class="number">${weightG === null ? '' : locale.formatWeight(weightG)}</td>
    <td class="text">${escapeHtml(record.bait ?? '')}</td>
    <td class="text">${escapeHtml(record.spotName ?? '')}</td></tr>`;
}

function estimateRowHeightMm({ record }: CatchLogRow): number {
  const { lineWidthEm, lineHeightMm, paddingMm } = TEXT_CELL;
  const lineCount = Math.max(
    estimateLineCount(record.bait ?? '', lineWidthEm),
    estimateLineCount(record.spotName ?? '', lineWidthEm),
  );
  return Math.max(MIN_ROW_HEIGHT_MM, lineCount * lineHeightMm + paddingMm);
}

function renderTable(locale: Locale, rows: CatchLogRow[]): string {
  const headings = COLUMNS.map(
    column =>
      `<th class="${'className' in column ? column.className : ''}" style="width:${column.widthMm}mm">${locale.t(`catches.fields.${column.field}`)}</th>`,
  );
  return `<table><thead><tr>${headings.join('')}</tr></thead>
    <tbody>${rows.map(row => renderRow(locale, row)).join('')}</tbody></table>`;
}

/** Catches without a weight count as catches, but not towards the mean weight. */
function renderCatchTotals({ t, formatNumber, formatWeight }: Locale, catches: Catch[]): string {
  const weights = catches.flatMap(record => record.weightG ?? []);
  const totalWeightG = sumBy(weights, weightG => weightG);
  const hasWeights = weights.length > 0;
  return renderTotals([
    [t('catches.summary.catches'), formatNumber(catches.length)],
    [
      t('catches.summary.species'),
      formatNumber(new Set(catches.map(record => record.speciesId)).size),
    ],
    [t('statistics.totalWeight'), hasWeights ? formatWeight(totalWeightG) : '–'],
    [t('statistics.meanWeight'), hasWeights ? formatWeight(totalWeightG / weights.length) : '–'],
  ]);
}

export function renderCatchLogHtml(locale: Locale, subtitle: string, rows: CatchLogRow[]): string {
  const tables = splitIntoPages(rows, TABLE_HEIGHT_MM, estimateRowHeightMm).map(pageRows =>
    renderTable(locale, pageRows),
  );
  const totals = renderCatchTotals(
    locale,
    rows.map(row => row.record),
  );
  return renderPrintDocument(locale, {
    title: locale.t('catches.title'),
    subtitle,
    pages: tables.map((table, pageIndex) =>
      pageIndex === tables.length - 1 ? table + totals : table,
    ),
    extraStyles: STYLES,
  });
}

import type { Locale } from '../../i18n/locale';
import { PRINT_COLORS } from '../../theme/colors';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? character);
}

/** Fills each page with as many items as fit into `pageHeight`. */
export function splitIntoPages<Item>(
  items: Item[],
  pageHeight: number,
  getHeight: (item: Item) => number,
): Item[][] {
  const pages: Item[][] = [];
  let remainingHeight = 0;
  for (const item of items) {
    const height = getHeight(item);
    if (height > remainingHeight) {
      pages.push([]);
      remainingHeight = pageHeight;
    }
    pages[pages.length - 1]?.push(item);
    remainingHeight -= height;
  }
  return pages;
}

const NARROW_CHARACTER = /[a-ln-vx-zäöüß0-9.,:()/-]/g;
const NARROW_WIDTH_EM = 0.6;
const WIDE_WIDTH_EM = 1.05;
const SPACE_WIDTH_EM = 0.3;

/** An upper bound for wrapped text, because the phones' renderers cannot measure it for us. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  // A broken word can leave up to one character's width unused in each line.
  const usableWidthEm = lineWidthEm - WIDE_WIDTH_EM;
  let lineCount = 0;
  let remainingEm = 0;
  for (const word of text.split(' ')) {
    const narrowCount = word.match(NARROW_CHARACTER)?.length ?? 0;
    const widthEm = narrowCount * NARROW_WIDTH_EM + (word.length - narrowCount) * WIDE_WIDTH_EM;
    if (widthEm > remainingEm) {
      const wordLineCount = Math.max(1, Math.ceil(widthEm / usableWidthEm));
      lineCount += wordLineCount;
      remainingEm = wordLineCount * usableWidthEm;
    }
    remainingEm -= widthEm + SPACE_WIDTH_EM;
  }
  return lineCount;
}

// The phones' renderers add no margins and repeat no headers, so each page carries its own.
const STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${PRINT_COLORS.text}; font: 9.5pt/1.25 Helvetica, Roboto, Arial, sans-serif; }
  section { padding: 14mm 14mm 0; }
  section + section { page-break-before: always; }
  header { display: flex; align-items: flex-end; justify-content: space-between; padding-bottom: 3mm;
    margin-bottom: 3mm; border-bottom: 0.8mm solid ${PRINT_COLORS.accent}; }
  h1 { margin: 0 0 1mm; font-size: 18pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { padding: 2mm; font-size: 7.5pt; letter-spacing: 0.4pt; text-align: left; text-transform: uppercase; }
  td { padding: 1mm 2mm; border-top: 0.2mm solid ${PRINT_COLORS.rule}; overflow-wrap: anywhere; }
  th, .muted { color: ${PRINT_COLORS.mutedText}; }
  .number { text-align: right; }
  .totals { display: flex; justify-content: space-between; margin-top: 3mm; padding: 3mm 4mm;
    border-radius: 2mm; background: ${PRINT_COLORS.band}; }
  .totals b { display: block; font-size: 12pt; }`;

interface PrintDocument {
  title: string;
  subtitle: string;
  /** The HTML of each page's body. Every value in it must be escaped. */
  pages: string[];
  extraStyles: string;
}

export function renderPrintDocument(
  { t, language }: Locale,
  { title, subtitle, pages, extraStyles }: PrintDocument,
): string {
  const sections = pages.map(
    (body, pageIndex) => `<section><header>
      <div><h1>${escapeHtml(title)}</h1>${escapeHtml(subtitle)}</div>
      <div class="muted">Uferbuch · ${t('exports.pdf.page', { pageNumber: pageIndex + 1, pageCount: pages.length })}</div>
      </header>${body}</section>`,
  );
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <title>${escapeHtml(title)}</title><style>${STYLES}${extraStyles}</style></head>
    <body>${sections.join('')}</body></html>`;
}

export function renderTotals(figures: [label: string, value: string][]): string {
  const cells = figures.map(
    ([label, value]) =>
      `<div><span class="muted">${escapeHtml(label)}</span><b>${escapeHtml(value)}</b></div>`,
  );
  return `<div class="totals">${cells.join('')}</div>`;
}

import Papa from 'papaparse';
import { normalizeSearchText } from '../nameSearch';
import { CatalogError, MAX_CATALOG_ROW_COUNT } from './catalogError';
import { OPTION_LETTERS } from './question';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may stand, below titles and empty rows. */
const HEADER_SEARCH_LENGTH = 20_000;
/** Bounds the work for a file that consists mostly of empty rows. */
const MAX_RECORD_COUNT = 5 * MAX_CATALOG_ROW_COUNT;

export const OPTION_COLUMNS = [...OPTION_LETTERS].map(letter => `option${letter}`);
const REQUIRED_COLUMNS = ['area', 'question', 'optionA', 'optionB', 'correct'];

// prettier-ignore
const COLUMN_ALIASES: Record<string, string[]> = {
  area: [
    'area', 'subject', 'subject area', 'category', 'Fachgebiet', 'Sachgebiet', 'Prüfungsgebiet',
    'Themengebiet', 'Gebiet', 'Bereich', 'Kategorie',
  ],
  question: ['question', 'question text', 'Frage', 'Fragetext', 'Prüfungsfrage'],
  correct: [
    'correct', 'correct answer', 'correct option', 'answer', 'solution', 'richtig',
    'richtige Antwort', 'korrekt', 'Antwort', 'Lösung',
  ],
  image: ['image', 'picture', 'Bild', 'Bilddatei', 'Abbildung'],
  explanation: ['explanation', 'Erklärung', 'Erläuterung'],
  ...Object.fromEntries(
    [...OPTION_LETTERS].map((letter, index) => [
      `option${letter}`,
      ['', 'option', 'answer', 'Antwort'].flatMap(prefix => [prefix + letter, prefix + (index + 1)]),
    ]),
  ),
};

const COLUMNS_BY_ALIAS = new Map(
  Object.entries(COLUMN_ALIASES).flatMap(([column, aliases]) =>
    aliases.map(alias => [normalizeSearchText(alias), column]),
  ),
);

export interface CatalogRow {
  /** The line of the file in which the row starts, from 1. */
  line: number;
  /** By column name. A column that the header lacks has no entry. */
  cells: Record<string, string>;
  hasExtraCells: boolean;
}

function identifyColumns(cells: string[]): (string | undefined)[] {
  return cells.map(cell => COLUMNS_BY_ALIAS.get(normalizeSearchText(cell)));
}

/** Papa Parse's own delimiter guess fails on a title above the header. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    for (const [recordIndex, cells] of data.entries()) {
      const columns = identifyColumns(cells);
      if (columns.includes('question') && columns.filter(Boolean).length > 1) {
        return { delimiter, recordIndex, columns, width: cells.map(Boolean).lastIndexOf(true) + 1 };
      }
    }
  }
  throw new CatalogError('noHeader');
}

function checkColumns(columns: (string | undefined)[]): void {
  const missingColumns = REQUIRED_COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new CatalogError('missingColumns', missingColumns.join(', '));
  }
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new CatalogError('repeatedColumn', repeatedColumn);
  }
}

function parseRecords(text: string, delimiter: string) {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_RECORD_COUNT,
  });
  if (meta.truncated) {
    throw new CatalogError('tooManyRows');
  }
  let nextLine = 1;
  const records = data.map(values => {
    const line = nextLine;
    nextLine += values.join('').split('\n').length;
    return { line, values };
  });
  // A broken quote swallows the rows after it, so the rest of the file cannot be trusted.
  if (errors[0]) {
    throw new CatalogError('brokenQuotes', String(records[errors[0].row ?? 0]?.line));
  }
  return records;
}

function cleanCell(value = ''): string {
  return value.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the non-empty rows below the header. `fileText` has U+FFFD for invalid UTF-8. */
export function parseCatalogTable(fileText: string): CatalogRow[] {
  if (fileText.includes('\uFFFD') || fileText.includes('\0')) {
    throw new CatalogError('notUtf8');
  }
  if (fileText.trim() === '') {
    throw new CatalogError('empty');
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, recordIndex, columns, width } = findHeader(text);
  checkColumns(columns);
  const records = parseRecords(text, delimiter)
    .slice(recordIndex + 1)
    .filter(({ values }) => values.some(value => value.trim()));
  if (records.length > MAX_CATALOG_ROW_COUNT) {
    throw new CatalogError('tooManyRows');
  }
  if (records.length === 0) {
    throw new CatalogError('empty');
  }
  return records.map(({ line, values }) => ({
    line,
    cells: Object.fromEntries(
      columns.flatMap((column, index) => (column ? [[column, cleanCell(values[index])]] : [])),
    ),
    hasExtraCells: values.slice(width).some(value => value.trim()),
  }));
}

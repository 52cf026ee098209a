const MAX_CATALOG_BYTES = 10 * 1024 * 1024;
export const MAX_CATALOG_ROW_COUNT = 20_000;
export const MAX_CATALOG_AREA_COUNT = 50;

const MESSAGES = {
  tooLarge: `the file exceeds ${MAX_CATALOG_BYTES} bytes`,
  tooManyRows: `the file exceeds ${MAX_CATALOG_ROW_COUNT} rows`,
  tooManyAreas: `the area column has more than ${MAX_CATALOG_AREA_COUNT} distinct values`,
  notUtf8: 'the file is not valid UTF-8 text; save it as "CSV UTF-8"',
  empty: 'the file has no question rows',
  noHeader: 'no header row with a "question" column was found',
  missingColumns: 'the header lacks the columns',
  repeatedColumn: 'the header has two columns for',
  brokenQuotes: 'a quoted cell is not closed correctly in line',
  zeroBased: 'answer numbers must start at 1, but 0 appears in line',
};

/** A fault of the whole file. `detail` is the line number or the column names, where one applies. */
export class CatalogError extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    readonly detail = '',
  ) {
    super(`${MESSAGES[code]} ${detail}`.trim());
  }
}

export function checkCatalogSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CATALOG_BYTES) {
    throw new CatalogError('tooLarge');
  }
}

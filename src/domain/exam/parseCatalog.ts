import { normalizeSearchText } from '../nameSearch';
import { CatalogError, MAX_CATALOG_AREA_COUNT } from './catalogError';
import { OPTION_COLUMNS, parseCatalogTable, type CatalogRow } from './catalogTable';
import type { ExamFormat } from './examFormat';
import { groupRefsByArea, OPTION_LETTERS, type Question } from './question';
import { hashText } from './random';

/** In the order in which a preview lists them. */
// prettier-ignore
export const SKIP_CAUSES = [
  'extraCells', 'noText', 'noArea', 'emptyOption', 'repeatedOption', 'invalidAnswer', 'duplicate',
  'severalAnswers', 'missingImage',
] as const;
type SkipCause = (typeof SKIP_CAUSES)[number];

export interface ParsedCatalog {
  questions: Question[];
  skippedRows: { line: number; cause: SkipCause }[];
}

/** Returns the asset path of an image that the catalog names, or null if it is absent. */
type ImageResolver = (fileName: string) => string | null;

/** Options A to C must be filled where the header has them; later ones may be left out. */
const REQUIRED_OPTION_COUNT = 3;
const NO_IMAGE_PLACEHOLDER = /^([-–0]|nein|no|keine?s?|none)$/i;
const SECOND_HASH_MULTIPLIER = 0x5bd1e995;

/** Removes "a) ", "b) " and so on, which would contradict the letters of shuffled options. */
function removeOptionLabels(options: string[]): string[] {
  const hasLabels = options.every((option, index) =>
    new RegExp(`^\\(?${OPTION_LETTERS[index]}[).:] `, 'i').test(option),
  );
  return hasLabels ? options.map(option => option.slice(option.indexOf(' ') + 1)) : options;
}

function readOptions({ cells }: CatalogRow): string[] {
  const options = OPTION_COLUMNS.map(column => cells[column]);
  const lastIndex = options
    .map((option, index) => (index < REQUIRED_OPTION_COUNT ? option !== undefined : !!option))
    .lastIndexOf(true);
  return removeOptionLabels(options.slice(0, lastIndex + 1).map(option => option ?? ''));
}

/** Reads "B", "b)", "Antwort 2", "2.0" or lists such as "A, C"; anything else gives no index. */
function parseAnswerIndexes({ cells, line }: CatalogRow): number[] {
  const symbols = (cells.correct ?? '')
    .toUpperCase()
    .replace(/^(\d)[.,]0+$/, '$1')
    .replace(/ANTWORT|ANSWER|OPTION|\bUND\b|\bAND\b|[\s,;+&/|.()]/g, '');
  if (symbols === '0') {
    throw new CatalogError('zeroBased', String(line));
  }
  if (!/^([A-F]+|[1-6]+)$/.test(symbols)) {
    return [];
  }
  return [...symbols].map(symbol => (Number(symbol) || OPTION_LETTERS.indexOf(symbol) + 1) - 1);
}

/** Official areas match by name or by position. Any other name stays an area of its own. */
function createAreaResolver({ areas }: ExamFormat): (name: string) => string {
  const namesByKey = new Map<string, string>(
    areas.flatMap(({ name }, index) => [
      [normalizeSearchText(name), name],
      [String(index + 1), name],
      [normalizeSearchText(`${index + 1} ${name}`), name],
    ]),
  );
  return name => {
    const key = normalizeSearchText(name);
    const knownName = namesByKey.get(key) ?? name;
    namesByKey.set(key, knownName);
    return knownName;
  };
}

/** Independent of the number, the area and the order of the options, which editions change. */
function createQuestionId({ text, options, correctIndex, imageRef }: Omit<Question, 'id'>): string {
  const content = [text, options[correctIndex], ...[...options].sort(), imageRef].join('\n');
  const hashes = [hashText(content), hashText(content, SECOND_HASH_MULTIPLIER)];
  return `catalog-${hashes.map(hash => hash.toString(36)).join('-')}`;
}

function readQuestion(row: CatalogRow, resolveImage: ImageResolver): Question | SkipCause {
  const { question: text, area: areaKey, explanation } = row.cells;
  if (row.hasExtraCells) return 'extraCells';
  if (!text) return 'noText';
  if (!areaKey) return 'noArea';

  const image = row.cells.image?.replace(NO_IMAGE_PLACEHOLDER, '');
  const imageRef = image ? resolveImage(image) : null;
  if (image && !imageRef) return 'missingImage';

  const options = readOptions(row);
  if (options.includes('')) return 'emptyOption';
  if (new Set(options).size < options.length) return 'repeatedOption';

  const [correctIndex, ...otherIndexes] = parseAnswerIndexes(row);
  if (correctIndex === undefined || correctIndex >= options.length) return 'invalidAnswer';
  if (otherIndexes.length > 0) return 'severalAnswers';

  const question = { areaKey, text, options, correctIndex, imageRef };
  const content = { ...question, explanation: explanation || null };
  return { id: createQuestionId(content), ...content };
}

/** Skips and reports bad rows. Throws a `CatalogError` when the file as a whole is unusable. */
export function parseCatalog(
  fileText: string,
  format: ExamFormat,
  resolveImage: ImageResolver = () => null,
): ParsedCatalog {
  const resolveArea = createAreaResolver(format);
  const questionsByKey = new Map<string, Question>();
  const skippedRows: ParsedCatalog['skippedRows'] = [];
  for (const row of parseCatalogTable(fileText)) {
    const question = readQuestion(row, resolveImage);
    if (typeof question === 'string') {
      skippedRows.push({ line: row.line, cause: question });
      continue;
    }
    // Official catalogs list some questions in two areas. Both entries stay and share their id.
    const areaKey = resolveArea(question.areaKey);
    const key = `${areaKey}/${question.id}`;
    if (questionsByKey.has(key)) {
      skippedRows.push({ line: row.line, cause: 'duplicate' });
    } else {
      questionsByKey.set(key, { ...question, areaKey });
    }
  }
  const questions = [...questionsByKey.values()];
  if (groupRefsByArea(questions).size > MAX_CATALOG_AREA_COUNT) {
    throw new CatalogError('tooManyAreas');
  }
  return { questions, skippedRows };
}

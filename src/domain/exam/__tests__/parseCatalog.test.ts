import fc from 'fast-check';
import Papa from 'papaparse';
import { CATALOG_HEADER } from '../../../../test/support/examCatalog';
import { CatalogError } from '../catalogError';
import { parseCatalog } from '../parseCatalog';

const FORMAT = { areas: [{ name: 'Fischkunde' }, { name: 'Gewässerkunde' }] };
const ROWS = [
  ['Fischkunde', 'Womit atmet die Äsche?', 'Mit Lungen', 'Mit Kiemen', 'Durch die Haut', 'B', ''],
  ['Gewässerkunde', 'Was ist "hart", was weich?', 'Wasser; Grund', 'Luft', 'Licht', 'A', ''],
];
const GERMAN_HEADER = 'FACHGEBIET,Frage ,Antwort A,antwort b,Antwort 3,Lösung,Bild';

function createText({ header = CATALOG_HEADER, rows = ROWS, ...options } = {}) {
  return Papa.unparse([header.split(','), ...rows], { newline: '\n', ...options });
}

const parseText = (text, resolveImage) => parseCatalog(text, FORMAT, resolveImage);
const parseLines = (...lines) => parseText([CATALOG_HEADER, ...lines].join('\n'));
const mapAnswers = answers => ROWS.map((row, index) => [...row.slice(0, 5), answers[index], '']);

test('reads the text, the options, the right answer and the area', () => {
  expect(parseText(createText()).questions[0]).toMatchObject({
    areaKey: 'Fischkunde',
    text: 'Womit atmet die Äsche?',
    options: ['Mit Lungen', 'Mit Kiemen', 'Durch die Haut'],
    correctIndex: 1,
  });
});

test.each([
  ['semicolons', createText({ delimiter: ';' })],
  ['tabs', createText({ delimiter: '\t' })],
  ['a BOM', `\uFEFF${createText({ quotes: true })}`],
  ['CRLF', createText({ newline: '\r\n' })],
  ['a title above the header', `Katalog, Stand 2026\n\n${createText({ delimiter: ';' })}`],
  ['empty rows', `${createText({ newline: '\n,,,,,,\n\n' })}\n\n`],
  ['German headers in any case', createText({ header: GERMAN_HEADER })],
  ['decomposed umlauts', createText().normalize('NFD')],
  ['answers as numbers', createText({ rows: mapAnswers(['2', '1,0']) })],
  ['answers as decorated letters', createText({ rows: mapAnswers([' b)', 'Antwort A']) })],
  ['areas in another case', createText().replace('Gewässerkunde', ' GEWAESSERKUNDE')],
  ['areas as numbers', createText().replace('Gewässerkunde', '2')],
  ['lettered options', createText().replace(/(Mit Lungen),(.+?),/, 'a) $1,b) $2,c) ')],
  ['a dash or "nein" for no image', createText().replace(',B,', ',B,-').replace(',A,', ',A,Nein')],
  ['an unused fourth option', createText({ header: `${CATALOG_HEADER},optionD` })],
])('a file with %s gives the same result as a clean one', (_name, text) => {
  expect(parseText(text)).toEqual(parseText(createText()));
});

test.each([
  ['extraCells', 'Fischkunde,Wer?,Aal,Wels,Hecht,A,,Zander'],
  ['noText', 'Fischkunde,,Aal,Wels,Hecht,A,'],
  ['noArea', ',Wer?,Aal,Wels,Hecht,A,'],
  ['emptyOption', 'Fischkunde,Wer?,Aal,Wels,,A,'],
  ['repeatedOption', 'Fischkunde,Wer?,Aal,Aal,Hecht,A,'],
  ['invalidAnswer', 'Fischkunde,Wer?,Aal,Wels,Hecht,D,'],
  ['invalidAnswer', 'Fischkunde,Wer?,Aal,Wels,Hecht,,'],
  ['severalAnswers', 'Fischkunde,Wer?,Aal,Wels,Hecht,A und C,'],
  ['severalAnswers', 'Fischkunde,Wer?,Aal,Wels,Hecht,"1,2",'],
  ['missingImage', 'Fischkunde,Wer?,Aal,Wels,Hecht,A,aal.jpg'],
])('skips a row as %s: %s', (cause, row) => {
  expect(parseLines(row)).toEqual({ questions: [], skippedRows: [{ line: 2, cause }] });
});

test('line numbers count empty lines and line breaks inside cells', () => {
  const row = 'Fischkunde,"Wer\nist das?",Aal,Wels,Hecht,A,';

  expect(parseLines(row, '', row).skippedRows).toEqual([{ line: 5, cause: 'duplicate' }]);
});

test('a question keeps the image that the resolver finds', () => {
  const text = `${CATALOG_HEADER}\nFischkunde,Wer?,Aal,Wels,Hecht,A,aal.jpg`;

  expect(parseText(text, name => `catalogs/${name}`).questions[0].imageRef).toBe(
    'catalogs/aal.jpg',
  );
});

test('the id ignores the area and the order of the options', () => {
  const { questions } = parseLines(
    'Fischkunde,Wer?,Aal,Wels,Hecht,A,',
    'Gewässerkunde,Wer?,Hecht,Aal,Wels,B,',
  );

  expect(questions[1].id).toBe(questions[0].id);
});

test('the id differs for the same stem with other options or another answer', () => {
  const { questions } = parseLines(
    'Fischkunde,Wer?,Aal,Wels,Hecht,A,',
    'Fischkunde,Wer?,Aal,Wels,Hecht,B,',
    'Fischkunde,Wer?,Aal,Wels,Zander,A,',
  );

  expect(new Set(questions.map(question => question.id)).size).toBe(3);
});

test.each([
  ['notUtf8', '', Buffer.from(createText(), 'latin1').toString('utf8')],
  ['notUtf8', '', Buffer.from(CATALOG_HEADER, 'utf16le').toString('utf8')],
  ['empty', '', ' \n'],
  ['empty', '', CATALOG_HEADER],
  ['noHeader', '', Papa.unparse(ROWS)],
  ['missingColumns', 'area, correct', 'Frage;A;B;C\nWer?;Aal;Wels;Hecht'],
  ['repeatedColumn', 'correct', createText({ header: `${CATALOG_HEADER},Lösung` })],
  ['brokenQuotes', '2', `${CATALOG_HEADER}\nFischkunde,"Wer?,Aal,Wels,Hecht,A,\nx,y`],
  ['zeroBased', '3', createText({ rows: mapAnswers(['1', '0']) })],
  [
    'tooManyAreas',
    '',
    createText({
      rows: Array.from({ length: 51 }, (_, index) => [`Thema ${index}`, ...ROWS[0].slice(1)]),
    }),
  ],
  ['tooManyRows', '', CATALOG_HEADER + '\nx'.repeat(20_001)],
])('refuses a file as %s %s', (code, detail, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code, detail }));
});

test('any text below a header yields valid questions or a CatalogError', () => {
  const fragments = fc.constantFrom('a', 'B', '1', 'x', ',', ',', ',', '"', '\n', '\r', ';', ' ');
  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 80, size: 'max' }), parts => {
      try {
        for (const { options, correctIndex } of parseLines(parts.join('')).questions) {
          expect(options[correctIndex]).toBeTruthy();
        }
      } catch (error) {
        expect(error).toBeInstanceOf(CatalogError);
      }
    }),
  );
});

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCatalogText } from '../../../test/support/examCatalog';
import { CONTENT_DIRECTORY } from '../../paths';
import { describeCatalog, readCatalogs } from '../catalogContent';
import { readExamFormats } from '../examFormatContent';

const formats = readExamFormats(CONTENT_DIRECTORY);
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'catalogs-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function readFiles(contentsByName) {
  for (const [name, content] of Object.entries(contentsByName)) {
    writeFileSync(path.join(directory, name), content);
  }
  return readCatalogs(directory, formats);
}

const buildImageCatalog = imageName =>
  buildCatalogText({ extraRows: [`Fischkunde,Wer?,Aal,Wels,Hecht,A,${imageName}`] });

test('bundles an image that lies beside the catalog', () => {
  const [catalog] = readFiles({ 'BY.csv': buildImageCatalog('aal 1.jpg'), 'aal 1.jpg': 'image' });

  expect([...catalog.imagePaths]).toEqual([
    [catalog.questions[60].imageRef, path.join(directory, 'aal 1.jpg')],
  ]);
});

test('reports a question whose image is absent by line and cause', () => {
  const [catalog] = readFiles({ 'BY.csv': buildImageCatalog('aal.jpg') });

  expect(describeCatalog(catalog)).toBe(
    'Catalog BY: 60 questions, 1 rows skipped\n  missingImage (1): lines 62',
  );
});

test('names the file that is not UTF-8', () => {
  expect(() => readFiles({ 'BY.csv': Buffer.from(buildCatalogText(), 'latin1') })).toThrow(
    /BY\.csv: .*"CSV UTF-8"/,
  );
});

test('rejects a directory without any catalog', () => {
  expect(() => readFiles({ 'Bayern.csv': buildCatalogText() })).toThrow('has no <STATE>.csv');
});

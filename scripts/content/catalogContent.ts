import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CatalogError, checkCatalogSize } from '../../src/domain/exam/catalogError';
import { listUnfilledAreas } from '../../src/domain/exam/drawQuestions';
import type { ExamFormat } from '../../src/domain/exam/examFormat';
import { parseCatalog, SKIP_CAUSES, type ParsedCatalog } from '../../src/domain/exam/parseCatalog';
import { hashText } from '../../src/domain/exam/random';
import { ContentError } from './contentFiles';
import type { OfficialCatalog } from './questionContent';

/** The directory of catalog images inside the bundled assets. */
export const CATALOG_ASSET_DIRECTORY = 'catalogs';
const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

interface CatalogFile extends ParsedCatalog, OfficialCatalog {
  /** The source path of each image, by asset path. */
  imagePaths: Map<string, string>;
  unfilledAreas: string[];
}

function readCatalogFile(filePath: string, format: ExamFormat, fileNames: string[]): CatalogFile {
  const imagePaths = new Map<string, string>();

  function resolveImage(fileName: string): string | null {
    if (!IMAGE_EXTENSION.test(fileName) || !fileNames.includes(fileName)) {
      return null;
    }
    // The name becomes part of a URI, so it must not keep spaces or other special characters.
    const assetPath = `${CATALOG_ASSET_DIRECTORY}/${hashText(fileName)}${path.extname(fileName)}`;
    imagePaths.set(assetPath, path.join(path.dirname(filePath), fileName));
    return assetPath;
  }

  try {
    checkCatalogSize(statSync(filePath).size);
    const catalog = parseCatalog(readFileSync(filePath, 'utf8'), format, resolveImage);
    const refs = catalog.questions;
    const unfilledAreas = listUnfilledAreas(format, { source: 'official', refs });
    return { ...catalog, stateCode: format.stateCode, imagePaths, unfilledAreas };
  } catch (error) {
    throw error instanceof CatalogError ? new ContentError(filePath, error.message) : error;
  }
}

/** Reads each `<STATE>.csv` in `catalogDirectory`. */
export function readCatalogs(catalogDirectory: string, formats: ExamFormat[]): CatalogFile[] {
  const fileNames = existsSync(catalogDirectory)
    ? readdirSync(catalogDirectory, { recursive: true, encoding: 'utf8' })
    : [];
  const catalogs = formats.flatMap(format => {
    const fileName = fileNames.find(name => name.toUpperCase() === `${format.stateCode}.CSV`);
    return fileName
      ? readCatalogFile(path.join(catalogDirectory, fileName), format, fileNames)
      : [];
  });
  if (catalogs.length === 0) {
    throw new ContentError(
      catalogDirectory,
      'CATALOG_DIRECTORY has no <STATE>.csv, such as BY.csv',
    );
  }
  return catalogs;
}

export function describeCatalog(catalog: CatalogFile): string {
  const { stateCode, questions, skippedRows, unfilledAreas } = catalog;
  const lines = [
    `Catalog ${stateCode}: ${questions.length} questions, ${skippedRows.length} rows skipped`,
  ];
  for (const cause of SKIP_CAUSES) {
    const lineNumbers = skippedRows.filter(row => row.cause === cause).map(row => row.line);
    if (lineNumbers.length > 0) {
      lines.push(`  ${cause} (${lineNumbers.length}): lines ${lineNumbers.join(', ')}`);
    }
  }
  if (unfilledAreas.length > 0) {
    lines.push(`  simulations use practice questions; too few in: ${unfilledAreas.join('; ')}`);
  }
  return lines.join('\n');
}

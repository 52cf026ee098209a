import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, BUNDLED_DIRECTORY, CONTENT_DIRECTORY } from '../paths';
import { buildContentDatabase } from './buildContentDatabase';
import { CATALOG_ASSET_DIRECTORY, describeCatalog, readCatalogs } from './catalogContent';
import { ContentError } from './contentFiles';
import { readExamFormats } from './examFormatContent';
import { describeQuestionBank } from './questionSummary';

async function buildContent(): Promise<void> {
  const catalogDirectory = process.env.CATALOG_DIRECTORY;
  const catalogs = catalogDirectory
    ? readCatalogs(catalogDirectory, readExamFormats(CONTENT_DIRECTORY))
    : [];
  const bytes = await buildContentDatabase(CONTENT_DIRECTORY, catalogs);
  const version = createHash('sha256').update(bytes).digest('hex').slice(0, 16);
  mkdirSync(BUNDLED_DIRECTORY, { recursive: true });
  writeFileSync(path.join(BUILD_DIRECTORY, 'content.db'), bytes);
  writeFileSync(path.join(BUNDLED_DIRECTORY, 'content.db'), bytes);
  writeFileSync(path.join(BUNDLED_DIRECTORY, 'content-version.txt'), version);

  // Images of an earlier build must not ship without their catalog.
  rmSync(path.join(BUNDLED_DIRECTORY, CATALOG_ASSET_DIRECTORY), { recursive: true, force: true });
  for (const catalog of catalogs) {
    for (const [assetPath, sourcePath] of catalog.imagePaths) {
      cpSync(sourcePath, path.join(BUNDLED_DIRECTORY, assetPath), { dereference: true });
    }
    console.log(describeCatalog(catalog));
  }
  console.log(await describeQuestionBank(bytes));
  console.log(`build/content.db: ${Math.round(bytes.length / 1024)} KB, version ${version}`);
}

buildContent().catch((error: unknown) => {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
});

import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, BUNDLED_DIRECTORY, CONTENT_DIRECTORY } from '../paths';
import { buildContentDatabase } from './buildContentDatabase';
import { ContentError } from './contentFiles';

async function buildContent(): Promise<void> {
  const bytes = await buildContentDatabase(CONTENT_DIRECTORY);
  const version = createHash('sha256').update(bytes).digest('hex').slice(0, 16);
  mkdirSync(BUNDLED_DIRECTORY, { recursive: true });
  writeFileSync(path.join(BUILD_DIRECTORY, 'content.db'), bytes);
  writeFileSync(path.join(BUNDLED_DIRECTORY, 'content.db'), bytes);
  writeFileSync(path.join(BUNDLED_DIRECTORY, 'content-version.txt'), version);
  console.log(`build/content.db: ${Math.round(bytes.length / 1024)} KB, version ${version}`);
}

buildContent().catch((error: unknown) => {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
});

import path from 'node:path';
import { BUILD_DIRECTORY, BUNDLED_DIRECTORY, CONTENT_DIRECTORY } from '../paths';
import { updateImages } from './updateImages';

updateImages({
  contentDirectory: CONTENT_DIRECTORY,
  outputDirectory: path.join(BUNDLED_DIRECTORY, 'species'),
  cacheDirectory: path.join(BUILD_DIRECTORY, 'cache', 'illustrations'),
}).then(
  speciesIds => {
    console.log(`Illustrations: rendered ${speciesIds.length} species`);
  },
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);

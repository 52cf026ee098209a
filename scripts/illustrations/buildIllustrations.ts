import { updateImages } from './updateImages';

updateImages({
  contentDirectory: 'content',
  outputDirectory: 'build/assets/bundled/species',
  cacheDirectory: 'build/cache/illustrations',
}).then(
  speciesIds => {
    console.log(`Illustrations: rendered ${speciesIds.length} species`);
  },
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { type IllustrationInput, readInput } from './readInput';
import { IMAGE_VARIANTS, renderImages } from './renderImages';

export interface BuildDirectories {
  contentDirectory: string;
  outputDirectory: string;
  cacheDirectory: string;
}

/** Lets sharp encode on its thread pool while the main thread shades the next species. */
const CONCURRENCY = 4;

function hashRenderer(): string {
  const hash = createHash('sha256').update(JSON.stringify(sharp.versions));
  const sourcePaths = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter(sourcePath => sourcePath.endsWith('.ts') && !sourcePath.startsWith('__tests__'))
    .sort();
  for (const sourcePath of sourcePaths) hash.update(readFileSync(path.join(__dirname, sourcePath)));
  return hash.digest('hex');
}

function getImageName(speciesId: string, variant: string): string {
  return `${speciesId}-${variant}.webp`;
}

function listImageNames({ speciesId }: IllustrationInput): string[] {
  return IMAGE_VARIANTS.map(variant => getImageName(speciesId, variant));
}

/** Renders the species whose inputs changed, removes orphaned images, and returns the rendered IDs. */
export async function updateImages(directories: BuildDirectories): Promise<string[]> {
  const { contentDirectory, outputDirectory, cacheDirectory } = directories;
  const inputs = readdirSync(path.join(contentDirectory, 'illustrations'))
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => readInput(contentDirectory, path.basename(fileName, '.yaml')));
  mkdirSync(outputDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  const expectedNames = new Set(inputs.flatMap(listImageNames));
  const existingNames = new Set(readdirSync(outputDirectory));
  for (const name of existingNames) {
    if (!expectedNames.has(name)) rmSync(path.join(outputDirectory, name));
  }

  const rendererHash = hashRenderer();
  const staleJobs = inputs
    .map(input => ({
      input,
      hash: createHash('sha256').update(rendererHash).update(JSON.stringify(input)).digest('hex'),
      hashPath: path.join(cacheDirectory, `${input.speciesId}.sha256`),
    }))
    .filter(
      ({ input, hash, hashPath }) =>
        !existsSync(hashPath) ||
        readFileSync(hashPath, 'utf8') !== hash ||
        listImageNames(input).some(name => !existingNames.has(name)),
    );

  const queue = staleJobs.values();
  const drainQueue = async () => {
    for (const { input, hash, hashPath } of queue) {
      for (const [variant, image] of Object.entries(await renderImages(input))) {
        writeFileSync(path.join(outputDirectory, getImageName(input.speciesId, variant)), image);
      }
      writeFileSync(hashPath, hash);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
  return staleJobs.map(job => job.input.speciesId);
}

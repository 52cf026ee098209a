import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import {
  getSpeciesPicturePath,
  SPECIES_PICTURE_VARIANTS,
  type SpeciesPictureVariant,
} from '../../src/domain/species';

import { getInputPaths, readInput } from './readInput';
import { renderImages } from './renderImages';

export interface BuildDirectories {
  contentDirectory: string;
  outputDirectory: string;
  cacheDirectory: string;
}

/** Lets sharp encode on its thread pool while the main thread shades the next species. */
const CONCURRENCY = 4;

function hashFiles(salt: string, filePaths: string[]): string {
  const hash = createHash('sha256').update(salt);
  for (const filePath of filePaths) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

function hashRenderer(): string {
  const sourcePaths = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter(sourcePath => sourcePath.endsWith('.ts') && !sourcePath.startsWith('__tests__'))
    .sort()
    .map(sourcePath => path.join(__dirname, sourcePath));
  return hashFiles(JSON.stringify(sharp.versions), sourcePaths);
}

function getImageName(speciesId: string, variant: SpeciesPictureVariant): string {
  return path.basename(getSpeciesPicturePath(speciesId, variant));
}

function listImageNames(speciesId: string): string[] {
  return SPECIES_PICTURE_VARIANTS.map(variant => getImageName(speciesId, variant));
}

/** Renders the species whose inputs changed, removes orphaned images, and returns the rendered IDs. */
export async function updateImages(directories: BuildDirectories): Promise<string[]> {
  const { contentDirectory, outputDirectory, cacheDirectory } = directories;
  const speciesIds = readdirSync(path.join(contentDirectory, 'illustrations'))
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => path.basename(fileName, '.yaml'));
  mkdirSync(outputDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  const expectedNames = new Set(speciesIds.flatMap(listImageNames));
  const existingNames = new Set(readdirSync(outputDirectory));
  for (const name of existingNames) {
    if (!expectedNames.has(name)) rmSync(path.join(outputDirectory, name));
  }

  const rendererHash = hashRenderer();
  const staleJobs = speciesIds
    .map(speciesId => ({
      speciesId,
      hash: hashFiles(rendererHash, Object.values(getInputPaths(contentDirectory, speciesId))),
      hashPath: path.join(cacheDirectory, `${speciesId}.sha256`),
    }))
    .filter(
      ({ speciesId, hash, hashPath }) =>
        !existsSync(hashPath) ||
        readFileSync(hashPath, 'utf8') !== hash ||
        listImageNames(speciesId).some(name => !existingNames.has(name)),
    )
    .map(job => ({ ...job, input: readInput(contentDirectory, job.speciesId) }));

  const queue = staleJobs.values();
  const drainQueue = async () => {
    for (const { input, hash, hashPath } of queue) {
      const images = await renderImages(input);
      for (const variant of SPECIES_PICTURE_VARIANTS) {
        writeFileSync(
          path.join(outputDirectory, getImageName(input.speciesId, variant)),
          images[variant],
        );
      }
      writeFileSync(hashPath, hash);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
  return staleJobs.map(job => job.speciesId);
}

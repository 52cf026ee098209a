import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { interpretPredictions } from '../../src/domain/scanResult';
import { createClassifier } from '../../src/platform/classifier/createClassifier';
import { preparePhoto } from '../../src/services/photoFiles';
import { readSpeciesContent } from '../content/speciesContent';
import { CONTENT_DIRECTORY } from '../paths';
import { createNodeTensorRuntime, createSharpImageResizer } from './nodeServices';
import { isShown, scoreScans, type LabelledScan } from './scanScores';

const NON_FISH_DIRECTORY = '_other';
const PHOTO_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp)$/i;

function listPhotos(photoDirectory: string, speciesIds: string[]) {
  return readdirSync(photoDirectory)
    .filter(
      name => !name.startsWith('.') && statSync(path.join(photoDirectory, name)).isDirectory(),
    )
    .flatMap(expectedId => {
      const directory = path.join(photoDirectory, expectedId);
      if (expectedId !== NON_FISH_DIRECTORY && !speciesIds.includes(expectedId)) {
        throw new Error(`${directory}: the name is neither a species id nor ${NON_FISH_DIRECTORY}`);
      }
      return readdirSync(directory)
        .filter(fileName => PHOTO_NAME_PATTERN.test(fileName))
        .map(fileName => ({ expectedId, filePath: path.join(directory, fileName) }));
    });
}

/** Returns a function that takes a file through both of the app's resize steps and its classifier. */
function createFileClassifier() {
  const files = new MemoryFileStore();
  const imageResizer = createSharpImageResizer(files);
  const classifier = createClassifier({ runtime: createNodeTensorRuntime(), imageResizer, files });
  return async (filePath: string) => {
    const sourcePath = files.writeTemporaryFile('jpg', new Uint8Array(readFileSync(filePath)));
    const photo = await preparePhoto({ files, imageResizer }, sourcePath).catch(() => null);
    const predictions = photo
      ? await classifier.classify(photo.photoPath, photo.thumbnailPath)
      : [];
    files.contents.clear();
    return predictions;
  };
}

function printScores(scans: LabelledScan[]): void {
  const fishScans = scans.filter(scan => scan.expectedId !== NON_FISH_DIRECTORY);
  const otherScans = scans.filter(scan => scan.expectedId === NON_FISH_DIRECTORY);
  const rows = [...new Set(fishScans.map(scan => scan.expectedId))].map(speciesId => {
    const speciesScans = fishScans.filter(scan => scan.expectedId === speciesId);
    return [speciesId, { photoCount: speciesScans.length, ...scoreScans(speciesScans) }];
  });
  console.table(Object.fromEntries(rows));
  console.log(`Fish photos: ${fishScans.length}`);
  console.log(
    `Non-fish photos named as a fish: ${otherScans.filter(isShown).length} of ${otherScans.length}`,
  );
  console.log(JSON.stringify(scoreScans(fishScans)));
}

async function evaluateScanner(photoDirectory: string | undefined): Promise<void> {
  if (!photoDirectory) {
    throw new Error('Usage: npm run evaluate:scanner -- DIRECTORY');
  }
  const allSpecies = readSpeciesContent(CONTENT_DIRECTORY);
  const photos = listPhotos(
    photoDirectory,
    allSpecies.map(species => species.id),
  );
  if (photos.every(photo => photo.expectedId === NON_FISH_DIRECTORY)) {
    throw new Error(`${photoDirectory}: no photo matches <speciesId>/*.jpg`);
  }
  const classifyFile = createFileClassifier();
  const scans: LabelledScan[] = [];
  for (const { expectedId, filePath } of photos) {
    const result = interpretPredictions(await classifyFile(filePath), allSpecies);
    if (result.verdict === 'unreadable') {
      console.warn(`${filePath}: unreadable image, counted as a miss`);
    }
    scans.push({ expectedId, result });
  }
  printScores(scans);
}

evaluateScanner(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parse, stringify } from 'yaml';

export function readDrawingData(speciesId) {
  return parse(readFileSync(`content/illustrations/${speciesId}.yaml`, 'utf8'));
}

export function createDirectories() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'illustrations-'));
  return {
    rootDirectory,
    contentDirectory: path.join(rootDirectory, 'content'),
    outputDirectory: path.join(rootDirectory, 'output'),
    cacheDirectory: path.join(rootDirectory, 'cache'),
  };
}

export function writeSpecies(contentDirectory, drawing, anchors) {
  const files = {
    illustrations: drawing,
    species: { features: anchors.map(anchor => ({ anchor })) },
  };
  for (const [directory, data] of Object.entries(files)) {
    mkdirSync(path.join(contentDirectory, directory), { recursive: true });
    writeFileSync(path.join(contentDirectory, directory, 'eel.yaml'), stringify(data));
  }
}

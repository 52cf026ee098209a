import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  DETAIL_LEVEL,
  MAJOR_TOWNS_FILE_NAME,
  MINOR_TOWN_ZOOM,
  MINOR_TOWNS_FILE_NAME,
  OVERVIEW_LEVEL,
  REGION_LEVEL,
  type TownRow,
} from '../../map/tileFormat';
import { DETAIL_BOUNDS, OVERVIEW_BOUNDS, REGION_BOUNDS } from './tiles/coverage';
import { cutTiles } from './tiles/cutTiles';
import { readLandFeatures } from './tiles/readLandFeatures';
import { readRegions } from './tiles/readRegions';
import { readTowns } from './tiles/readTowns';
import { readWaterFeatures } from './tiles/readWaterFeatures';

const TILES_DIRECTORY = 'assets/map/tiles';
const REGIONS_PATH = 'content/waters/regions.json';
const MAX_PACK_BYTES = 10_000_000;

function createTownScripts(towns: TownRow[]): [fileName: string, script: string][] {
  const formatScript = (rows: TownRow[]) => `registerTowns(${JSON.stringify(rows)});\n`;
  const isMinor = ([, , , minZoom]: TownRow) => minZoom >= MINOR_TOWN_ZOOM;
  return [
    [MAJOR_TOWNS_FILE_NAME, formatScript(towns.filter(town => !isMinor(town)))],
    [MINOR_TOWNS_FILE_NAME, formatScript(towns.filter(isMinor))],
  ];
}

/** Returns the pack's scripts by file name. Scripts load from `file:` URLs, where `fetch` fails. */
async function createScripts(inputDirectory: string): Promise<Map<string, string>> {
  const features = [
    ...(await readWaterFeatures(inputDirectory)),
    ...(await readLandFeatures(inputDirectory)),
  ];
  const tiles = [
    ...cutTiles(features, OVERVIEW_LEVEL, OVERVIEW_BOUNDS),
    ...cutTiles(features, REGION_LEVEL, REGION_BOUNDS),
    ...cutTiles(features, DETAIL_LEVEL, DETAIL_BOUNDS),
  ];
  const tileScripts = tiles.map(
    ([key, tile]) => [`${key}.js`, `registerTile("${key}",${JSON.stringify(tile)});\n`] as const,
  );
  return new Map([...tileScripts, ...createTownScripts(readTowns(inputDirectory))]);
}

async function buildTilePack(inputDirectory: string | undefined): Promise<void> {
  if (inputDirectory === undefined) {
    throw new Error('Usage: npm run build:tiles -- INPUT_DIRECTORY (see docs/map.md)');
  }
  const regions = await readRegions(inputDirectory);
  const scripts = await createScripts(inputDirectory);
  const byteCount = Buffer.byteLength([...scripts.values()].join(''));
  if (byteCount > MAX_PACK_BYTES) {
    throw new Error(`The tile pack has ${byteCount} bytes; the limit is ${MAX_PACK_BYTES}`);
  }

  await rm(TILES_DIRECTORY, { recursive: true, force: true });
  await mkdir(TILES_DIRECTORY, { recursive: true });
  for (const [fileName, script] of scripts) {
    await writeFile(path.join(TILES_DIRECTORY, fileName), script);
  }
  await writeFile(REGIONS_PATH, `${JSON.stringify(regions)}\n`);
  console.log(`Wrote ${scripts.size} files (${byteCount} bytes) to ${TILES_DIRECTORY}`);
}

void buildTilePack(process.argv[2]);

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { GeoJSON } from 'geojson';

/** Reads the GeoJSON file of the package `@geo-maps/<packageName>`. */
export async function readGeoMap(inputDirectory: string, packageName: string): Promise<GeoJSON> {
  const filePath = path.join(inputDirectory, 'node_modules/@geo-maps', packageName, 'map.geo.json');
  return JSON.parse(await readFile(filePath, 'utf8')) as GeoJSON;
}

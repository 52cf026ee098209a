import path from 'node:path';
import type { Geometry } from 'geojson';
import { read } from 'shapefile';

export interface ShapefileRecord {
  geometry: Geometry;
  getAttribute: (name: string) => string;
}

/** `name` is relative to the shapefiles directory of cartopy_offlinedata, without an extension. */
export async function readShapefile(
  inputDirectory: string,
  name: string,
): Promise<ShapefileRecord[]> {
  const filePath = path.join(inputDirectory, 'cartopy/share/cartopy/shapefiles', `${name}.shp`);
  const { features } = await read(filePath, undefined, { encoding: 'utf-8' });
  return features.map(({ geometry, properties }) => ({
    geometry,
    // Natural Earth pads strings with NUL characters.
    getAttribute: attributeName => String(properties?.[attributeName]).replaceAll('\0', ''),
  }));
}

import type { FeatureCollection } from 'geojson';
import simplify from 'simplify-js';
import { listPolygons, roundCoordinate, type Line, type Point, type Polygon } from './geometry';
import { readGeoMap } from './readGeoMap';
import { readShapefile } from './readShapefile';

type RingsByCode = Record<string, Line[]>;

/** About 30 m. The national border needs this accuracy, because it often follows a river. */
const BORDER_TOLERANCE_DEGREES = 0.0003;
const BORDER_DECIMAL_COUNT = 4;

/** Keys are ISO 3166-2 codes such as `DE-BY`. */
export async function readStateRings(inputDirectory: string): Promise<RingsByCode> {
  const records = await readShapefile(
    inputDirectory,
    'natural_earth/cultural/ne_10m_admin_1_states_provinces_lakes',
  );
  return Object.fromEntries(
    records.map(record => [
      record.getAttribute('iso_3166_2'),
      listPolygons(record.geometry).flat(),
    ]),
  );
}

/** Keys are ISO 3166-1 alpha-3 codes. The polygons include the territorial waters. */
export async function readCountryPolygons(
  inputDirectory: string,
): Promise<Record<string, Polygon[]>> {
  const collection = await readGeoMap(inputDirectory, 'countries-maritime-10m');
  return Object.fromEntries(
    (collection as FeatureCollection).features.map(({ geometry, properties }) => [
      String(properties?.A3),
      listPolygons(geometry),
    ]),
  );
}

function simplifyBorder(ring: Line): Line {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, BORDER_TOLERANCE_DEGREES, true).map(({ x, y }) => [
    roundCoordinate(x, BORDER_DECIMAL_COUNT),
    roundCoordinate(y, BORDER_DECIMAL_COUNT),
  ]);
}

/** Returns the outlines of Germany (`DE`) and of its states (`BY`). */
export async function readRegions(inputDirectory: string): Promise<RingsByCode> {
  const roundPoint = ([lon, lat]: Point): Point => [roundCoordinate(lon), roundCoordinate(lat)];
  const states = Object.entries(await readStateRings(inputDirectory))
    .filter(([code]) => code.startsWith('DE-'))
    .map(([code, rings]): [string, Line[]] => [
      code.replace('DE-', ''),
      rings.map(ring => ring.map(roundPoint)),
    ]);
  const { DEU: germany = [] } = await readCountryPolygons(inputDirectory);
  return { ...Object.fromEntries(states), DE: germany.flat().map(simplifyBorder) };
}

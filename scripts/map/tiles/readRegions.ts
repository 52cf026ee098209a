import { listPolygons, roundCoordinate, type Line, type Point } from './geometry';
import { readShapefile } from './readShapefile';

type RingsByCode = Record<string, Line[]>;

async function readRings(
  inputDirectory: string,
  shapefileName: string,
  codeAttribute: string,
): Promise<RingsByCode> {
  const records = await readShapefile(inputDirectory, `natural_earth/cultural/${shapefileName}`);
  return Object.fromEntries(
    records.map(record => [
      record.getAttribute(codeAttribute),
      listPolygons(record.geometry).flat(),
    ]),
  );
}

/** Keys are ISO 3166-2 codes such as `DE-BY`. */
export function readStateRings(inputDirectory: string): Promise<RingsByCode> {
  return readRings(inputDirectory, 'ne_10m_admin_1_states_provinces_lakes', 'iso_3166_2');
}

/** Returns the outlines of the German states (`BY`), Austria (`AT`) and Switzerland (`CH`). */
export async function readRegions(inputDirectory: string): Promise<RingsByCode> {
  const ringsByCode = {
    ...(await readStateRings(inputDirectory)),
    ...(await readRings(inputDirectory, 'ne_10m_admin_0_countries', 'ISO_A2')),
  };
  const roundPoint = ([lon, lat]: Point): Point => [roundCoordinate(lon), roundCoordinate(lat)];
  return Object.fromEntries(
    Object.entries(ringsByCode)
      .filter(([code]) => /^(DE-..|AT|CH)$/.test(code))
      .map(([code, rings]) => [code.replace('DE-', ''), rings.map(ring => ring.map(roundPoint))]),
  );
}

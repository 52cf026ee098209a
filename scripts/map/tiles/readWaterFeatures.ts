import Flatbush from 'flatbush';
import type { Geometry, GeometryCollection } from 'geojson';
import { DETAIL_LEVEL, OVERVIEW_LEVEL, REGION_LEVEL } from '../../../map/tileFormat';
import { REGION_BOUNDS, SOURCE_BOUNDS } from './coverage';
import {
  calculateAreaKm2,
  calculateCenter,
  clipPolygons,
  isInRing,
  KM_PER_DEGREE,
  listEdges,
  listPolygons,
  smoothLine,
  smoothPolygon,
  touchesBounds,
  type Line,
  type Polygon,
} from './geometry';
import { readGeoMap } from './readGeoMap';
import { readRivers, type River } from './readRivers';
import { readShapefile } from './readShapefile';
import { createLineFeature, createPolygonFeature, type TileFeature } from './tileFeature';

const MIN_AREA_KM2 = { overview: 25, largeLake: 10, region: 0.8, lake: 0.2 };
const LAKE_SMOOTHING_PASS_COUNT = 3;
const RIVER_FRAGMENT_DISTANCE_KM = 1.5;

/** Schematic lines across the gaps that the sources leave between a river and its estuary. */
// prettier-ignore
const ESTUARY_LINKS: River[] = [
  { level: 1, line: [[9.68, 53.564], [9.74, 53.558], [9.8, 53.55]] }, // Elbe at Wedel
  { level: 1, line: [[7.363, 53.2993], [7.352, 53.302], [7.32, 53.32], [7.27, 53.325], [7.22, 53.325]] }, // Ems
];

function indexLines(lines: Line[]): Flatbush {
  const index = new Flatbush(lines.length);
  for (const line of lines) {
    const lons = line.map(point => point[0]);
    const lats = line.map(point => point[1]);
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  return index;
}

async function readGshhgRings(inputDirectory: string, level: 'L2' | 'L3'): Promise<Line[]> {
  const records = await readShapefile(inputDirectory, `gshhs/f/GSHHS_f_${level}`);
  return records
    .filter(record => Number(record.getAttribute('area')) > 0) // Negative for wide rivers.
    .flatMap(record => listPolygons(record.geometry))
    .map(([outerRing]) => outerRing)
    .filter(ring => touchesBounds(ring, SOURCE_BOUNDS));
}

/** GSHHG has better shorelines than the simplified OpenStreetMap data, but only for large lakes. */
async function readLargeLakes(inputDirectory: string): Promise<Polygon[]> {
  const shorelines = await readGshhgRings(inputDirectory, 'L2');
  const islands = await readGshhgRings(inputDirectory, 'L3');
  const islandIndex = indexLines(islands);
  return shorelines
    .filter(shoreline => calculateAreaKm2(shoreline) >= MIN_AREA_KM2.largeLake)
    .map((shoreline): Polygon => {
      const { minX, minY, maxX, maxY } = indexLines([shoreline]);
      const holes = islandIndex
        .search(minX, minY, maxX, maxY)
        .map(index => islands[index] as Line)
        .filter(island => isInRing(calculateCenter(island), shoreline));
      return [shoreline, ...holes];
    });
}

function excludeCoveredLakes(lakes: Polygon[], largeLakes: Polygon[]): Polygon[] {
  const shorelines = largeLakes.map(([outerRing]) => outerRing);
  const shorelineIndex = indexLines(shorelines);
  return lakes.filter(([outerRing]) => {
    const center = calculateCenter(outerRing);
    return !shorelineIndex
      .search(...center, ...center)
      .some(index => isInRing(center, shorelines[index] as Line));
  });
}

/** A fragment next to a GSHHG line would draw the same river twice. */
function excludeDuplicateFragments(fragments: Polygon[], rivers: River[]): Polygon[] {
  const edgeIndex = indexLines(rivers.flatMap(river => listEdges(river.line)));
  const maxDistance = RIVER_FRAGMENT_DISTANCE_KM / KM_PER_DEGREE;
  return fragments.filter(([outerRing]) =>
    outerRing.every(point => edgeIndex.neighbors(...point, 1, maxDistance).length === 0),
  );
}

function createLakeFeature(lake: Polygon): TileFeature {
  const areaKm2 = calculateAreaKm2(lake[0]);
  const polygon = smoothPolygon(lake, LAKE_SMOOTHING_PASS_COUNT);
  if (areaKm2 >= MIN_AREA_KM2.overview)
    return createPolygonFeature('lake', OVERVIEW_LEVEL, polygon);
  if (areaKm2 >= MIN_AREA_KM2.region) return createPolygonFeature('lake', REGION_LEVEL, polygon);
  return createPolygonFeature(
    areaKm2 >= MIN_AREA_KM2.lake ? 'lake' : 'pond',
    DETAIL_LEVEL,
    polygon,
  );
}

function createRiverFeature({ level, line }: River): TileFeature {
  if (level <= 2) return createLineFeature('majorRiver', OVERVIEW_LEVEL, smoothLine(line));
  if (level === 3) return createLineFeature('mediumRiver', OVERVIEW_LEVEL, smoothLine(line));
  return createLineFeature('minorRiver', REGION_LEVEL, smoothLine(line));
}

export async function readWaterFeatures(inputDirectory: string): Promise<TileFeature[]> {
  const collection = await readGeoMap(inputDirectory, 'earth-waterbodies-10m');
  const [riverGeometry, lakeGeometry, seaGeometry] = (collection as GeometryCollection)
    .geometries as [Geometry, Geometry, Geometry];
  const listRegionPolygons = (geometry: Geometry) =>
    listPolygons(geometry).filter(([outerRing]) => touchesBounds(outerRing, REGION_BOUNDS));

  const rivers = await readRivers(inputDirectory);
  const largeLakes = await readLargeLakes(inputDirectory);
  const smallWaters = excludeCoveredLakes(
    [
      ...listRegionPolygons(lakeGeometry),
      ...excludeDuplicateFragments(listRegionPolygons(riverGeometry), rivers),
    ],
    largeLakes,
  );
  return [
    ...clipPolygons(listPolygons(seaGeometry), SOURCE_BOUNDS).map(sea =>
      createPolygonFeature('sea', OVERVIEW_LEVEL, smoothPolygon(sea)),
    ),
    ...[...largeLakes, ...smallWaters].map(createLakeFeature),
    ...[...rivers, ...ESTUARY_LINKS].map(createRiverFeature),
  ];
}

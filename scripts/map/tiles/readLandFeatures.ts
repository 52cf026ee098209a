import { OVERVIEW_LEVEL, REGION_LEVEL } from '../../../map/tileFormat';
import { extractAllBorders, extractSharedBorders } from './borders';
import { REGION_BOUNDS, SOURCE_BOUNDS } from './coverage';
import {
  clipPolygons,
  listLines,
  listPolygons,
  smoothLine,
  smoothPolygon,
  touchesBounds,
} from './geometry';
import { readCountryPolygons, readStateRings } from './readRegions';
import { readShapefile } from './readShapefile';
import { createLineFeature, createPolygonFeature, type TileFeature } from './tileFeature';

const HOME_COUNTRY_ALPHA3_CODES = ['DEU', 'AUT', 'CHE'];

async function readCountries(inputDirectory: string): Promise<TileFeature[]> {
  const polygonsByCode = await readCountryPolygons(inputDirectory);
  const countries = Object.entries(polygonsByCode).map(([code, polygons]) => ({
    isHome: HOME_COUNTRY_ALPHA3_CODES.includes(code),
    polygons: clipPolygons(polygons, SOURCE_BOUNDS),
  }));
  const homePolygons = countries.flatMap(({ isHome, polygons }) => (isHome ? polygons : []));
  const rings = countries.flatMap(({ polygons }) => polygons.flat());
  return [
    ...homePolygons.map(polygon => createPolygonFeature('homeLand', OVERVIEW_LEVEL, polygon)),
    ...extractAllBorders(rings).map(border =>
      createLineFeature('countryBorder', OVERVIEW_LEVEL, border),
    ),
  ];
}

/** Only the shared borders, because the outer ones would duplicate the country border. */
async function readStateBorders(inputDirectory: string): Promise<TileFeature[]> {
  const ringsByState = Object.entries(await readStateRings(inputDirectory));
  return ['DE-', 'AT-']
    .map(prefix => ringsByState.flatMap(([code, rings]) => (code.startsWith(prefix) ? rings : [])))
    .flatMap(extractSharedBorders)
    .map(border => createLineFeature('stateBorder', OVERVIEW_LEVEL, smoothLine(border)));
}

async function readMotorways(inputDirectory: string): Promise<TileFeature[]> {
  const roads = await readShapefile(inputDirectory, 'natural_earth/cultural/ne_10m_roads');
  return roads
    .filter(road => road.getAttribute('type') === 'Major Highway')
    .flatMap(road => listLines(road.geometry))
    .filter(line => touchesBounds(line, REGION_BOUNDS))
    .map(line => createLineFeature('motorway', REGION_LEVEL, smoothLine(line)));
}

async function readUrbanAreas(inputDirectory: string): Promise<TileFeature[]> {
  const areas = await readShapefile(inputDirectory, 'natural_earth/cultural/ne_10m_urban_areas');
  return areas
    .flatMap(area => listPolygons(area.geometry))
    .filter(([outerRing]) => touchesBounds(outerRing, REGION_BOUNDS))
    .map(polygon => createPolygonFeature('urbanArea', REGION_LEVEL, smoothPolygon(polygon)));
}

export async function readLandFeatures(inputDirectory: string): Promise<TileFeature[]> {
  return [
    ...(await readCountries(inputDirectory)),
    ...(await readStateBorders(inputDirectory)),
    ...(await readMotorways(inputDirectory)),
    ...(await readUrbanAreas(inputDirectory)),
  ];
}

import path from 'node:path';
import { SOURCE_BOUNDS } from './coverage';
import { touchesBounds, type Line, type Point } from './geometry';

export interface River {
  /** GSHHG level: 0 and 1 major rivers, 2 to 4 smaller ones, 5 to 7 intermittent, 8 to 10 canals. */
  level: number;
  line: Line;
}

const BINS_PER_ROW = 360;
const UNITS_PER_DEGREE = 65535;

/** Decodes GMT's binned format: one-degree bins, row by row from the north, starting at 0° E. */
export async function readRivers(inputDirectory: string): Promise<River[]> {
  const { Dataset, File, ready } = await import('h5wasm/node');
  await ready;
  const filePath = path.join(inputDirectory, 'gshhg/usr/share/gmt-gshhg/binned_river_f.nc');
  const file = new File(filePath, 'r');

  function readDataset(name: string): (index: number) => number {
    const dataset = file.get(name);
    if (!(dataset instanceof Dataset)) throw new Error(`${filePath} has no dataset ${name}`);
    const values = dataset.value as Int16Array | Int32Array;
    // The format stores unsigned 16-bit values as signed ones.
    const unsignedValues = values instanceof Int16Array ? Uint16Array.from(values) : values;
    return index => unsignedValues[index] as number;
  }

  const getFirstSegment = readDataset('Id_of_first_segment_in_a_bin');
  const getSegmentCount = readDataset('N_segments_in_a_bin');
  const getLevel = readDataset('Hierarchial_level_of_a_segment');
  const getFirstPoint = readDataset('Id_of_first_point_in_a_segment');
  const getPointCount = readDataset('N_points_for_a_segment');
  const getLonOffset = readDataset('Relative_longitude_from_SW_corner_of_bin');
  const getLatOffset = readDataset('Relative_latitude_from_SW_corner_of_bin');
  const binCount = readDataset('N_bins_in_file')(0);
  file.close();

  return listIndexes(0, binCount)
    .flatMap(bin => {
      const west = ((bin + 180) % BINS_PER_ROW) - 180;
      const south = 89 - Math.floor(bin / BINS_PER_ROW);
      return listIndexes(getFirstSegment(bin), getSegmentCount(bin)).map(segment => ({
        level: getLevel(segment),
        line: listIndexes(getFirstPoint(segment), getPointCount(segment)).map((index): Point => [
          west + getLonOffset(index) / UNITS_PER_DEGREE,
          south + getLatOffset(index) / UNITS_PER_DEGREE,
        ]),
      }));
    })
    .filter(({ line }) => touchesBounds(line, SOURCE_BOUNDS));
}

function listIndexes(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => start + offset);
}

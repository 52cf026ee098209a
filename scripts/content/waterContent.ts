import path from 'node:path';
import { z } from 'zod';
import { STATE_CODES, toStateCode } from '../../src/domain/region';
import { numberCellSchema, readCsvFile, readYamlFile, textSchema } from './contentFiles';
import type { ContentTable } from './contentTable';

const waterSchema = z
  .object({
    id: textSchema,
    name: textSchema,
    country: z.enum(['DE', 'AT', 'CH']),
    region: textSchema,
    type: z.enum(['river', 'lake', 'canal', 'pond']),
    lat: numberCellSchema.pipe(z.number().min(45).max(56)),
    lon: numberCellSchema.pipe(z.number().min(5).max(18)),
  })
  .refine(water => water.country !== 'DE' || toStateCode(water.region) !== null, {
    path: ['region'],
    message: 'must be a state code when country is DE',
  });

const OUTLINE_CODES = ['DE', ...STATE_CODES] as const;
const ringsSchema = z.array(z.array(z.tuple([z.number(), z.number()])).min(3)).min(1);

export function readWaterTables(contentDirectory: string): ContentTable[] {
  const resolvePath = (fileName: string) => path.join(contentDirectory, 'waters', fileName);
  const outlines = readYamlFile(
    resolvePath('regions.json'),
    z.record(z.enum(OUTLINE_CODES), ringsSchema),
  );
  return [
    {
      name: 'water',
      columnDefinitions: `id TEXT PRIMARY KEY, name TEXT, country TEXT, region TEXT, type TEXT,
        lat REAL, lon REAL`,
      rows: readCsvFile(resolvePath('waters.csv'), waterSchema),
    },
    {
      name: 'region',
      columnDefinitions: 'code TEXT PRIMARY KEY, rings TEXT',
      rows: OUTLINE_CODES.map(code => ({ code, rings: JSON.stringify(outlines[code]) })),
    },
  ];
}

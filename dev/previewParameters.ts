import { z } from 'zod';
import { LANGUAGES } from '../src/domain/language';
import { REGION_CODES } from '../src/domain/region';

const countSchema = z.coerce.number().int().min(0).max(100_000);

const coordinatesSchema = z
  .string()
  .regex(/^-?[\d.]+,-?[\d.]+$/, 'expected "denied", "timeout" or "lat,lon"')
  .transform(text => ({ lat: parseFloat(text), lon: Number(text.split(',')[1]) }));

/** docs/development.md explains each parameter. */
const parametersSchema = z
  .object({
    scenario: z.enum(['firstLaunch', 'empty', 'sample', 'large']),
    catchCount: countSchema,
    spotCount: countSchema,
    lang: z.enum(LANGUAGES),
    theme: z.enum(['dark', 'light']),
    fontScale: z.coerce.number().min(1).max(2),
    state: z.enum(REGION_CODES),
    currentTime: z.string().refine(text => !Number.isNaN(Date.parse(text)), 'expected an ISO time'),
    location: z.union([z.enum(['denied', 'timeout']), coordinatesSchema]),
    camera: z.enum(['denied', 'unavailable']),
    network: z.enum(['offline', 'unconfigured']),
    sharing: z.literal('failing'),
    database: z.enum(['corrupt', 'unknownSpecies']),
  })
  .partial();

export type PreviewParameters = z.output<typeof parametersSchema>;

export function parsePreviewParameters(query: string): PreviewParameters {
  const result = parametersSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) {
    throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

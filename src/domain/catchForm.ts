import { z } from 'zod';
import type { Language } from './language';
import { getCatchZonedTime, type Catch, type CatchHistoryEntry } from './catch';
import { HOUR_MS, toZonedTime, type ZonedTime } from './localTime';
import { parseLengthInput, parseWeightInput, type ParsedMeasurement } from './measurementInput';
import type { Jurisdiction } from './region';
import type { Spot } from './spot';

export const BAIT_MAX_LENGTH = 60;
const SAME_TRIP_MS = 6 * HOUR_MS;

/** Resized files in the cache directory that no catch owns yet. */
export interface PreparedPhoto {
  photoPath: string;
  thumbnailPath: string;
}

export type FormPhoto =
  { kind: 'stored'; fileName: string } | ({ kind: 'prepared' } & PreparedPhoto);

export type CatchLocation = Pick<
  Catch,
  'spotId' | 'spotName' | 'spotWaterId' | 'lat' | 'lon' | 'stateCode'
>;

function createMeasurementSchema(parseInput: (input: string) => ParsedMeasurement) {
  return z.string().transform((input, context) => {
    const { value, error } = parseInput(input);
    if (error) {
      context.addIssue(error);
    }
    return value;
  });
}

/** Each issue's message is a key of the `catches.errors` strings. */
export function createCatchFormSchema(getNow: () => Date) {
  return z.object({
    speciesId: z.string().min(1, 'speciesMissing'),
    photo: z.custom<FormPhoto>().nullable(),
    lengthCm: createMeasurementSchema(parseLengthInput),
    weightG: createMeasurementSchema(parseWeightInput),
    bait: z
      .string()
      .trim()
      .max(BAIT_MAX_LENGTH, 'baitTooLong')
      .transform(bait => bait || null),
    location: z.custom<CatchLocation>(),
    time: z
      .custom<ZonedTime>()
      .refine(time => Date.parse(time.instant) <= getNow().getTime(), 'timeInFuture'),
    isKept: z.boolean().nullable(),
    scannerConfidence: z.number().nullable(),
  });
}

type CatchFormSchema = ReturnType<typeof createCatchFormSchema>;
export type CatchFormInput = z.input<CatchFormSchema>;
export type CatchFormOutput = z.output<CatchFormSchema>;

export function createEmptyLocation(stateCode: Jurisdiction | null): CatchLocation {
  return { spotId: null, spotName: null, spotWaterId: null, lat: null, lon: null, stateCode };
}

export function createSpotLocation({
  id,
  name,
  waterId,
  lat,
  lon,
  stateCode,
}: Spot): CatchLocation {
  return { spotId: id, spotName: name, spotWaterId: waterId, lat, lon, stateCode };
}

/** The state of `latestCatch` if it belongs to the current trip, whose rules then still apply. */
export function findTripJurisdiction(
  latestCatch: CatchHistoryEntry | undefined,
  now: Date,
): Jurisdiction | null {
  return latestCatch && now.getTime() - Date.parse(latestCatch.caughtAt) < SAME_TRIP_MS
    ? latestCatch.stateCode
    : null;
}

export function createEmptyCatchForm(now: Date, stateCode: Jurisdiction | null): CatchFormInput {
  return {
    speciesId: '',
    photo: null,
    lengthCm: '',
    weightG: '',
    bait: '',
    location: createEmptyLocation(stateCode),
    time: toZonedTime(now),
    isKept: null,
    scannerConfidence: null,
  };
}

export function createFormFromCatch(record: Catch, language: Language): CatchFormInput {
  const { spotId, spotName, spotWaterId, lat, lon, stateCode, photoFileName } = record;
  return {
    speciesId: record.speciesId,
    photo: photoFileName === null ? null : { kind: 'stored', fileName: photoFileName },
    lengthCm: String(record.lengthCm ?? '').replace('.', language === 'de' ? ',' : '.'),
    weightG: String(record.weightG ?? ''),
    bait: record.bait ?? '',
    location: { spotId, spotName, spotWaterId, lat, lon, stateCode },
    time: getCatchZonedTime(record),
    isKept: record.isKept,
    scannerConfidence: record.scannerConfidence,
  };
}

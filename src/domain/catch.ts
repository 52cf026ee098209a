import {
  getYearRange,
  toLocalDateTime,
  type DateRange,
  type LocalDateTime,
  type ZonedTime,
} from './localTime';
import type { Jurisdiction } from './region';

export interface Catch {
  id: string;
  speciesId: string;
  /** A name, not a path: iOS moves the data directory on update. */
  photoFileName: string | null;
  weightG: number | null;
  lengthCm: number | null;
  bait: string | null;
  /** Can outlive its spot, so that restoring the spot links its catches again. */
  spotId: string | null;
  spotName: string | null;
  /** The water that the spot was linked to. It counts only once the spot is deleted. */
  spotWaterId: string | null;
  lat: number | null;
  lon: number | null;
  stateCode: Jurisdiction | null;
  isKept: boolean | null;
  caughtAt: string;
  utcOffsetMinutes: number;
  scannerConfidence: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface LoggedCatch extends Catch {
  isPersonalBest: boolean;
}

/** What the editor's suggestions need of an earlier catch. */
export type CatchHistoryEntry = Pick<
  Catch,
  'speciesId' | 'bait' | 'spotId' | 'stateCode' | 'caughtAt'
>;

export interface CatchFilter {
  speciesId?: string;
  spotId?: string;
  dateRange?: DateRange;
}

/** The filter chips of the log. */
export interface LogFilter extends Omit<CatchFilter, 'dateRange'> {
  year?: number | null;
}

export function toCatchFilter({ speciesId, spotId, year }: LogFilter): CatchFilter {
  return { speciesId, spotId, dateRange: year ? getYearRange(year) : undefined };
}

export interface CatchSummary {
  catchCount: number;
  speciesCount: number;
  maxLengthCm: number | null;
}

export function getCatchZonedTime({ caughtAt, utcOffsetMinutes }: Catch): ZonedTime {
  return { instant: caughtAt, utcOffsetMinutes };
}

/** The time on the angler's watch, whichever time zone the phone is in now. */
export function getCatchDateTime(record: Catch): LocalDateTime {
  return toLocalDateTime(getCatchZonedTime(record));
}

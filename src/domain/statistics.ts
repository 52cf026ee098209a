import type { LoggedCatch } from './catch';
import { sumBy } from './sumBy';

export interface SpeciesTotal {
  speciesId: string;
  catchCount: number;
  /** The catches that have a weight. */
  weighedCount: number;
  totalWeightG: number;
}

export interface BaitTotal {
  bait: string;
  catchCount: number;
}

export interface SpotTotal {
  spotId: string;
  spotName: string | null;
  catchCount: number;
}

export interface CatchTotals {
  catchCount: number;
  speciesCount: number;
  /** Null when no catch has a weight. */
  totalWeightG: number | null;
  meanWeightG: number | null;
}

/** What the statistics screen shows first. */
export interface CatchStatistics extends CatchTotals {
  dayCount: number;
  /** 12 counts, January first. */
  countsByMonth: number[];
  bestCatches: LoggedCatch[];
}

/** The lists of totals hold the most catches first. */
export interface CatchBreakdown {
  /** 24 counts, by the hour on the angler's watch. */
  countsByHour: number[];
  speciesTotals: SpeciesTotal[];
  baitTotals: BaitTotal[];
  spotTotals: SpotTotal[];
}

/** Catches without a weight count as catches, but not towards the mean weight. */
export function calculateCatchTotals(speciesTotals: SpeciesTotal[]): CatchTotals {
  const weighedCount = sumBy(speciesTotals, total => total.weighedCount);
  const totalWeightG = sumBy(speciesTotals, total => total.totalWeightG);
  return {
    catchCount: sumBy(speciesTotals, total => total.catchCount),
    speciesCount: speciesTotals.length,
    totalWeightG: weighedCount > 0 ? totalWeightG : null,
    meanWeightG: weighedCount > 0 ? totalWeightG / weighedCount : null,
  };
}

/**
 * Counts "Köder" and "KÖDER" as one bait, which SQLite cannot do beyond ASCII. `baitTotals` must
 * hold the most catches first, so that the most frequent spelling names the bait.
 */
export function mergeBaitSpellings(baitTotals: BaitTotal[]): BaitTotal[] {
  const totalsByKey = new Map<string, BaitTotal>();
  for (const { bait, catchCount } of baitTotals) {
    const key = bait.toLowerCase();
    const total = totalsByKey.get(key) ?? { bait, catchCount: 0 };
    total.catchCount += catchCount;
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()].sort((first, second) => second.catchCount - first.catchCount);
}

/** The smallest round number of at least `maxCount` whose half is a whole number too. */
export function calculateAxisMaximum(maxCount: number): number {
  const magnitude = 10 ** (String(Math.ceil(maxCount / 2)).length - 1);
  return 2 * magnitude * Math.max(1, Math.ceil(maxCount / 2 / magnitude));
}

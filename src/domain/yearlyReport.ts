import { getYear, type LocalDate } from './localTime';
import { sumBy } from './sumBy';

export interface OutcomeCounts {
  keptCount: number;
  /** The kept fish that have a weight. */
  weighedCount: number;
  keptWeightG: number;
  releasedCount: number;
  unmarkedCount: number;
}

/** The catches of one species on one day at one spot. */
export interface DailyCatchGroup extends OutcomeCounts {
  waterId: string | null;
  spotName: string | null;
  speciesId: string;
  date: LocalDate;
}

export interface SpeciesReport extends OutcomeCounts {
  speciesId: string;
}

export interface WaterReport {
  /** Null for the catches without a spot. */
  name: string | null;
  dayCount: number;
  species: SpeciesReport[];
}

export interface YearlyReport {
  year: number;
  waters: WaterReport[];
  totals: OutcomeCounts;
  dayCount: number;
}

function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}

function sumOutcomes(groups: DailyCatchGroup[]): OutcomeCounts {
  return {
    keptCount: sumBy(groups, group => group.keptCount),
    weighedCount: sumBy(groups, group => group.weighedCount),
    keptWeightG: sumBy(groups, group => group.keptWeightG),
    releasedCount: sumBy(groups, group => group.releasedCount),
    unmarkedCount: sumBy(groups, group => group.unmarkedCount),
  };
}

function countDays(groups: DailyCatchGroup[]): number {
  return new Set(groups.map(group => group.date)).size;
}

/** A catch belongs to its spot's linked water, else to a water with its spot's name. */
export function buildYearlyReport(
  year: number,
  groups: DailyCatchGroup[],
  waterNamesById: Map<string, string>,
): YearlyReport {
  const getWaterName = ({ waterId, spotName }: DailyCatchGroup) =>
    waterNamesById.get(waterId ?? '') ?? spotName;
  const waters = groupBy(groups, getWaterName).map(([name, waterGroups]) => ({
    name,
    dayCount: countDays(waterGroups),
    species: groupBy(waterGroups, group => group.speciesId).map(([speciesId, speciesGroups]) => ({
      speciesId,
      ...sumOutcomes(speciesGroups),
    })),
  }));
  return { year, waters, totals: sumOutcomes(groups), dayCount: countDays(groups) };
}

/** Clubs collect the past year's reports during the first quarter. */
export function getDefaultReportYear(today: LocalDate): number {
  const year = getYear(today);
  return today < `${year}-04-01` ? year - 1 : year;
}

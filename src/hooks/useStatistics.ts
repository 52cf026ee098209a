import { getCatchStatistics, listCatchYears } from '../db/statisticsRepository';
import { getYearRange } from '../domain/localTime';
import type { CatchStatistics } from '../domain/statistics';
import { useDataQuery } from './useData';

export interface PeriodStatistics extends CatchStatistics {
  /** Null for all time. Part of the data, which stays on screen while another year loads. */
  year: number | null;
}

export function useCatchYears() {
  return useDataQuery(['catches', 'years'], ({ userDatabase }) => listCatchYears(userDatabase));
}

export function useCatchStatistics(year: number | null) {
  return useDataQuery<PeriodStatistics>(
    ['catches', 'statistics', year],
    async ({ userDatabase }) => ({
      year,
      ...(await getCatchStatistics(userDatabase, year === null ? undefined : getYearRange(year))),
    }),
    { shouldKeepPrevious: true },
  );
}

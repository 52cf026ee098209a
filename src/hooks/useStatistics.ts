import { getCatchBreakdown, getCatchStatistics, listCatchYears } from '../db/statisticsRepository';
import type { SqlExecutor } from '../platform/database';
import { useDataQuery } from './useData';

export interface Period {
  /** Null for all time. Part of the data, which stays on screen while another year loads. */
  year: number | null;
}

function usePeriodQuery<Data>(
  name: string,
  year: number | null,
  load: (executor: SqlExecutor, year: number | null) => Promise<Data>,
) {
  return useDataQuery<Data & Period>(
    ['catches', name, year],
    async ({ userDatabase }) => ({ year, ...(await load(userDatabase, year)) }),
    { shouldKeepPrevious: true },
  );
}

export function useCatchYears() {
  return useDataQuery(['catches', 'years'], ({ userDatabase }) => listCatchYears(userDatabase));
}

export function useCatchStatistics(year: number | null) {
  return usePeriodQuery('statistics', year, getCatchStatistics);
}

export function useCatchBreakdown(year: number | null) {
  return usePeriodQuery('breakdown', year, getCatchBreakdown);
}

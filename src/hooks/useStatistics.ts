import { getCatchStatistics, listCatchYears } from '../db/statisticsRepository';
import { getYearRange } from '../domain/localTime';
import { useDataQuery } from './useData';

export function useCatchYears() {
  return useDataQuery(['catches', 'years'], ({ userDatabase }) => listCatchYears(userDatabase));
}

/** A null `year` covers all time. The data names its own year, as it stays while another loads. */
export function useCatchStatistics(year: number | null) {
  return useDataQuery(
    ['catches', 'statistics', year],
    async ({ userDatabase }) => ({
      year,
      ...(await getCatchStatistics(userDatabase, year === null ? undefined : getYearRange(year))),
    }),
    { shouldKeepPrevious: true },
  );
}

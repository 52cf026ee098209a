import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  findCatch,
  listCatches,
  listCatchHistory,
  listCaughtSpeciesIds,
  summarizeCatches,
} from '../db/catchRepository';
import type { Catch, CatchFilter } from '../domain/catch';
import { deleteCatch } from '../services/deleteCatch';
import { useDataAction, useDataQuery } from './useData';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 20;

export function useCatchPages(filter: CatchFilter) {
  const { userDatabase } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['catches', 'pages', filter],
    queryFn: ({ pageParam }) =>
      listCatches(userDatabase, filter, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
}

export function useLatestCatches(filter: CatchFilter, limit: number) {
  return useDataQuery(['catches', 'latest', filter, limit], ({ userDatabase }) =>
    listCatches(userDatabase, filter, { limit }),
  );
}

export function useCatchSummary(filter: CatchFilter) {
  return useDataQuery(
    ['catches', 'summary', filter],
    ({ userDatabase }) => summarizeCatches(userDatabase, filter),
    { shouldKeepPrevious: true },
  );
}

export function useCatch(catchId: string) {
  return useDataQuery(['catches', 'record', catchId], ({ userDatabase }) =>
    findCatch(userDatabase, catchId),
  );
}

export function useCaughtSpeciesIds({ isEnabled = true } = {}) {
  return useDataQuery(
    ['catches', 'speciesIds'],
    ({ userDatabase }) => listCaughtSpeciesIds(userDatabase),
    { isEnabled },
  );
}

/** The species, bait and spot of the latest catches, newest first. */
export function useCatchHistory() {
  return useDataQuery(['catches', 'history'], ({ userDatabase }) => listCatchHistory(userDatabase));
}

export function useDeleteCatch() {
  return useDataAction(['catches'], (runtime, record: Catch) => deleteCatch(runtime, record));
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  countCatchesBySpot,
  deleteSpot,
  findBestSpotCatch,
  findSpot,
  findSpotName,
  listSpots,
} from '../db/spotRepository';
import { useDataAction, useDataQuery } from './useData';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

function useSpotsQueryOptions() {
  const { userDatabase } = useRuntime();
  return queryOptions({ queryKey: ['spots', 'list'], queryFn: () => listSpots(userDatabase) });
}

/** In no particular order. */
export function useSpots() {
  return useQuery(useSpotsQueryOptions());
}

export function useSpotsByName() {
  const { language } = useLocale();
  return useQuery({
    ...useSpotsQueryOptions(),
    select(spots) {
      const collator = new Intl.Collator(language, { numeric: true });
      return [...spots].sort((first, second) => collator.compare(first.name, second.name));
    },
  });
}

/** The data is null when `spotId` is absent or its spot was deleted. */
export function useSpot(spotId: string | null | undefined) {
  return useDataQuery(['spots', 'record', spotId], async ({ userDatabase }) =>
    spotId ? findSpot(userDatabase, spotId) : null,
  );
}

export function useSpotName(spotId: string | undefined): string | null | undefined {
  return useDataQuery(
    ['spots', 'name', spotId],
    async ({ userDatabase }) => (spotId ? findSpotName(userDatabase, spotId) : null),
    { isEnabled: spotId !== undefined },
  ).data;
}

export function useBestSpotCatch(spotId: string) {
  return useDataQuery(['catches', 'bestAtSpot', spotId], ({ userDatabase }) =>
    findBestSpotCatch(userDatabase, spotId),
  );
}

export function useSpotCatchCounts() {
  return useDataQuery(['catches', 'countsBySpot'], ({ userDatabase }) =>
    countCatchesBySpot(userDatabase),
  );
}

export function useDeleteSpot() {
  return useDataAction(['spots', 'catches'], ({ userDatabase }, spotId: string) =>
    deleteSpot(userDatabase, spotId),
  );
}

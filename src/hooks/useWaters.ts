import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listWaters } from '../db/waterRepository';
import { calculateRegionView, type MapView } from '../domain/mapView';
import type { Water } from '../domain/water';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

function useWatersQueryOptions() {
  const { contentDatabase } = useRuntime();
  return queryOptions({
    queryKey: ['content', 'waters'],
    queryFn: () => listWaters(contentDatabase),
  });
}

export function useWaters() {
  return useQuery(useWatersQueryOptions());
}

/** Returns a function that reads the waters, unless an open screen already has them. */
export function useWatersLoader(): () => Promise<Water[]> {
  const queryClient = useQueryClient();
  const options = useWatersQueryOptions();
  return () => queryClient.ensureQueryData(options);
}

export function useHomeView(waters: Water[]): MapView {
  // The home state is null only during onboarding, which shows no map.
  const homeState = useSetting('homeState') ?? 'HE';
  return useMemo(() => calculateRegionView(waters, homeState), [waters, homeState]);
}

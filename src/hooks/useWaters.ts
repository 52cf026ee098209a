import { useMemo } from 'react';
import { listWaters } from '../db/waterRepository';
import { calculateRegionView, type MapView } from '../domain/mapView';
import type { Water } from '../domain/water';
import { useDataQuery } from './useData';
import { useSetting } from './useSettings';

export function useWaters() {
  return useDataQuery(['content', 'waters'], ({ contentDatabase }) => listWaters(contentDatabase));
}

export function useHomeView(waters: Water[]): MapView {
  // The home state is null only during onboarding, which shows no map.
  const homeState = useSetting('homeState') ?? 'HE';
  return useMemo(() => calculateRegionView(waters, homeState), [waters, homeState]);
}

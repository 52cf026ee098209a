import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { roundToGridCell } from '../domain/geography';
import { MINUTE_MS } from '../domain/localTime';
import { REGION_CAPITALS } from '../domain/region';
import type { WeatherLocation } from '../domain/weather';
import { refreshWeather } from '../services/refreshWeather';
import { reloadQueries, useDataQuery } from './useData';
import { usePermission } from './usePermission';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

export interface WeatherRefresh {
  /** The device's grid cell or, without one, the home state's capital. */
  location: WeatherLocation;
  isLocating: boolean;
  status: 'unconfigured' | 'pending' | 'success' | 'error';
  /** True while a refresh that the user asked for is running. */
  isRefreshing: boolean;
  refresh(): void;
}

/** Reads the position once per `refreshKey`, and only if the permission is already granted. */
function useLocation(refreshKey: number[]) {
  const homeState = useSetting('homeState') ?? 'BE';
  const { status } = usePermission('location');
  const isGranted = status === 'granted';
  const position = useDataQuery(
    ['device', 'gridCell', refreshKey],
    async runtime => roundToGridCell(await runtime.location.getCurrentPosition()),
    { isEnabled: isGranted, shouldKeepPrevious: true },
  );
  const location: WeatherLocation =
    isGranted && position.data
      ? { ...position.data, capitalOf: null }
      : { ...REGION_CAPITALS[homeState], capitalOf: homeState };
  return { location, isLocating: status === undefined || position.isFetching };
}

/** Keeps the location and the weather cache up to date. No screen waits for it. */
export function useWeatherRefresh(nowMs: number): WeatherRefresh {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const intervalIndex = Math.floor(nowMs / REFRESH_INTERVAL_MS);
  const [manualRefresh, setManualRefresh] = useState({ count: 0, intervalIndex: 0 });
  const refreshKey = [intervalIndex, manualRefresh.count];
  const { location, isLocating } = useLocation(refreshKey);
  const isConfigured = runtime.weatherSource !== null;

  const { status, refetch } = useQuery({
    queryKey: ['device', 'weatherRequest', refreshKey, location],
    async queryFn({ signal }) {
      await refreshWeather(runtime, location, signal);
      await reloadQueries(queryClient, ['conditions']);
      return null;
    },
    enabled: isConfigured && !isLocating,
  });

  useOnForeground(() => {
    if (status === 'error') {
      void refetch();
    }
  });

  return {
    location,
    isLocating,
    status: isConfigured ? status : 'unconfigured',
    isRefreshing: status === 'pending' && manualRefresh.intervalIndex === intervalIndex,
    refresh: () => setManualRefresh({ count: manualRefresh.count + 1, intervalIndex }),
  };
}

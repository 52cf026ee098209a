import { useMemo } from 'react';
import {
  deleteConditionsEntry,
  getStoredConditions,
  replaceConditionsEntry,
} from '../db/conditionsRepository';
import type { Conditions } from '../domain/conditions';
import type { LocalDate } from '../domain/localTime';
import type { StateCode } from '../domain/region';
import { createSeasonOutlook } from '../domain/seasonOutlook';
import { loadTips } from '../services/loadTips';
import { useDataAction, useDataQuery } from './useData';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

export function useStoredConditions() {
  return useDataQuery(['conditions', 'stored'], ({ userDatabase }) =>
    getStoredConditions(userDatabase),
  );
}

/** Stores the user's entry or, given null, removes it. */
export function useSetConditionsEntry() {
  return useDataAction(['conditions'], ({ userDatabase, clock }, conditions: Conditions | null) =>
    conditions
      ? replaceConditionsEntry(userDatabase, {
          ...conditions,
          enteredAt: clock.now().toISOString(),
        })
      : deleteConditionsEntry(userDatabase),
  );
}

export function useTips(today: LocalDate, isWeatherPending: boolean) {
  const homeState = useSetting('homeState');
  return useDataQuery(
    ['conditions', 'tips', today, homeState, isWeatherPending],
    runtime => loadTips(runtime, { isWeatherPending }),
    { shouldKeepPrevious: true },
  );
}

export function useSeasonOutlook(stateCode: StateCode, today: LocalDate) {
  const { catalog } = useRuntime();
  return useMemo(() => createSeasonOutlook(catalog, stateCode, today), [catalog, stateCode, today]);
}

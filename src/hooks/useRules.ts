import { listCitedSources } from '../db/ruleRepository';
import { findTripJurisdiction } from '../domain/catchForm';
import type { Jurisdiction, StateCode } from '../domain/region';
import { getRuleStatus, type RuleStatus, type SpeciesRule } from '../domain/speciesRule';
import { findJurisdiction } from '../services/findJurisdiction';
import { useCatchHistory } from './useCatches';
import { useCurrentMinuteMs, useToday } from './useClock';
import { useDataQuery } from './useData';
import { useRuntime } from './useRuntime';
import { useUserPosition } from './useUserPosition';

/** Returns a function that gives a species' status today, or null while no state is chosen. */
export function useRuleStatuses(
  stateCode: StateCode | null,
): (speciesId: string) => RuleStatus | null {
  const { catalog } = useRuntime();
  const today = useToday();
  return speciesId => stateCode && getRuleStatus(catalog.findRule(speciesId, stateCode), today);
}

/** The state of the latest catch, while its trip lasts. */
export function useTripJurisdiction(): Jurisdiction | null {
  const latestCatch = useCatchHistory().data?.[0];
  return findTripJurisdiction(latestCatch, new Date(useCurrentMinuteMs()));
}

/** Never prompts: null without the location permission, and until there is a current GPS fix. */
export function useCurrentJurisdiction(tripJurisdiction: Jurisdiction | null): Jurisdiction | null {
  const { position, isUpToDate } = useUserPosition();
  const query = useDataQuery(
    ['content', 'jurisdiction', position, tripJurisdiction],
    async runtime => position && findJurisdiction(runtime, position, tripJurisdiction),
    { isEnabled: isUpToDate, shouldKeepPrevious: true },
  );
  return query.data ?? null;
}

export function useRuleSources({ sourceIds }: SpeciesRule) {
  return useDataQuery(['content', 'ruleSources', sourceIds], ({ contentDatabase }) =>
    listCitedSources(contentDatabase, sourceIds),
  );
}

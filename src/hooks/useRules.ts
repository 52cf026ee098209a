import { listCitedSources } from '../db/ruleRepository';
import type { Jurisdiction, StateCode } from '../domain/region';
import { getRuleStatus, type RuleStatus, type SpeciesRule } from '../domain/speciesRule';
import { findJurisdiction } from '../services/findJurisdiction';
import { useToday } from './useClock';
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

/** Never prompts: null without the location permission or a GPS fix. */
export function useCurrentJurisdiction(): Jurisdiction | null {
  const { position } = useUserPosition();
  const query = useDataQuery(
    ['content', 'jurisdiction', position],
    async runtime => position && findJurisdiction(runtime, position),
    { shouldKeepPrevious: true },
  );
  return query.data ?? null;
}

export function useRuleSources({ sourceIds }: SpeciesRule) {
  return useDataQuery(['content', 'ruleSources', sourceIds], ({ contentDatabase }) =>
    listCitedSources(contentDatabase, sourceIds),
  );
}

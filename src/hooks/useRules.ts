import { listCitedSources } from '../db/ruleRepository';
import type { StateCode } from '../domain/region';
import { getRuleStatus, type RuleStatus, type SpeciesRule } from '../domain/speciesRule';
import { useToday } from './useClock';
import { useDataQuery } from './useData';
import { useRuntime } from './useRuntime';

/** Returns a function that gives a species' status today, or null while no state is chosen. */
export function useRuleStatuses(
  stateCode: StateCode | null,
): (speciesId: string) => RuleStatus | null {
  const { catalog } = useRuntime();
  const today = useToday();
  return speciesId => stateCode && getRuleStatus(catalog.findRule(speciesId, stateCode), today);
}

export function useRuleSources({ sourceIds }: SpeciesRule) {
  return useDataQuery(['content', 'ruleSources', sourceIds], ({ contentDatabase }) =>
    listCitedSources(contentDatabase, sourceIds),
  );
}

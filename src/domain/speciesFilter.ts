import type { Species } from './species';
import type { RuleStatus } from './speciesRule';

export interface SpeciesFilter {
  /** A species matches if it has any of them. An empty list matches every species. */
  statuses: RuleStatus[];
  familyId: string | null;
}

export const EMPTY_SPECIES_FILTER: SpeciesFilter = { statuses: [], familyId: null };

export function filterSpecies(
  allSpecies: Species[],
  { statuses, familyId }: SpeciesFilter,
  getStatus: (speciesId: string) => RuleStatus | null,
): Species[] {
  return allSpecies.filter(
    species =>
      (familyId === null || species.familyId === familyId) &&
      (statuses.length === 0 || statuses.some(status => status === getStatus(species.id))),
  );
}

/** The statuses whose species the filter omits although they can be closed today too. */
export function listOmittedStatuses({ statuses }: SpeciesFilter): ('protected' | 'unknown')[] {
  if (statuses.length === 0) {
    return [];
  }
  return statuses.includes('protected') ? ['unknown'] : ['protected', 'unknown'];
}

import type { StateCode } from './region';
import type { Species } from './species';
import type { SpeciesRule } from './speciesRule';

/** The bundled species and rules. They are small, so they stay in memory. */
export interface SpeciesCatalog {
  allSpecies: Species[];
  getSpecies(speciesId: string): Species;
  /** Null means that the rule is unknown, never that there is none. */
  findRule(speciesId: string, stateCode: StateCode): SpeciesRule | null;
}

export function createSpeciesCatalog(allSpecies: Species[], rules: SpeciesRule[]): SpeciesCatalog {
  const speciesById = new Map(allSpecies.map(species => [species.id, species]));
  const rulesByKey = new Map(rules.map(rule => [`${rule.stateCode}/${rule.speciesId}`, rule]));
  return {
    allSpecies,
    getSpecies(speciesId) {
      const species = speciesById.get(speciesId);
      if (!species) {
        throw new Error(`speciesId "${speciesId}" is not in the bundled content`);
      }
      return species;
    },
    findRule: (speciesId, stateCode) => rulesByKey.get(`${stateCode}/${speciesId}`) ?? null,
  };
}

import type { Localized } from '../language';
import type { Species, SpeciesProfile } from '../species';
import { shuffle, type RandomSource } from './random';

const ROUND_SIZE = 10;
const DISTRACTOR_COUNT = 3;
/** Forms of one species that differ in habitat, so a picture cannot separate them. */
const INDISTINGUISHABLE_IDS = ['sea-trout', 'lake-trout'];

export interface QuizQuestion {
  speciesId: string;
  optionIds: string[];
}

function areDistinguishable(firstId: string, secondId: string): boolean {
  return (
    firstId !== secondId && ![firstId, secondId].every(id => INDISTINGUISHABLE_IDS.includes(id))
  );
}

/** Look-alikes come first, then the same family; other species only fill what is left. */
function selectDistractorIds(species: Species, allSpecies: Species[], random: RandomSource) {
  function getRank(other: Species): number {
    if (species.lookalikeIds.includes(other.id)) {
      return 0;
    }
    return other.familyId === species.familyId ? 1 : 2;
  }

  return shuffle(allSpecies, random)
    .filter(other => areDistinguishable(species.id, other.id))
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, DISTRACTOR_COUNT)
    .map(other => other.id);
}

export function createQuizRound(allSpecies: Species[], random: RandomSource): QuizQuestion[] {
  return shuffle(allSpecies, random)
    .slice(0, ROUND_SIZE)
    .map(species => ({
      speciesId: species.id,
      optionIds: shuffle([species.id, ...selectDistractorIds(species, allSpecies, random)], random),
    }));
}

/**
 * The feature that separates the species from the chosen name or, failing that, from another
 * look-alike among the options. Without such a pair, the species' leading features decide.
 */
export function findDecidingFeatures(
  { differences, features }: SpeciesProfile,
  { optionIds }: QuizQuestion,
  chosenId: string,
): Localized[] {
  const [difference] = [chosenId, ...optionIds].flatMap(id => differences[id] ?? []);
  return difference ? [difference] : features.slice(0, 2);
}

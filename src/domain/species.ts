import type { Language, Localized } from './language';
import { normalizeSearchText } from './nameSearch';

export interface Species {
  id: string;
  name: Localized;
  latin: string;
  familyId: string;
  familyName: Localized;
  regionalNames: string[];
  isNative: boolean;
  /** False for species that only turn up as bycatch. */
  isAnglingTarget: boolean;
  lookalikeIds: string[];
  modelLabel: string;
}

/** The guide's long texts, which are read on demand. */
export interface SpeciesProfile {
  usualLengthCm: [number, number];
  maxLengthCm: number;
  maxWeightKg: number;
  description: Localized;
  /** In the order of the numbered markers on the `features` picture. */
  features: Localized[];
  habitat: Localized;
  spawning: Localized;
  diet: Localized;
  baits: Localized<string[]>;
  techniques: Localized<string[]>;
  /** By look-alike id: the feature by which this species differs from it. */
  differences: Record<string, Localized>;
}

export const SPECIES_PICTURE_VARIANTS = ['list', 'detail', 'features'] as const;
export type SpeciesPictureVariant = (typeof SPECIES_PICTURE_VARIANTS)[number];

export function getSpeciesPicturePath(speciesId: string, variant: SpeciesPictureVariant): string {
  return `species/${speciesId}-${variant}.webp`;
}

/** The species that most anglers meet, the most frequent first. */
// prettier-ignore
export const COMMON_SPECIES_IDS = [
  'pike', 'perch', 'brown-trout', 'zander', 'carp', 'roach', 'bream', 'eel', 'tench',
  'rainbow-trout', 'wels', 'chub', 'grayling', 'barbel', 'asp', 'burbot',
];

/** The German and regional names, without the one that `language` displays. */
export function listOtherNames({ name, regionalNames }: Species, language: Language): string[] {
  return [name.de, ...regionalNames].filter(otherName => otherName !== name[language]);
}

const PLURAL_SUFFIX = /(e[ns]?|[ns])$/;

interface SpeciesSearchEntry {
  species: Species;
  /** Normalised; the displayed name comes first. */
  names: string[];
}

/** Exact matches rank before prefixes, and those before matches inside a name. */
function getMatchRank({ names }: SpeciesSearchEntry, query: string): number {
  return [
    names[0] === query,
    names.includes(query),
    names[0]?.startsWith(query),
    names.some(name => name.includes(query)),
  ].indexOf(true);
}

/** Returns a search over all names. An empty query lists every species alphabetically. */
export function createSpeciesSearch(
  allSpecies: Species[],
  language: Language,
): (query: string) => Species[] {
  const collator = new Intl.Collator(language);
  const entries = [...allSpecies]
    .sort((first, second) => collator.compare(first.name[language], second.name[language]))
    .map(species => {
      const { name, latin, regionalNames } = species;
      const names = [name[language], name.de, name.en, latin, ...regionalNames];
      return { species, names: names.map(normalizeSearchText) };
    });

  function listMatches(normalizedQuery: string): Species[] {
    return entries
      .map(entry => ({ species: entry.species, rank: getMatchRank(entry, normalizedQuery) }))
      .filter(match => match.rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .map(match => match.species);
  }

  return query => {
    const normalizedQuery = normalizeSearchText(query);
    const matches = listMatches(normalizedQuery);
    return matches.length > 0 ? matches : listMatches(normalizedQuery.replace(PLURAL_SUFFIX, ''));
  };
}

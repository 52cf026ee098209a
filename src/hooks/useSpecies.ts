import { useMemo } from 'react';
import { getSpeciesProfile } from '../db/speciesRepository';
import { createSpeciesSearch, type Species } from '../domain/species';
import { useDataQuery } from './useData';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

/** Returns a function that gives a species' name in the user's language. */
export function useSpeciesNames(): (speciesId: string) => string {
  const { catalog } = useRuntime();
  const { language } = useLocale();
  return speciesId => catalog.getSpecies(speciesId).name[language];
}

/** Returns a function that gives the species matching a query, the best match first. */
export function useSpeciesSearch(): (query: string) => Species[] {
  const { catalog } = useRuntime();
  const { language } = useLocale();
  return useMemo(() => createSpeciesSearch(catalog.allSpecies, language), [catalog, language]);
}

export function useSpeciesProfile(speciesId: string) {
  return useDataQuery(
    ['content', 'profile', speciesId],
    ({ contentDatabase }) => getSpeciesProfile(contentDatabase, speciesId),
    { isEnabled: speciesId !== '' },
  );
}

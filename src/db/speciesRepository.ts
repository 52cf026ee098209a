import type { Species, SpeciesProfile } from '../domain/species';
import type { SqlExecutor } from '../platform/database';
import { queryRow, selectFields } from './rows';

interface SpeciesRow extends Pick<Species, 'id' | 'latin' | 'familyId' | 'modelLabel'> {
  nameDe: string;
  nameEn: string;
  familyDe: string;
  familyEn: string;
  regionalNames: string;
  lookalikeIds: string;
  isNative: number;
  isAnglingTarget: number;
}

// prettier-ignore
const SPECIES_FIELDS = selectFields('species', [
  'id', 'latin', 'familyId', 'modelLabel', 'nameDe', 'nameEn', 'familyDe', 'familyEn',
  'regionalNames', 'lookalikeIds', 'isNative', 'isAnglingTarget',
]);

export async function listSpecies(executor: SqlExecutor): Promise<Species[]> {
  const rows = await executor.execute<SpeciesRow>(`SELECT ${SPECIES_FIELDS} FROM species`);
  return rows.map(({ nameDe, nameEn, familyDe, familyEn, ...row }) => ({
    ...row,
    name: { de: nameDe, en: nameEn },
    familyName: { de: familyDe, en: familyEn },
    regionalNames: JSON.parse(row.regionalNames) as string[],
    lookalikeIds: JSON.parse(row.lookalikeIds) as string[],
    isNative: row.isNative === 1,
    isAnglingTarget: row.isAnglingTarget === 1,
  }));
}

export async function getSpeciesProfile(
  executor: SqlExecutor,
  id: string,
): Promise<SpeciesProfile> {
  const { profile } = await queryRow<{ profile: string }>(
    executor,
    'SELECT profile FROM species WHERE id = ?',
    [id],
  );
  return JSON.parse(profile) as SpeciesProfile;
}

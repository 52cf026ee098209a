import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Localized } from '../../src/domain/language';
import {
  getSpeciesPicturePath,
  SPECIES_PICTURE_VARIANTS,
  type Species,
  type SpeciesProfile,
} from '../../src/domain/species';
import {
  ContentError,
  localizedTextSchema,
  readCsvFile,
  readYamlFile,
  textSchema,
} from './contentFiles';
import type { ContentTable } from './contentTable';

export interface SpeciesContent extends Species {
  profile: SpeciesProfile;
}

const speciesRowSchema = z.object({
  id: z.string().regex(/^[a-z-]+$/),
  nameDe: textSchema,
  nameEn: textSchema,
  latin: textSchema,
  familyId: textSchema,
  isNative: z.stringbool(),
});

function createLocalizedListSchema(minLength: number) {
  const listSchema = z.array(textSchema).min(minLength);
  return z.object({ de: listSchema, en: listSchema });
}

const profileSchema = z.object({
  regionalNames: z.array(textSchema),
  isAnglingTarget: z.boolean(),
  usualLengthCm: z.tuple([z.number().positive(), z.number().positive()]),
  maxLengthCm: z.number().positive(),
  maxWeightKg: z.number().positive(),
  description: localizedTextSchema,
  features: z.array(z.object(localizedTextSchema.shape)).min(3).max(5),
  habitat: localizedTextSchema,
  spawning: localizedTextSchema,
  diet: localizedTextSchema,
  baits: createLocalizedListSchema(0),
  techniques: createLocalizedListSchema(1),
});

function readLookalikePairs(filePath: string, speciesIds: string[]) {
  const pairSchema = z
    .partialRecord(z.enum(speciesIds), localizedTextSchema)
    .refine(pair => Object.keys(pair).length === 2, 'expected exactly 2 species ids');
  return readYamlFile(filePath, z.array(pairSchema));
}

function collectDifferences(pairs: Partial<Record<string, Localized>>[], speciesId: string) {
  const differences: SpeciesProfile['differences'] = {};
  for (const { [speciesId]: difference, ...lookalike } of pairs) {
    const [lookalikeId] = Object.keys(lookalike);
    if (difference && lookalikeId) {
      differences[lookalikeId] = difference;
    }
  }
  return differences;
}

export function readSpeciesContent(contentDirectory: string): SpeciesContent[] {
  const resolvePath = (fileName: string) => path.join(contentDirectory, 'species', fileName);
  const tablePath = resolvePath('species.csv');
  const lookalikesPath = resolvePath('lookalikes.yaml');
  const rows = readCsvFile(tablePath, speciesRowSchema);
  const families = readYamlFile(
    resolvePath('families.yaml'),
    z.record(z.string(), localizedTextSchema),
  );
  const pairs = readLookalikePairs(
    lookalikesPath,
    rows.map(row => row.id),
  );

  return rows.map(({ id, nameDe, nameEn, ...row }) => {
    const familyName = families[row.familyId];
    if (!familyName) {
      throw new ContentError(tablePath, `familyId: "${row.familyId}" is not in families.yaml`);
    }
    const textPath = resolvePath(`${id}.yaml`);
    const picturePath = path.join(contentDirectory, 'illustrations', `${id}.yaml`);
    const missingPath = [textPath, picturePath].find(filePath => !existsSync(filePath));
    if (missingPath) {
      throw new ContentError(tablePath, `id: "${id}" has no file ${missingPath}`);
    }
    const differences = collectDifferences(pairs, id);
    const lookalikeIds = Object.keys(differences);
    if (lookalikeIds.length === 0) {
      throw new ContentError(lookalikesPath, `no pair contains "${id}"`);
    }
    const { regionalNames, isAnglingTarget, ...profile } = readYamlFile(textPath, profileSchema);
    return {
      ...row,
      id,
      name: { de: nameDe, en: nameEn },
      familyName,
      regionalNames,
      isAnglingTarget,
      lookalikeIds,
      modelLabel: id,
      profile: { ...profile, differences },
    };
  });
}

export function createSpeciesTable(allSpecies: SpeciesContent[]): ContentTable {
  return {
    name: 'species',
    columnDefinitions: `id TEXT PRIMARY KEY, name_de TEXT, name_en TEXT, latin TEXT, family_id TEXT,
      family_de TEXT, family_en TEXT, regional_names TEXT, is_native INTEGER,
      is_angling_target INTEGER, lookalike_ids TEXT, model_label TEXT, images TEXT, profile TEXT`,
    rows: allSpecies.map(({ name, familyName, ...species }) => ({
      ...species,
      nameDe: name.de,
      nameEn: name.en,
      familyDe: familyName.de,
      familyEn: familyName.en,
      regionalNames: JSON.stringify(species.regionalNames),
      isNative: Number(species.isNative),
      isAnglingTarget: Number(species.isAnglingTarget),
      lookalikeIds: JSON.stringify(species.lookalikeIds),
      images: JSON.stringify(
        SPECIES_PICTURE_VARIANTS.map(variant => getSpeciesPicturePath(species.id, variant)),
      ),
      profile: JSON.stringify(species.profile),
    })),
  };
}

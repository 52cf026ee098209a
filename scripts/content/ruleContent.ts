import { isMatch } from 'date-fns';
import path from 'node:path';
import { z } from 'zod';
import { STATE_CODES } from '../../src/domain/region';
import { CITED_SOURCE_KINDS, type SpeciesRule } from '../../src/domain/speciesRule';
import {
  allowEmptyCell,
  localizedTextSchema,
  numberCellSchema,
  readCsvFile,
  readYamlFile,
  textSchema,
} from './contentFiles';
import type { ContentTable } from './contentTable';

const sourceSchema = z.object({
  id: textSchema,
  title: textSchema,
  kind: z.enum([...CITED_SOURCE_KINDS, 'superseded-copy', 'rejected']),
  lawVersionDate: allowEmptyCell(z.iso.date()),
});

export interface RuleContent {
  rules: SpeciesRule[];
  sources: z.output<typeof sourceSchema>[];
}

const monthDaySchema = z
  .string()
  .refine(
    text => text.length === 5 && isMatch(`2001-${text}`, 'yyyy-MM-dd'),
    'expected MM-DD, with 02-28 for the end of February',
  );

function createRuleRowSchema(speciesIds: string[], sourceIds: string[], notes: string[]) {
  const sizeSchema = allowEmptyCell(numberCellSchema.pipe(z.number().positive()));
  return z
    .object({
      state: z.enum(STATE_CODES),
      speciesId: z.enum(speciesIds, 'is not in species.csv'),
      status: z.enum(['regulated', 'protected', 'unrestricted']),
      closedFrom: allowEmptyCell(monthDaySchema),
      closedTo: allowEmptyCell(monthDaySchema),
      minSizeCm: sizeSchema,
      maxSizeCm: sizeSchema,
      note: allowEmptyCell(z.enum(notes, 'has no translation in notes.yaml')),
      confidence: z.enum(['statute', 'corroborated', 'single', 'conflict']),
      sourceIds: textSchema
        .transform(cell => cell.split(';'))
        .pipe(z.array(z.enum(sourceIds, 'is not in sources.csv'))),
      regionalScope: allowEmptyCell(z.enum(['all', 'season'])),
    })
    .refine(row => (row.closedFrom === null) === (row.closedTo === null), {
      path: ['closedTo'],
      message: 'closedFrom and closedTo must both be set or both be empty',
    })
    .refine(row => (row.minSizeCm ?? 0) < (row.maxSizeCm ?? Infinity), {
      path: ['maxSizeCm'],
      message: 'must exceed minSizeCm',
    })
    .refine(
      row =>
        (row.status === 'regulated') === Boolean(row.closedFrom ?? row.minSizeCm ?? row.maxSizeCm),
      { path: ['status'], message: 'must be "regulated" exactly when a season or a size is set' },
    );
}

export function readRuleContent(contentDirectory: string, speciesIds: string[]): RuleContent {
  const resolvePath = (fileName: string) => path.join(contentDirectory, 'rules', fileName);
  const sources = readCsvFile(resolvePath('sources.csv'), sourceSchema);
  const notes = readYamlFile(resolvePath('notes.yaml'), z.array(localizedTextSchema));
  const rowSchema = createRuleRowSchema(
    speciesIds,
    sources.map(source => source.id),
    notes.map(note => note.de),
  );
  const rules = readCsvFile(resolvePath('rules.csv'), rowSchema).map(
    ({ state, closedFrom, closedTo, ...row }) => ({
      ...row,
      stateCode: state,
      closedSeason: closedFrom && closedTo ? { from: closedFrom, to: closedTo } : null,
      note: notes.find(note => note.de === row.note) ?? null,
    }),
  );
  return { rules, sources };
}

export function createRuleTables({ rules, sources }: RuleContent): ContentTable[] {
  return [
    {
      name: 'species_rule',
      columnDefinitions: `species_id TEXT, state TEXT, status TEXT, closed_from TEXT, closed_to TEXT,
        min_size_cm REAL, max_size_cm REAL, note_de TEXT, note_en TEXT, regional_scope TEXT,
        confidence TEXT, source_ids TEXT, PRIMARY KEY (species_id, state)`,
      rows: rules.map(({ stateCode, closedSeason, note, sourceIds, ...rule }) => ({
        ...rule,
        state: stateCode,
        closedFrom: closedSeason?.from ?? null,
        closedTo: closedSeason?.to ?? null,
        noteDe: note?.de ?? null,
        noteEn: note?.en ?? null,
        sourceIds: sourceIds.join(';'),
      })),
    },
    {
      name: 'rule_source',
      columnDefinitions: 'id TEXT PRIMARY KEY, title TEXT, kind TEXT, law_version_date TEXT',
      rows: sources,
    },
  ];
}

import { CITED_SOURCE_KINDS, type RuleSource, type SpeciesRule } from '../domain/speciesRule';
import type { SqlExecutor } from '../platform/database';
import { selectFields } from './rows';

interface RuleRow extends Omit<SpeciesRule, 'closedSeason' | 'note' | 'sourceIds'> {
  closedFrom: string | null;
  closedTo: string | null;
  noteDe: string | null;
  noteEn: string | null;
  sourceIds: string;
}

// prettier-ignore
const RULE_FIELDS = selectFields('species_rule', [
  'speciesId', 'status', 'closedFrom', 'closedTo', 'minSizeCm', 'maxSizeCm', 'noteDe', 'noteEn',
  'regionalScope', 'confidence', 'sourceIds',
]);

export async function listRules(executor: SqlExecutor): Promise<SpeciesRule[]> {
  const rows = await executor.execute<RuleRow>(
    `SELECT state AS stateCode, ${RULE_FIELDS} FROM species_rule`,
  );
  return rows.map(({ closedFrom, closedTo, noteDe, noteEn, sourceIds, ...row }) => ({
    ...row,
    closedSeason: closedFrom && closedTo ? { from: closedFrom, to: closedTo } : null,
    note: noteDe && noteEn ? { de: noteDe, en: noteEn } : null,
    sourceIds: sourceIds.split(';'),
  }));
}

/** In the order of `sourceIds`, without superseded and rejected sources. */
export async function listCitedSources(
  executor: SqlExecutor,
  sourceIds: string[],
): Promise<RuleSource[]> {
  const sources = await executor.execute<RuleSource>(
    `SELECT id, title, kind, law_version_date AS lawVersionDate FROM rule_source
     WHERE kind IN (${CITED_SOURCE_KINDS.map(() => '?').join(', ')})`,
    [...CITED_SOURCE_KINDS],
  );
  return sourceIds.flatMap(id => sources.filter(source => source.id === id));
}

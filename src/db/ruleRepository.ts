import type { SpeciesRule } from '../domain/speciesRule';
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

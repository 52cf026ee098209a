import { z } from 'zod';
import { BackupError } from './backupError';
import { parseJson } from './manifest';
import {
  cardProgressSchema,
  catchSchema,
  examAttemptSchema,
  importedCatalogSchema,
  spotSchema,
} from './recordSchemas';

/** A database row with camelCase keys. */
export type BackupRecord = Record<string, string | number | null>;

interface BackupTable {
  schema: z.ZodObject & z.ZodType<BackupRecord>;
  keyField: string;
  /** Decides which of two records with the same key is the newer one. */
  timeField: string;
}

export const BACKUP_TABLES = {
  catch: { schema: catchSchema, keyField: 'id', timeField: 'updatedAt' },
  spot: { schema: spotSchema, keyField: 'id', timeField: 'updatedAt' },
  card_progress: { schema: cardProgressSchema, keyField: 'questionId', timeField: 'lastSeen' },
  exam_attempt: { schema: examAttemptSchema, keyField: 'id', timeField: 'updatedAt' },
  imported_catalog: {
    schema: importedCatalogSchema,
    keyField: 'stateCode',
    timeField: 'importedAt',
  },
} satisfies Record<string, BackupTable>;

export type TableName = keyof typeof BACKUP_TABLES;
export const TABLE_NAMES = Object.keys(BACKUP_TABLES) as TableName[];

export type ByTable<Value> = Record<TableName, Value>;

/** Calls `load` for one table after the other. */
export async function collectByTable<Value>(
  load: (tableName: TableName) => Promise<Value>,
): Promise<ByTable<Value>> {
  const values: Partial<ByTable<Value>> = {};
  for (const tableName of TABLE_NAMES) {
    values[tableName] = await load(tableName);
  }
  return values as ByTable<Value>;
}

export function listValues(records: BackupRecord[], field: string): string[] {
  return records.map(record => record[field]).filter(value => typeof value === 'string');
}

export function checkUnique(values: string[], description: string): void {
  if (new Set(values).size < values.length) {
    throw new BackupError('damaged', `${description} is not unique`);
  }
}

export function parseRecords(tableName: TableName, text: string): BackupRecord[] {
  const { schema, keyField }: BackupTable = BACKUP_TABLES[tableName];
  const json = parseJson(text);
  if (!Array.isArray(json)) {
    throw new BackupError('damaged', `the records of ${tableName} are no JSON array`);
  }
  // Stops at the first invalid record, where `z.array` would collect the issues of all.
  const records = json.map((item, index) => {
    const { data, error } = schema.safeParse(item);
    if (error) {
      throw new BackupError('damaged', `${tableName}[${index}]: ${z.prettifyError(error)}`);
    }
    return data;
  });
  checkUnique(listValues(records, keyField), `${tableName}.${keyField}`);
  return records;
}

export interface TableMerge {
  added: BackupRecord[];
  updated: BackupRecord[];
}

/** A record replaces the stored one with its key only if it is newer. */
export function planTableMerge(
  tableName: TableName,
  records: BackupRecord[],
  storedTimesByKey: Map<string, string>,
): TableMerge {
  const { keyField, timeField } = BACKUP_TABLES[tableName];
  const merge: TableMerge = { added: [], updated: [] };
  for (const record of records) {
    const storedTime = storedTimesByKey.get(String(record[keyField]));
    if (storedTime === undefined) {
      merge.added.push(record);
    } else if (String(record[timeField]) > storedTime) {
      merge.updated.push(record);
    }
  }
  return merge;
}

import { BACKUP_TABLES, type BackupRecord, type TableName } from '../domain/backup/tables';
import type { SqlExecutor } from '../platform/database';
import { insertRows, queryRow, selectFields } from './rows';

export function listRecords(
  executor: SqlExecutor,
  tableName: TableName,
  fieldNames = Object.keys(BACKUP_TABLES[tableName].schema.shape),
): Promise<BackupRecord[]> {
  return executor.execute(
    `SELECT ${selectFields(tableName, fieldNames)} FROM ${tableName} ORDER BY rowid`,
  );
}

export async function getRecordTimesByKey(
  executor: SqlExecutor,
  tableName: TableName,
): Promise<Map<string, string>> {
  const { keyField, timeField } = BACKUP_TABLES[tableName];
  const records = await listRecords(executor, tableName, [keyField, timeField]);
  return new Map(records.map(record => [String(record[keyField]), String(record[timeField])]));
}

export async function getCatchIdsByPhoto(executor: SqlExecutor): Promise<Map<string, string>> {
  const rows = await executor.execute<{ fileName: string; id: string }>(
    'SELECT photo_file_name AS fileName, id FROM catch WHERE photo_file_name IS NOT NULL',
  );
  return new Map(rows.map(({ fileName, id }) => [fileName, id]));
}

/** `records` must have passed the table's schema, which removes unknown keys. */
export function replaceRecords(
  executor: SqlExecutor,
  tableName: TableName,
  records: BackupRecord[],
): Promise<void> {
  return insertRows(executor, tableName, records, 'REPLACE');
}

/** A null `instant` counts all catches. */
export async function countCatchesChangedAfter(
  executor: SqlExecutor,
  instant: string | null,
): Promise<number> {
  const { catchCount } = await queryRow<{ catchCount: number }>(
    executor,
    'SELECT count(*) AS catchCount FROM catch WHERE updated_at > ?',
    [instant ?? ''],
  );
  return catchCount;
}

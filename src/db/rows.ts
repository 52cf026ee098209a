import type { SqlExecutor, SqlValue } from '../platform/database';

export type SqlRow = Record<string, SqlValue>;

/** SQLite allows 32,766 parameters per statement. */
const MAX_PARAMETER_COUNT = 30_000;

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Builds `table.spot_id AS spotId, …` for a SELECT. */
export function selectFields(table: string, fieldNames: readonly string[]): string {
  return fieldNames.map(name => `${table}.${toColumnName(name)} AS ${name}`).join(', ');
}

/**
 * Inserts rows that share their keys; camelCase keys map to snake_case columns. `table` and the
 * keys become part of the SQL, so they must never come from input.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: SqlRow[],
  onConflict: 'ABORT' | 'REPLACE' = 'ABORT',
): Promise<void> {
  const fieldNames = Object.keys(rows[0] ?? {});
  const columns = fieldNames.map(toColumnName).join(', ');
  const placeholders = `(${fieldNames.map(() => '?').join(', ')})`;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / fieldNames.length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += chunkSize) {
    const chunk = rows.slice(startIndex, startIndex + chunkSize);
    await executor.execute(
      `INSERT OR ${onConflict} INTO ${table} (${columns})
       VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap(row => fieldNames.map(name => row[name] ?? null)),
    );
  }
}

/** For statements that always return one row, such as aggregates. */
export async function queryRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, got none: ${sql}`);
  }
  return row;
}

/**
 * Reads a whole table as one JSON value, which passes from SQLite to JavaScript faster than
 * hundreds of rows. A REAL may be rounded to 15 digits, so a backup must not use it.
 */
export async function queryTableAsJson<Row>(
  executor: SqlExecutor,
  table: string,
  fieldNames: readonly string[],
): Promise<Row[]> {
  const members = fieldNames.map(name => `'${name}', ${toColumnName(name)}`).join(', ');
  const { json } = await queryRow<{ json: string }>(
    executor,
    `SELECT json_group_array(json_object(${members})) AS json FROM ${table}`,
  );
  return JSON.parse(json) as Row[];
}

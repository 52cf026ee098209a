import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, SqlExecutor, SqlValue } from '../../src/platform/database';

/** What sql.js accepts but the phone's SQLite rejects or silently ignores. */
const UNSUPPORTED_SQL = [
  { pattern: /;\s*\S/, feature: 'more than one statement' },
  { pattern: /"/, feature: 'a double-quoted string' },
  { pattern: /\busing\s+(fts\d|rtree)\b/i, feature: 'a virtual table extension' },
  {
    pattern: /\b(a?cos|a?sin|a?tan2?|sqrt|pow|power|floor|ceil|ln|log|exp|pi)\s*\(/i,
    feature: 'a math function',
  },
];

function runStatement<Row>(
  connection: SqlJsDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  const unsupported = UNSUPPORTED_SQL.find(({ pattern }) => pattern.test(sql));
  if (unsupported) {
    throw new Error(`The phone's SQLite does not support ${unsupported.feature}: ${sql}`);
  }
  const statement = connection.prepare(sql);
  try {
    statement.bind(parameters);
    // `getAsObject` would decode the column names again for every row.
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const entries = statement.get().map((value, index) => [columnNames[index], value]);
      rows.push(Object.fromEntries(entries) as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Has one queue like the phone's database. `onCommit` runs after each write. */
export function createSqlJsDatabase(connection: SqlJsDatabase, onCommit?: () => void): Database {
  let queue: Promise<unknown> = Promise.resolve();
  const executor: SqlExecutor = {
    execute: async (sql, parameters) => runStatement(connection, sql, parameters),
  };

  function enqueue<Result>(operation: () => Promise<Result>, isWrite: boolean): Promise<Result> {
    const result = queue.then(async () => {
      const value = await operation();
      if (isWrite) {
        onCommit?.();
      }
      return value;
    });
    queue = Promise.allSettled([result]);
    return result;
  }

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueue(() => executor.execute<Row>(sql, parameters), !/^\s*(SELECT|WITH|PRAGMA)/.test(sql)),
    runTransaction: operation =>
      enqueue(async () => {
        connection.run('BEGIN');
        try {
          const result = await operation(executor);
          connection.run('COMMIT');
          return result;
        } catch (error) {
          connection.run('ROLLBACK');
          throw error;
        }
      }, true),
  };
}

import { open } from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../database';
import { createSerialQueue } from './serialQueue';

/**
 * `location` is relative to the document directory. The library's `transaction` is not used: it
 * commits on the JavaScript thread, stays open after a failed COMMIT and replaces the error's class.
 */
export function openSqliteDatabase(location: string, name: string): Database {
  const connection = open({ name, location });
  const enqueue = createSerialQueue();
  const executor: SqlExecutor = {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const result = await connection.executeAsync(sql, parameters);
      return result.rows._array as Row[];
    },
  };

  return {
    execute: (sql, parameters) => enqueue(() => executor.execute(sql, parameters)),
    runTransaction: operation =>
      enqueue(async () => {
        await executor.execute('BEGIN');
        try {
          const result = await operation(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or an I/O error, SQLite has already rolled back and ROLLBACK fails.
          await executor.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

import type { SqlJsStatic } from 'sql.js';
import type { DatabaseProvider } from '../../src/platform/database';
import type { MemoryFileStore } from './memoryFileStore';
import { createSqlJsDatabase } from './sqlJsDatabase';

/** Keeps the user database as a file in `files`, rewritten after each commit. */
export function createSqlJsDatabaseProvider(
  sqlJs: SqlJsStatic,
  files: MemoryFileStore,
  contentBytes: Uint8Array,
): DatabaseProvider {
  const userDatabasePath = `${files.dataDirectory}/user.db`;
  return {
    userDatabasePath,
    async openUserDatabase() {
      const hasFile = await files.exists(userDatabasePath);
      const connection = new sqlJs.Database(
        hasFile ? files.readBytes(userDatabasePath).slice() : undefined,
      );
      return createSqlJsDatabase(connection, () =>
        files.writeBytes(userDatabasePath, connection.export().slice()),
      );
    },
    async openContentDatabase() {
      const connection = new sqlJs.Database(contentBytes);
      connection.run('PRAGMA query_only = ON');
      return createSqlJsDatabase(connection);
    },
  };
}

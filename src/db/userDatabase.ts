import type { Database, DatabaseProvider } from '../platform/database';
import { migrateDatabase } from './migrateDatabase';

export async function openUserDatabase(provider: DatabaseProvider): Promise<Database> {
  const database = await provider.openUserDatabase();
  // Overwrites deleted rows, so that a deleted spot's position does not stay in the file.
  await database.execute('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
  return database;
}

export async function deleteAllRows(database: Database): Promise<void> {
  await database.runTransaction(async transaction => {
    const tables = await transaction.execute<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    for (const { name } of tables) {
      await transaction.execute(`DELETE FROM ${name}`);
    }
  });
}

/** Rewrites the file without its free pages, which needs free storage. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.execute('VACUUM');
}

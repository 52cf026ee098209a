import type { Database } from '../platform/database';
import { CREATE_CATCH_TABLES } from './migrations/001-catches';
import { CREATE_CONDITIONS_TABLES } from './migrations/002-conditions';
import { CREATE_SHOP_TABLES } from './migrations/003-shops';
import { CREATE_EXAM_TABLES } from './migrations/004-exam';
import { ADD_CATCH_WATER } from './migrations/005-catch-water';
import { queryRow } from './rows';

/** Append only: a database's `user_version` is the count of migrations that it has received. */
const MIGRATIONS = [
  CREATE_CATCH_TABLES,
  CREATE_CONDITIONS_TABLES,
  CREATE_SHOP_TABLES,
  CREATE_EXAM_TABLES,
  ADD_CATCH_WATER,
];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const { user_version: version } = await queryRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [offset, statements] of migrations.slice(version).entries()) {
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
}

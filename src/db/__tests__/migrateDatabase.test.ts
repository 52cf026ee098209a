import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../../dev/standIns/sqlJsDatabase';
import { migrateDatabase } from '../migrateDatabase';

const FIRST_MIGRATION = ['CREATE TABLE first (id TEXT)'];

async function createVersion1Database() {
  const database = createSqlJsDatabase(new (await initSqlJs()).Database());
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

test('only the missing migrations run', async () => {
  const database = await createVersion1Database();

  await migrateDatabase(database, [FIRST_MIGRATION, ['CREATE TABLE second (id TEXT)']]);

  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

test('a failing migration changes neither the tables nor the version', async () => {
  const database = await createVersion1Database();

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, ['CREATE TABLE second (id TEXT)', 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(await database.execute('SELECT name FROM sqlite_master')).toEqual([{ name: 'first' }]);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

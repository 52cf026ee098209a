import { open } from 'react-native-nitro-sqlite';
import initSqlJs from 'sql.js';
import { openSqliteDatabase } from '../sqliteDatabase';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

let database;

beforeEach(async () => {
  const sqlite = new (await initSqlJs()).Database();
  open.mockReturnValue({
    async executeAsync(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return { rows: { _array: rows } };
    },
  });
  database = openSqliteDatabase('data', 'user.db');
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute(
    'CREATE TABLE item (id INTEGER PRIMARY KEY, parent_id REFERENCES item DEFERRABLE INITIALLY DEFERRED)',
  );
});

const insertItem = executor => executor.execute('INSERT INTO item (id) VALUES (?)', [1]);
const listItems = () => database.execute('SELECT id FROM item');

it('commits a transaction and returns its result', async () => {
  const result = await database.runTransaction(async transaction => {
    await insertItem(transaction);
    return 'saved';
  });
  expect(result).toBe('saved');
  expect(await listItems()).toEqual([{ id: 1 }]);
});

it('rolls back and rethrows the same error object', async () => {
  const error = new RangeError('invalid length');
  const result = database.runTransaction(async transaction => {
    await insertItem(transaction);
    throw error;
  });
  await expect(result).rejects.toBe(error);
  expect(await listItems()).toEqual([]);
});

it('rolls back after a failed COMMIT', async () => {
  const result = database.runTransaction(transaction =>
    transaction.execute('INSERT INTO item VALUES (1, 99)'),
  );
  await expect(result).rejects.toThrow('FOREIGN KEY');
  expect(await listItems()).toEqual([]);
});

it('keeps the original error when SQLite has already rolled back', async () => {
  const result = database.runTransaction(async transaction => {
    await insertItem(transaction);
    await transaction.execute('INSERT OR ROLLBACK INTO item (id) VALUES (1)');
  });
  await expect(result).rejects.toThrow('UNIQUE');
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const result = database.runTransaction(async transaction => {
    await transaction.execute('SELECT 1');
    throw new Error('aborted');
  });
  await Promise.allSettled([result, insertItem(database)]);
  expect(await listItems()).toEqual([{ id: 1 }]);
});

import { createTestRuntime } from '../../../test/support/testRuntime';
import { BACKUP_TABLES, TABLE_NAMES } from '../../domain/backup/tables';

/** Caches and counters that a new phone builds again. */
const EXCLUDED_TABLES = [
  'conditions_entry',
  'daily_tip',
  'shop',
  'shop_refresh',
  'usage_counter',
  'weather_cache',
];

test('every user table is backed up or listed as excluded', async () => {
  const { userDatabase } = await createTestRuntime();

  const tables = await userDatabase.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );

  const backedUpNames = tables.map(row => row.name).filter(name => !EXCLUDED_TABLES.includes(name));
  expect(backedUpNames.sort()).toEqual([...TABLE_NAMES].sort());
});

test.each(TABLE_NAMES)('every stored column of %s is backed up', async tableName => {
  const { userDatabase } = await createTestRuntime();

  const columns = await userDatabase.execute(`PRAGMA table_info(${tableName})`);

  const fieldNames = columns.map(({ name }) =>
    name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
  );
  expect(Object.keys(BACKUP_TABLES[tableName].schema.shape).sort()).toEqual(fieldNames.sort());
});

import type { ConditionsEntry, StoredConditions } from '../domain/conditions';
import type { LocalDate } from '../domain/localTime';
import type { CachedWeather } from '../domain/weather';
import type { SqlExecutor } from '../platform/database';
import { insertRows, selectFields, type SqlRow } from './rows';

interface StoredTip {
  date: LocalDate;
  /** May name a tip that an update has removed. */
  tipId: string;
}

// prettier-ignore
const WEATHER_FIELDS = [
  'fetchedAt', 'lat', 'lon', 'capitalOf', 'tempC', 'pressureHpa', 'pressureTrend3h', 'windKmh',
  'windDir', 'cloudPct',
];
const ENTRY_FIELDS = ['enteredAt', 'pressure', 'wind', 'cloud'];

async function findSingleRow<Row>(executor: SqlExecutor, table: string, fieldNames: string[]) {
  const sql = `SELECT ${selectFields(table, fieldNames)} FROM ${table}`;
  const [row] = await executor.execute<Row>(sql);
  return row ?? null;
}

function replaceSingleRow(executor: SqlExecutor, table: string, row: SqlRow): Promise<void> {
  return insertRows(executor, table, [{ ...row, id: 1 }], 'REPLACE');
}

export async function getStoredConditions(executor: SqlExecutor): Promise<StoredConditions> {
  return {
    weather: await findSingleRow<CachedWeather>(executor, 'weather_cache', WEATHER_FIELDS),
    entry: await findSingleRow<ConditionsEntry>(executor, 'conditions_entry', ENTRY_FIELDS),
  };
}

export function replaceCachedWeather(executor: SqlExecutor, weather: CachedWeather): Promise<void> {
  return replaceSingleRow(executor, 'weather_cache', { ...weather });
}

export function replaceConditionsEntry(
  executor: SqlExecutor,
  entry: ConditionsEntry,
): Promise<void> {
  return replaceSingleRow(executor, 'conditions_entry', { ...entry });
}

export async function deleteConditionsEntry(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM conditions_entry');
}

export function findDailyTip(executor: SqlExecutor): Promise<StoredTip | null> {
  return findSingleRow(executor, 'daily_tip', ['date', 'tipId']);
}

export function replaceDailyTip(executor: SqlExecutor, tip: StoredTip): Promise<void> {
  return replaceSingleRow(executor, 'daily_tip', { ...tip });
}

import type {
  Catch,
  CatchFilter,
  CatchHistoryEntry,
  CatchSummary,
  LoggedCatch,
} from '../domain/catch';
import { addDays, type DateRange } from '../domain/localTime';
import type { SqlExecutor, SqlValue } from '../platform/database';
import { insertRows, queryRow, selectFields } from './rows';

// prettier-ignore
const STORED_FIELDS = selectFields('catch', [
  'id', 'speciesId', 'photoFileName', 'weightG', 'lengthCm', 'bait', 'spotId', 'spotWaterId',
  'lat', 'lon', 'stateCode', 'isKept', 'caughtAt', 'utcOffsetMinutes', 'scannerConfidence',
  'createdAt', 'updatedAt',
]);

/** A species' best catch is its longest, then its heaviest, then its earliest measured one. */
const BEST_FIRST = 'ORDER BY length_cm DESC, weight_g DESC, local_time';
const IS_MEASURED = 'coalesce(catch.length_cm, catch.weight_g) IS NOT NULL';

const IS_PERSONAL_BEST = `(
  ${IS_MEASURED} AND catch.rowid = (
    SELECT best.rowid FROM catch AS best WHERE best.species_id = catch.species_id
    ${BEST_FIRST} LIMIT 1
  )
)`;

const SELECT_CATCHES = `
  SELECT ${STORED_FIELDS}, coalesce(spot.name, catch.spot_name) AS spotName,
    ${IS_PERSONAL_BEST} AS isPersonalBest
  FROM catch LEFT JOIN spot ON spot.id = catch.spot_id`;

const NEWEST_FIRST = 'ORDER BY catch.local_time DESC, catch.rowid DESC';

const NO_LIMIT = -1;

/** Suggestions read only this many catches, so their cost does not grow with the log. */
const HISTORY_ROW_COUNT = 100;

type CatchRow = Omit<Catch, 'isKept'> & { isKept: number | null; isPersonalBest: number };

function toLoggedCatch(row: CatchRow): LoggedCatch {
  return {
    ...row,
    isKept: row.isKept === null ? null : row.isKept === 1,
    isPersonalBest: row.isPersonalBest === 1,
  };
}

export function buildWhereClause({ speciesId, spotId, dateRange }: CatchFilter) {
  const conditions = Object.entries({
    'catch.species_id = ?': speciesId,
    'catch.spot_id = ?': spotId,
    'catch.local_time >= ?': dateRange?.from,
    'catch.local_time < ?': dateRange && addDays(dateRange.to, 1),
  }).filter((condition): condition is [string, string] => condition[1] !== undefined);
  const parameters: SqlValue[] = conditions.map(([, value]) => value);
  const sql = conditions.map(([condition]) => condition).join(' AND ');
  return { whereClause: sql && `WHERE ${sql}`, parameters };
}

export async function listCatches(
  executor: SqlExecutor,
  filter: CatchFilter,
  { limit = NO_LIMIT, offset = 0 }: { limit?: number; offset?: number } = {},
): Promise<LoggedCatch[]> {
  const { whereClause, parameters } = buildWhereClause(filter);
  const rows = await executor.execute<CatchRow>(
    `${SELECT_CATCHES} ${whereClause} ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map(toLoggedCatch);
}

export async function findCatch(executor: SqlExecutor, id: string): Promise<LoggedCatch | null> {
  const [row] = await executor.execute<CatchRow>(`${SELECT_CATCHES} WHERE catch.id = ?`, [id]);
  return row ? toLoggedCatch(row) : null;
}

/** The best catch within `dateRange` of each species that has a measured one, the longest first. */
export async function listBestCatches(
  executor: SqlExecutor,
  speciesIds: string[],
  dateRange?: DateRange,
): Promise<LoggedCatch[]> {
  const { whereClause, parameters } = buildWhereClause({ dateRange });
  const rows = await executor.execute<CatchRow>(
    `${SELECT_CATCHES} WHERE ${IS_MEASURED} AND catch.rowid IN (
       SELECT (
         SELECT catch.rowid FROM catch ${whereClause || 'WHERE TRUE'} AND species_id = species.value
         ${BEST_FIRST} LIMIT 1
       ) FROM json_each(?) AS species
     ) ${BEST_FIRST}`,
    [...parameters, JSON.stringify(speciesIds)],
  );
  return rows.map(toLoggedCatch);
}

export function summarizeCatches(
  executor: SqlExecutor,
  filter: CatchFilter,
): Promise<CatchSummary> {
  const { whereClause, parameters } = buildWhereClause(filter);
  return queryRow(
    executor,
    `SELECT coalesce(sum(catchCount), 0) AS catchCount, count(*) AS speciesCount,
       max(maxLengthCm) AS maxLengthCm
     FROM (
       SELECT count(*) AS catchCount, max(length_cm) AS maxLengthCm
       FROM catch ${whereClause} GROUP BY species_id
     )`,
    parameters,
  );
}

export async function listCaughtSpeciesIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ speciesId: string }>(
    'SELECT DISTINCT species_id AS speciesId FROM catch',
  );
  return rows.map(row => row.speciesId);
}

export function listCatchHistory(executor: SqlExecutor): Promise<CatchHistoryEntry[]> {
  return executor.execute(
    `SELECT ${selectFields('catch', ['speciesId', 'bait', 'spotId', 'stateCode', 'caughtAt'])} FROM catch
     ${NEWEST_FIRST} LIMIT ${HISTORY_ROW_COUNT}`,
  );
}

export async function listPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ fileName: string }>(
    'SELECT photo_file_name AS fileName FROM catch WHERE photo_file_name IS NOT NULL',
  );
  return rows.map(row => row.fileName);
}

export function upsertCatches(executor: SqlExecutor, catches: Catch[]): Promise<void> {
  const rows = catches.map(record => ({
    ...record,
    isKept: record.isKept === null ? null : Number(record.isKept),
  }));
  return insertRows(executor, 'catch', rows, 'REPLACE');
}

export async function deleteCatchRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM catch WHERE id = ?', [id]);
}

import type { LoggedCatch } from '../domain/catch';
import type { Spot } from '../domain/spot';
import type { Database, SqlExecutor } from '../platform/database';
import { findCatch } from './catchRepository';
import { insertRows, queryRow, queryTableAsJson, selectFields } from './rows';

// prettier-ignore
const SPOT_FIELDS = [
  'id', 'name', 'lat', 'lon', 'rating', 'note', 'waterId', 'stateCode', 'createdAt', 'updatedAt',
];

export function listSpots(executor: SqlExecutor): Promise<Spot[]> {
  return queryTableAsJson(executor, 'spot', SPOT_FIELDS);
}

export async function findSpot(executor: SqlExecutor, id: string): Promise<Spot | null> {
  const [spot] = await executor.execute<Spot>(
    `SELECT ${selectFields('spot', SPOT_FIELDS)} FROM spot WHERE id = ?`,
    [id],
  );
  return spot ?? null;
}

/** SQL for a spot's name. A deleted spot keeps the name that its latest catch has stored. */
export function selectSpotName(spotIdExpression: string): string {
  return `coalesce(
    (SELECT name FROM spot WHERE id = ${spotIdExpression}),
    (SELECT spot_name FROM catch WHERE spot_id = ${spotIdExpression} ORDER BY local_time DESC LIMIT 1)
  )`;
}

export async function findSpotName(executor: SqlExecutor, id: string): Promise<string | null> {
  const sql = `SELECT ${selectSpotName('?')} AS name`;
  return (await queryRow<{ name: string | null }>(executor, sql, [id, id])).name;
}

export function upsertSpots(executor: SqlExecutor, spots: Spot[]): Promise<void> {
  const rows = spots.map(spot => ({ ...spot }));
  return insertRows(executor, 'spot', rows, 'REPLACE');
}

/** The catches copy the spot's name and water, and keep `spot_id` so that a restore links them again. */
export function deleteSpot(database: Database, id: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute(
      `UPDATE catch SET spot_name = spot.name, spot_water_id = spot.water_id
       FROM spot WHERE spot.id = ? AND catch.spot_id = spot.id`,
      [id],
    );
    await transaction.execute('DELETE FROM spot WHERE id = ?', [id]);
  });
}

/** The longest, then the heaviest, then the latest catch; null if the spot has none. */
export async function findBestSpotCatch(
  executor: SqlExecutor,
  spotId: string,
): Promise<LoggedCatch | null> {
  const [row] = await executor.execute<{ id: string }>(
    `SELECT id FROM catch WHERE spot_id = ?
     ORDER BY length_cm DESC, weight_g DESC, local_time DESC LIMIT 1`,
    [spotId],
  );
  return row ? findCatch(executor, row.id) : null;
}

export async function countCatchesBySpot(executor: SqlExecutor): Promise<Map<string, number>> {
  const rows = await executor.execute<{ spotId: string; catchCount: number }>(
    `SELECT spot_id AS spotId, count(*) AS catchCount FROM catch
     WHERE spot_id IS NOT NULL GROUP BY spot_id`,
  );
  return new Map(rows.map(row => [row.spotId, row.catchCount]));
}

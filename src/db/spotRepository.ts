import type { Spot } from '../domain/spot';
import type { SqlExecutor } from '../platform/database';
import { insertRows, selectFields } from './rows';

// prettier-ignore
const SELECT_SPOTS = `SELECT ${selectFields('spot', [
  'id', 'name', 'lat', 'lon', 'rating', 'note', 'waterId', 'stateCode', 'createdAt', 'updatedAt',
])} FROM spot`;

export function listSpots(executor: SqlExecutor): Promise<Spot[]> {
  return executor.execute(SELECT_SPOTS);
}

export async function findSpot(executor: SqlExecutor, id: string): Promise<Spot | null> {
  const [spot] = await executor.execute<Spot>(`${SELECT_SPOTS} WHERE id = ?`, [id]);
  return spot ?? null;
}

export function upsertSpots(executor: SqlExecutor, spots: Spot[]): Promise<void> {
  const rows = spots.map(spot => ({ ...spot }));
  return insertRows(executor, 'spot', rows, 'REPLACE');
}

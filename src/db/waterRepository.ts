import type { Water } from '../domain/water';
import type { SqlExecutor } from '../platform/database';
import { queryRow } from './rows';

export async function listWaters(executor: SqlExecutor): Promise<Water[]> {
  // One JSON value is faster to pass from SQLite to JavaScript than hundreds of rows.
  const { waters } = await queryRow<{ waters: string }>(
    executor,
    `SELECT json_group_array(json_object(
       'id', id, 'name', name, 'country', country, 'region', region, 'type', type,
       'lat', lat, 'lon', lon
     )) AS waters FROM water`,
  );
  return JSON.parse(waters) as Water[];
}

import type { Water } from '../domain/water';
import type { SqlExecutor } from '../platform/database';
import { queryTableAsJson } from './rows';

const WATER_FIELDS = ['id', 'name', 'country', 'region', 'type', 'lat', 'lon'];

export function listWaters(executor: SqlExecutor): Promise<Water[]> {
  return queryTableAsJson(executor, 'water', WATER_FIELDS);
}

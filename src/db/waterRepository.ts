import type { Water } from '../domain/water';
import type { SqlExecutor } from '../platform/database';

export function listWaters(executor: SqlExecutor): Promise<Water[]> {
  return executor.execute('SELECT id, name, country, region, type, lat, lon FROM water');
}

import type { RegionCode } from '../domain/region';
import type { RegionOutline } from '../domain/regionOutline';
import type { SqlExecutor } from '../platform/database';

export async function listRegionOutlines(executor: SqlExecutor): Promise<RegionOutline[]> {
  const rows = await executor.execute<{ code: RegionCode; rings: string }>(
    'SELECT code, rings FROM region',
  );
  return rows.map(({ code, rings }) => ({
    code,
    rings: JSON.parse(rings) as RegionOutline['rings'],
  }));
}

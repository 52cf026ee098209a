import { toStateCode } from '../domain/region';
import type { Outlines, Rings } from '../domain/regionOutline';
import type { SqlExecutor } from '../platform/database';

export async function getOutlines(executor: SqlExecutor): Promise<Outlines> {
  const rows = await executor.execute<{ code: string; rings: string }>(
    'SELECT code, rings FROM region',
  );
  const outlines: Outlines = { germany: [], states: [] };
  for (const row of rows) {
    const rings = JSON.parse(row.rings) as Rings;
    const code = toStateCode(row.code);
    if (code) {
      outlines.states.push({ code, rings });
    } else {
      outlines.germany = rings;
    }
  }
  return outlines;
}

import type { UsageEvent } from '../domain/usage';
import type { SqlExecutor } from '../platform/database';

export async function incrementUsageCounter(
  executor: SqlExecutor,
  event: UsageEvent,
): Promise<void> {
  await executor.execute(
    'INSERT INTO usage_counter VALUES (?, 1) ON CONFLICT (event) DO UPDATE SET count = count + 1',
    [event],
  );
}

export function listUsageCounters(
  executor: SqlExecutor,
): Promise<{ event: UsageEvent; count: number }[]> {
  return executor.execute('SELECT event, count FROM usage_counter ORDER BY count DESC');
}

import { incrementUsageCounter } from '../db/usageRepository';
import type { UsageEvent } from '../domain/usage';
import type { AppRuntime } from './appRuntime';

/** Counts locally. Never rejects: a counter must not fail the action that it counts. */
export async function recordUsage(
  { settings, userDatabase }: AppRuntime,
  event: UsageEvent,
): Promise<void> {
  if (settings.getState().values.usageStatsOn) {
    await incrementUsageCounter(userDatabase, event).catch(console.warn);
  }
}

import { upsertSpots } from '../db/spotRepository';
import type { Spot } from '../domain/spot';
import type { SpotFormOutput } from '../domain/spotForm';
import type { AppRuntime } from './appRuntime';
import { createId } from './createId';
import { recordUsage } from './recordUsage';

export async function saveSpot(
  runtime: AppRuntime,
  { location, ...values }: SpotFormOutput,
  original: Spot | null,
): Promise<Spot> {
  const now = runtime.clock.now().toISOString();
  const spot: Spot = {
    ...values,
    ...location,
    id: original?.id ?? createId(),
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
  await upsertSpots(runtime.userDatabase, [spot]);
  await recordUsage(runtime, 'spotSaved');
  return spot;
}

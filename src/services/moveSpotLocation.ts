import type { Coordinates } from '../domain/geography';
import type { SpotLocation } from '../domain/spotForm';
import type { AppRuntime } from './appRuntime';
import { findJurisdiction } from './findJurisdiction';

/** Keeps a corrected `stateCode` unless the move crosses a border. */
export async function moveSpotLocation(
  runtime: AppRuntime,
  previous: SpotLocation | null,
  { lat, lon }: Coordinates,
): Promise<SpotLocation> {
  const suggestion = await findJurisdiction(runtime, { lat, lon });
  const isSameArea = previous && (await findJurisdiction(runtime, previous)) === suggestion;
  return { lat, lon, stateCode: isSameArea ? previous.stateCode : suggestion };
}

import { getOutlines } from '../db/regionRepository';
import type { Coordinates } from '../domain/geography';
import type { Jurisdiction } from '../domain/region';
import { isJurisdictionNearby, suggestJurisdiction } from '../domain/regionOutline';
import type { AppRuntime } from './appRuntime';

/** Near a border, `tripJurisdiction` takes precedence, because the user may have corrected it. */
export async function findJurisdiction(
  { contentDatabase }: AppRuntime,
  position: Coordinates,
  tripJurisdiction: Jurisdiction | null = null,
): Promise<Jurisdiction> {
  const outlines = await getOutlines(contentDatabase);
  return tripJurisdiction && isJurisdictionNearby(outlines, position, tripJurisdiction)
    ? tripJurisdiction
    : suggestJurisdiction(outlines, position);
}

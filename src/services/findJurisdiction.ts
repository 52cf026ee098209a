import { listRegionOutlines } from '../db/regionRepository';
import type { Coordinates } from '../domain/geography';
import type { Jurisdiction } from '../domain/region';
import { suggestJurisdiction } from '../domain/regionOutline';
import type { AppRuntime } from './appRuntime';

export async function findJurisdiction(
  { contentDatabase }: AppRuntime,
  position: Coordinates,
): Promise<Jurisdiction> {
  return suggestJurisdiction(await listRegionOutlines(contentDatabase), position);
}

import { replaceCachedWeather } from '../db/conditionsRepository';
import { roundToGridCell } from '../domain/geography';
import type { WeatherLocation } from '../domain/weather';
import type { AppRuntime } from './appRuntime';

/**
 * Rejects and keeps the cache if the request fails. A reply that arrives after `signal` has
 * aborted is dropped, so that it cannot replace the weather of a newer location.
 */
export async function refreshWeather(
  { weatherSource, userDatabase, clock }: AppRuntime,
  location: WeatherLocation,
  signal?: AbortSignal,
): Promise<void> {
  const cell = roundToGridCell(location);
  const reading = await weatherSource?.fetchCurrent(cell.lat, cell.lon);
  if (reading && !signal?.aborted) {
    await replaceCachedWeather(userDatabase, {
      ...reading,
      ...cell,
      capitalOf: location.capitalOf,
      fetchedAt: clock.now().toISOString(),
    });
  }
}

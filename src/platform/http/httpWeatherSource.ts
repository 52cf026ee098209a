import { roundToGridCell } from '../../domain/geography';
import { weatherReadingSchema } from '../../domain/weather';
import type { WeatherSource } from '../network';
import { requestJson } from './requestJson';

/** docs/home.md describes the endpoint. */
export function createHttpWeatherSource(url: string, timeoutMs?: number): WeatherSource {
  return {
    fetchCurrent: (lat, lon) =>
      requestJson(url, { ...roundToGridCell({ lat, lon }) }, weatherReadingSchema, timeoutMs),
  };
}

import type { WeatherSource } from '../network';

export function createHttpWeatherSource(url: string): WeatherSource {
  return { fetchCurrent: () => Promise.reject(new Error(`Not implemented: ${url}`)) };
}

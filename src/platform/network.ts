import type { Shop } from '../domain/shop';
import type { WeatherReading } from '../domain/weather';

export interface WeatherSource {
  /** Rejects on a timeout, a refusal or an invalid reply. */
  fetchCurrent(lat: number, lon: number): Promise<WeatherReading>;
}

export interface ShopSource {
  /** Rejects on a timeout, a refusal or an invalid reply. */
  nearby(lat: number, lon: number, radiusKm: number): Promise<Shop[]>;
}

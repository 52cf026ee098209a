import { z } from 'zod';
import type { Coordinates } from './geography';
import type { RegionCode } from './region';

export const weatherReadingSchema = z.object({
  tempC: z.number().min(-60).max(60),
  pressureHpa: z.number().min(850).max(1100),
  pressureTrend3h: z.number().min(-30).max(30),
  windKmh: z.number().min(0).max(300),
  windDir: z.int().min(0).max(360),
  cloudPct: z.int().min(0).max(100),
});
export type WeatherReading = z.output<typeof weatherReadingSchema>;

export interface WeatherLocation extends Coordinates {
  /** The region whose capital this is, or null for the device's position. */
  capitalOf: RegionCode | null;
}

export interface CachedWeather extends WeatherReading, WeatherLocation {
  fetchedAt: string;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function getCompassPoint(degrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'N';
}

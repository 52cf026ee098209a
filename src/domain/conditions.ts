import { z } from 'zod';
import { HOUR_MS } from './localTime';
import type { CachedWeather, WeatherReading } from './weather';

export const CONDITIONS_MAX_AGE_MS = 6 * HOUR_MS;

/** The classes that the bite score distinguishes, so that an entry needs no invented numbers. */
export const conditionsSchema = z.object({
  pressure: z.enum(['rising', 'stable', 'falling', 'fallingFast']),
  wind: z.enum(['calm', 'light', 'strong', 'storm']),
  cloud: z.enum(['clear', 'cloudy', 'overcast']),
});
export type Conditions = z.output<typeof conditionsSchema>;

export interface ConditionsEntry extends Conditions {
  enteredAt: string;
}

export interface StoredConditions {
  weather: CachedWeather | null;
  entry: ConditionsEntry | null;
}

export type CurrentConditions =
  | { source: 'entry'; conditions: ConditionsEntry }
  | { source: 'weather'; conditions: Conditions; weather: CachedWeather; isStale: boolean };

function classifyPressure(trendHpa: number): Conditions['pressure'] {
  if (Math.abs(trendHpa) < 1) {
    return 'stable';
  }
  if (trendHpa < -3) {
    return 'fallingFast';
  }
  return trendHpa < 0 ? 'falling' : 'rising';
}

function classifyWind(windKmh: number): Conditions['wind'] {
  if (windKmh < 5) {
    return 'calm';
  }
  if (windKmh <= 20) {
    return 'light';
  }
  return windKmh <= 35 ? 'strong' : 'storm';
}

function classifyCloud(cloudPct: number): Conditions['cloud'] {
  if (cloudPct < 40) {
    return 'clear';
  }
  return cloudPct <= 90 ? 'cloudy' : 'overcast';
}

export function classifyWeather(reading: WeatherReading): Conditions {
  return {
    pressure: classifyPressure(reading.pressureTrend3h),
    wind: classifyWind(reading.windKmh),
    cloud: classifyCloud(reading.cloudPct),
  };
}

/** A timestamp far in the future, left by a wrong device clock, counts as expired too. */
function isExpired(timestamp: string, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(timestamp)) > CONDITIONS_MAX_AGE_MS;
}

/** The user's entry applies until it expires or newer weather arrives. */
export function selectCurrentConditions(
  { weather, entry }: StoredConditions,
  nowMs: number,
): CurrentConditions | null {
  const isStale = !weather || isExpired(weather.fetchedAt, nowMs);
  if (entry && !isExpired(entry.enteredAt, nowMs)) {
    if (isStale || entry.enteredAt >= weather.fetchedAt) {
      return { source: 'entry', conditions: entry };
    }
  }
  return weather && { source: 'weather', conditions: classifyWeather(weather), weather, isStale };
}

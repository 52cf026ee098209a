import { getDeviceDateTime, getTimePart, MINUTE_MS } from '../domain/localTime';
import type { WeatherLocation } from '../domain/weather';
import type { Locale } from './locale';

/** `HH:mm` in the device's time zone. */
export function formatClockTime(date: Date): string {
  return getTimePart(getDeviceDateTime(date));
}

/** Rounds down like `formatClockTime`, and shows the last minute as 1. */
export function formatRemainingTime({ t }: Locale, remainingMs: number): string {
  const totalMinutes = Math.max(1, Math.floor(remainingMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  return t(hours > 0 ? 'home.sun.hoursAndMinutes' : 'home.sun.minutes', {
    hours,
    minutes: totalMinutes % 60,
  });
}

/** A position that differs from `currentLocation` is named by its coordinates. */
export function formatLocationName(
  { t }: Locale,
  { capitalOf, lat, lon }: WeatherLocation,
  currentLocation: WeatherLocation,
): string {
  if (capitalOf) {
    return t(`regions.capitals.${capitalOf}`);
  }
  return lat === currentLocation.lat && lon === currentLocation.lon
    ? t('home.location.own')
    : t('home.location.near', { lat: lat.toFixed(2), lon: lon.toFixed(2) });
}

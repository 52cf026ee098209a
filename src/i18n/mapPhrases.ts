import { calculateDistanceKm, type Coordinates } from '../domain/geography';
import { getWaterRegion, type Water } from '../domain/water';
import type { Locale } from './locale';
import { joinParts } from './phrases';

/** "350 m away", "4.2 km away" or "87 km away"; null while `origin` is unknown. */
export function formatDistance(
  { t, formatQuantity }: Locale,
  origin: Coordinates | null,
  destination: Coordinates,
): string | null {
  if (!origin) {
    return null;
  }
  const distanceKm = calculateDistanceKm(origin, destination);
  const distanceM = Math.round(distanceKm * 100) * 10;
  const distance =
    distanceM < 1000
      ? formatQuantity(distanceM, 'm')
      : formatQuantity(Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)), 'km');
  return t('map.distance', { distance });
}

/** "Lake · Bavaria · 12 km away". */
export function describeWater(locale: Locale, water: Water, origin: Coordinates | null): string {
  return joinParts([
    locale.t(`map.water.types.${water.type}`),
    locale.t(`regions.names.${getWaterRegion(water)}`),
    formatDistance(locale, origin, water),
  ]);
}

export function formatRating({ t }: Locale, rating: number | null): string {
  if (rating === null) {
    return t('map.rating.none');
  }
  return t(rating === 1 ? 'map.rating.oneStar' : 'map.rating.stars', { rating });
}

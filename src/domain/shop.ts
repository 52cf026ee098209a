import { DAY_MS } from './localTime';

export interface Shop {
  placeId: string;
  name: string;
  lat: number;
  lon: number;
  address: string;
}

export interface CachedShop extends Shop {
  fetchedAt: string;
}

export const SHOP_RADIUS_KM = 25;

const REFRESH_INTERVAL_MS = DAY_MS;

/** A `fetchedAt` far in the future comes from a wrong clock and must not block a refresh. */
export function isShopRefreshDue(fetchedAt: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(fetchedAt)) >= REFRESH_INTERVAL_MS;
}

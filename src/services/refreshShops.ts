import { listShopRefreshes, listShops, replaceShopCache } from '../db/shopRepository';
import { calculateDistanceKm, roundToGridCell, type Coordinates } from '../domain/geography';
import { isShopRefreshDue, SHOP_RADIUS_KM } from '../domain/shop';
import type { SqlExecutor } from '../platform/database';
import type { AppRuntime } from './appRuntime';

async function listRecentRefreshes(executor: SqlExecutor, now: Date) {
  const refreshes = await listShopRefreshes(executor);
  return refreshes.filter(refresh => !isShopRefreshDue(refresh.fetchedAt, now));
}

/**
 * Replaces the cached shops around `position`, unless its cell was refreshed within 24 hours.
 * Rejects if the request fails, and leaves the cache as it was.
 */
export async function refreshShops(
  { shopSource, userDatabase, clock }: AppRuntime,
  position: Coordinates,
): Promise<void> {
  const cell = roundToGridCell(position);
  const now = clock.now();
  const refreshes = await listRecentRefreshes(userDatabase, now);
  if (!shopSource || refreshes.some(({ lat, lon }) => lat === cell.lat && lon === cell.lon)) {
    return;
  }
  const nearbyShops = await shopSource.nearby(cell.lat, cell.lon, SHOP_RADIUS_KM);
  const fetchedAt = now.toISOString();
  await userDatabase.runTransaction(async transaction => {
    const distantShops = (await listShops(transaction)).filter(
      shop => calculateDistanceKm(cell, shop) > SHOP_RADIUS_KM,
    );
    // Expired refreshes are dropped, so that they do not add up to a location history.
    await replaceShopCache(
      transaction,
      [...distantShops, ...nearbyShops.map(shop => ({ ...shop, fetchedAt }))],
      [...(await listRecentRefreshes(transaction, now)), { ...cell, fetchedAt }],
    );
  });
}

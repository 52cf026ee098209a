import type { Coordinates } from '../domain/geography';
import type { CachedShop } from '../domain/shop';
import type { SqlExecutor } from '../platform/database';
import { insertRows, selectFields } from './rows';

/** One successful request, for the grid cell with this centre. */
interface ShopRefresh extends Coordinates {
  fetchedAt: string;
}

export function listShops(executor: SqlExecutor): Promise<CachedShop[]> {
  const fields = selectFields('shop', ['placeId', 'name', 'lat', 'lon', 'address', 'fetchedAt']);
  return executor.execute(`SELECT ${fields} FROM shop`);
}

export function listShopRefreshes(executor: SqlExecutor): Promise<ShopRefresh[]> {
  return executor.execute('SELECT lat, lon, fetched_at AS fetchedAt FROM shop_refresh');
}

/** Of shops with the same `placeId`, the last one is kept. */
export async function replaceShopCache(
  transaction: SqlExecutor,
  shops: CachedShop[],
  refreshes: ShopRefresh[],
): Promise<void> {
  const shopRows = shops.map(shop => ({ ...shop }));
  const refreshRows = refreshes.map(refresh => ({ ...refresh }));
  await transaction.execute('DELETE FROM shop');
  await transaction.execute('DELETE FROM shop_refresh');
  await insertRows(transaction, 'shop', shopRows, 'REPLACE');
  await insertRows(transaction, 'shop_refresh', refreshRows, 'REPLACE');
}

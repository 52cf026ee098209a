import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listShops } from '../db/shopRepository';
import { calculateDistanceKm, roundToGridCell, type Coordinates } from '../domain/geography';
import { SHOP_RADIUS_KM, type CachedShop } from '../domain/shop';
import { refreshShops } from '../services/refreshShops';
import { reloadQueries, useDataQuery } from './useData';
import { useIsScreenActive } from './useIsScreenActive';
import { useRuntime } from './useRuntime';
import type { UserPosition } from './useUserPosition';

/** Why the layer has no shop to show near the user. */
export type NoShopsReason = 'unconfigured' | 'noPosition' | 'failed' | 'noneNearby';

const NO_SHOPS: CachedShop[] = [];

/** Runs whenever the screen becomes active or the cell changes; `refreshShops` limits the requests. */
function useShopRefresh(position: Coordinates | null) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();
  return useQuery({
    queryKey: ['shops', 'refresh', position && roundToGridCell(position)],
    async queryFn() {
      if (position) {
        await refreshShops(runtime, position);
        await reloadQueries(queryClient, ['shops', 'list']);
      }
      return null;
    },
    enabled: isActive,
    staleTime: 0,
  });
}

/** Without the location permission there are no shops, not even cached ones. */
export function useShops({ position, isGranted, isLoading }: UserPosition, isLayerOn: boolean) {
  const { shopSource } = useRuntime();
  const isShown = isLayerOn && isGranted;
  const refresh = useShopRefresh(isShown ? position : null);
  const cache = useDataQuery(['shops', 'list'], ({ userDatabase }) => listShops(userDatabase));
  const shops = (isShown && cache.data) || NO_SHOPS;

  function findNoShopsReason(): NoShopsReason | null {
    if (!shopSource) {
      return shops.length === 0 ? 'unconfigured' : null;
    }
    if (!isShown || isLoading || refresh.isFetching || cache.isFetching) {
      return null;
    }
    if (!position) {
      return shops.length === 0 ? 'noPosition' : null;
    }
    if (shops.some(shop => calculateDistanceKm(position, shop) <= SHOP_RADIUS_KM)) {
      return null;
    }
    return refresh.isError ? 'failed' : 'noneNearby';
  }

  return { shops, noShopsReason: isLayerOn ? findNoShopsReason() : null };
}

import type { ShopSource } from '../network';

export function createHttpShopSource(url: string): ShopSource {
  return { nearby: () => Promise.reject(new Error(`Not implemented: ${url}`)) };
}

import { z } from 'zod';
import { roundToGridCell } from '../../domain/geography';
import type { ShopSource } from '../network';
import { requestJson } from './requestJson';

const MAX_SHOP_COUNT = 200;
const textSchema = z.string().trim().max(200);

const replySchema = z
  .array(
    z.object({
      placeId: textSchema.min(1),
      name: textSchema.min(1),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      address: textSchema,
    }),
  )
  .max(MAX_SHOP_COUNT);

/** docs/map.md has the endpoint's contract. Only the centre of the position's cell is sent. */
export function createHttpShopSource(url: string, timeoutMs?: number): ShopSource {
  return {
    nearby: (lat, lon, radiusKm) =>
      requestJson(url, { ...roundToGridCell({ lat, lon }), radiusKm }, replySchema, timeoutMs),
  };
}

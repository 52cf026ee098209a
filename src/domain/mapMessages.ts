// The map page bundles this file, and only the functional API of Zod is tree-shakable.
import * as z from 'zod/mini';
import { SPOT_RATINGS } from './spot';

export const MIN_MAP_ZOOM = 5;
export const MAX_MAP_ZOOM = 13;

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

interface MapPin extends MapPosition {
  id: string;
  name: string;
}

interface SpotPin extends MapPin {
  rating: number | null;
}

function isPin(value: unknown): boolean {
  const { id, name, lat, lon } = Object(value) as Record<string, unknown>;
  return (
    typeof id === 'string' &&
    typeof name === 'string' &&
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= MAX_LATITUDE &&
    Math.abs(lon) <= MAX_LONGITUDE
  );
}

function isSpotPin(value: unknown): boolean {
  const { rating } = Object(value) as SpotPin;
  return isPin(value) && (rating === null || SPOT_RATINGS.includes(rating));
}

const positionSchema = z.object({
  lat: z.number().check(z.gte(-MAX_LATITUDE), z.lte(MAX_LATITUDE)),
  lon: z.number().check(z.gte(-MAX_LONGITUDE), z.lte(MAX_LONGITUDE)),
});
/** One check for the list, because an object schema is too slow for thousands of pins. */
const pinsSchema = z.custom<MapPin[]>(value => Array.isArray(value) && value.every(isPin));
const spotPinsSchema = z.custom<SpotPin[]>(value => Array.isArray(value) && value.every(isSpotPin));
const pinReferenceSchema = z.object({ kind: z.enum(['water', 'spot', 'shop']), id: z.string() });
const insetSchema = z.number().check(z.gte(0));

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setAppearance'),
    theme: z.enum(['dark', 'light']),
    language: z.enum(['de', 'en']),
    /** Points covered by native controls. The attribution and `setView` keep clear of them. */
    insets: z.object({
      top: insetSchema,
      right: insetSchema,
      bottom: insetSchema,
      left: insetSchema,
    }),
  }),
  z.object({ type: z.literal('setWaters'), waters: pinsSchema }),
  z.object({ type: z.literal('setSpots'), spots: spotPinsSchema }),
  z.object({ type: z.literal('setShops'), shops: pinsSchema }),
  z.object({
    type: z.literal('setLayerVisibility'),
    visibility: z.object({ water: z.boolean(), spot: z.boolean(), shop: z.boolean() }),
  }),
  z.object({ type: z.literal('setUserPosition'), position: z.nullable(positionSchema) }),
  /** The selected pin is never clustered, and the map pans if the insets cover it. */
  z.object({ type: z.literal('setSelectedPin'), pin: z.nullable(pinReferenceSchema) }),
  /** Marks a position that is not saved yet, such as the one in the spot editor. */
  z.object({ type: z.literal('setDraftPosition'), position: z.nullable(positionSchema) }),
  /** Keeps the current zoom if `zoom` is omitted. Tiles appear after the first `setView`. */
  z.object({ type: z.literal('setView'), center: positionSchema, zoom: z.optional(z.number()) }),
  z.object({ type: z.literal('zoomIn') }),
  z.object({ type: z.literal('zoomOut') }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  /** Sent after every page load. The page starts empty, so the app sends its whole state again. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pinPressed'), pin: pinReferenceSchema }),
  z.object({ type: z.literal('mapPressed'), position: positionSchema }),
  z.object({ type: z.literal('longPressed'), position: positionSchema }),
  /** `center` is the middle of the area inside the insets. */
  z.object({ type: z.literal('viewChanged'), center: positionSchema, zoom: z.number() }),
  z.object({ type: z.literal('tileStatusChanged'), hasMissingTiles: z.boolean() }),
]);

export type MapPosition = z.infer<typeof positionSchema>;
export type MapPinReference = z.infer<typeof pinReferenceSchema>;
export type MapPinKind = MapPinReference['kind'];
/** A message from the app to the map page. */
export type MapAppMessage = z.infer<typeof appMessageSchema>;
/** A message from the map page to the app. */
export type MapPageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(schema: z.ZodMiniType<Message>, json: string): Message | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Returns null if `json` is not a valid message from the app. */
export function parseMapAppMessage(json: string): MapAppMessage | null {
  return parseMessage(appMessageSchema, json);
}

/** Returns null if `json` is not a valid message from the page. */
export function parseMapPageMessage(json: string): MapPageMessage | null {
  return parseMessage(pageMessageSchema, json);
}

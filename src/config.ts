/** The app's own weather endpoint (docs/home.md). While null, no weather is requested. */
export const WEATHER_ENDPOINT_URL: string | null = null;

/** The app's own shop endpoint (docs/map.md). While null, no shops are requested. */
export const SHOP_ENDPOINT_URL: string | null = null;

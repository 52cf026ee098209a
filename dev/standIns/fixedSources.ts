import type { ShopSource, WeatherSource } from '../../src/platform/network';

export const FIXED_WEATHER_SOURCE: WeatherSource = {
  fetchCurrent: async () => ({
    tempC: 14,
    pressureHpa: 1012,
    pressureTrend3h: -1.2,
    windKmh: 12,
    windDir: 240,
    cloudPct: 60,
  }),
};

/** Three sample shops at fixed offsets from the requested position. */
export const FIXED_SHOP_SOURCE: ShopSource = {
  nearby: async (lat, lon) => [
    {
      placeId: 'sample-1',
      name: 'Angelzentrum am Fluss',
      lat: lat + 0.02,
      lon: lon + 0.03,
      address: 'Uferstraße 12',
    },
    {
      placeId: 'sample-2',
      name: 'Haken & Schnur',
      lat: lat - 0.04,
      lon: lon + 0.05,
      address: 'Am Hafen 3',
    },
    {
      placeId: 'sample-3',
      name: 'Köderkiste',
      lat: lat + 0.05,
      lon: lon - 0.06,
      address: 'Seeweg 48',
    },
  ],
};

const rejectRequest = () => Promise.reject(new Error('Network request failed'));

export const OFFLINE_SOURCES = {
  weatherSource: { fetchCurrent: rejectRequest },
  shopSource: { nearby: rejectRequest },
};

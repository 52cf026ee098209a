import Geolocation from 'react-native-geolocation-service';
import type { LocationSource } from '../system';

/** Both limits default to infinity. Without a network, the first GPS fix is slow. */
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 30_000, maximumAge: 15_000 };

export const locationSource: LocationSource = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        POSITION_OPTIONS,
      );
    }),
};

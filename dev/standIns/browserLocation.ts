import type {
  LocationSource,
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/platform/system';
import type { PreviewParameters } from '../previewParameters';

const GPS_TIMEOUT_MS = 15_000;

function readBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: GPS_TIMEOUT_MS }),
  );
}

export function createBrowserLocationSource({ location }: PreviewParameters): LocationSource {
  return {
    async getCurrentPosition() {
      if (typeof location === 'string') {
        throw new Error(`location=${location} is set`);
      }
      if (location) {
        return location;
      }
      const { coords } = await readBrowserPosition();
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}

const BROWSER_STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

/** The browser asks for the camera itself, when the camera view opens its stream. */
export function createBrowserPermissions(parameters: PreviewParameters): Permissions {
  async function check(kind: PermissionKind): Promise<PermissionStatus> {
    if (parameters[kind] === 'denied') {
      return 'blocked';
    }
    if (kind === 'camera' || parameters.location) {
      return 'granted';
    }
    return BROWSER_STATUSES[(await navigator.permissions.query({ name: 'geolocation' })).state];
  }

  return {
    check,
    async request(kind) {
      if ((await check(kind)) === 'requestable') {
        await Promise.allSettled([readBrowserPosition()]);
      }
      return check(kind);
    },
    openSettings: async () => alert('On a phone this opens the system settings.'),
  };
}

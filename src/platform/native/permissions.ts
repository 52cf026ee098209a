import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionKind, Permissions, PermissionStatus } from '../system';

const IOS_PERMISSIONS = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 and later require both in one request, and let the user grant only the coarse one.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

async function getStatus(
  kind: PermissionKind,
  query: (permissions: Permission[]) => Promise<Record<string, string>>,
): Promise<PermissionStatus> {
  const permissionsByKind = Platform.OS === 'android' ? ANDROID_PERMISSIONS : IOS_PERMISSIONS;
  const results = Object.values(await query(permissionsByKind[kind]));
  if (results.includes(RESULTS.GRANTED)) return 'granted';
  return results.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}

export const permissions: Permissions = {
  // On Android, only `request` can report `blocked`.
  check: kind => getStatus(kind, checkMultiple),
  request: kind => getStatus(kind, requestMultiple),
  openSettings: () => openSettings('application'),
};

import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE, COARSE]],
])('requests on %s for %s: %j', async (platform, kind, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  requestMultiple.mockResolvedValue({});
  await permissions.request(kind);
  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the result %s to %s', async (result, expectedStatus) => {
  checkMultiple.mockResolvedValue({ 'ios.permission.CAMERA': result });
  expect(await permissions.check('camera')).toBe(expectedStatus);
});

it('accepts a grant of only the coarse location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'granted' });
  expect(await permissions.request('location')).toBe('granted');
});

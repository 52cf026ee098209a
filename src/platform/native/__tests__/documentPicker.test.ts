import { Platform, TurboModuleRegistry } from 'react-native';
import { addFile, CACHE_DIRECTORY, listPaths } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

// Only the native module is replaced, so the library's own JavaScript runs.
const nativePicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativePicker);
const { documentPicker } = require('../documentPicker');

beforeEach(() => {
  addFile('/app/Caches/A 1/document.csv', 'text');
  nativePicker.pick.mockResolvedValue([
    { uri: 'content://downloads/7', name: 'Prüfung.csv', type: 'text/plain' },
  ]);
  nativePicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/A%201/document.csv' },
  ]);
});

it('returns the original name and leaves only the copy in the cache', async () => {
  const { name, path } = await documentPicker.pickDocument('csv');
  expect(name).toBe('Prüfung.csv');
  expect(listPaths('/app/Caches')).toEqual([CACHE_DIRECTORY, path]);
});

it.each([
  ['ios', 'csv', 'public.comma-separated-values-text'],
  ['ios', 'zip', 'public.zip-archive'],
  ['android', 'csv', '*/*'],
])('filters on %s for %s by %s', async (platform, kind, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await documentPicker.pickDocument(kind);
  expect(nativePicker.pick.mock.lastCall[0].type).toEqual([expectedType]);
});

it('returns null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocument('zip')).toBeNull();
});

it('rethrows any other picker error', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(documentPicker.pickDocument('zip')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the copy fails', async () => {
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  await expect(documentPicker.pickDocument('zip')).rejects.toThrow('ENOSPC');
});

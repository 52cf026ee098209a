import fc from 'fast-check';
import { Platform } from 'react-native';
import { bundledAssets } from '../bundledAssets';
import { fileStore } from '../fileStore';
import { convertPathToUri, convertUriToPath } from '../fileUris';
import { addFile, CACHE_DIRECTORY, mkdir } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

describe('file URIs', () => {
  it('encodes spaces, umlauts and reserved characters', () => {
    expect(convertPathToUri('/a b/Fänge #1?100%.pdf')).toBe(
      'file:///a%20b/F%C3%A4nge%20%231%3F100%25.pdf',
    );
  });

  it('restores any path from its URI', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(convertUriToPath(convertPathToUri(`/${name}`))).toBe(`/${name}`);
      }),
    );
  });

  it('rejects a content URI', () => {
    expect(() => convertUriToPath('content://media/1')).toThrow('Expected a file URI');
  });
});

describe('fileStore', () => {
  it('excludes a created directory from the iCloud backup', async () => {
    await fileStore.createDirectory(fileStore.dataDirectory);
    expect(mkdir).toHaveBeenCalledWith('/app/Documents/data', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('removes an absent path without an error', async () => {
    await expect(fileStore.remove('/absent')).resolves.toBeUndefined();
  });

  it('lists files and directories', async () => {
    addFile(`${CACHE_DIRECTORY}/log.pdf`, 'pdf');
    await fileStore.createDirectory(`${CACHE_DIRECTORY}/backup`);
    expect(await fileStore.listDirectory(CACHE_DIRECTORY)).toEqual([
      { name: 'log.pdf', sizeBytes: 3, isDirectory: false },
      { name: 'backup', sizeBytes: 0, isDirectory: true },
    ]);
  });
});

it.each([
  ['ios', 'file:///My%20Apps/Uferbuch.app/bundled/species/pike.webp'],
  ['android', 'asset:/bundled/species/pike.webp'],
])('addresses a bundled image on %s', (platform, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(bundledAssets.getImageUri('species/pike.webp')).toBe(expectedUri);
});

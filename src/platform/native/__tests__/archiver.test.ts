import { DeviceEventEmitter, NativeModules } from 'react-native';
import { archiver } from '../archiver';
import { addFile, exists } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeArchive = {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeArchive;

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '/backup.zip' });
}

it('packs a directory and reports the progress', async () => {
  const onProgress = jest.fn();
  nativeArchive.zipFolder.mockImplementation(async () => [0, 0.5, 1].forEach(emitProgress));
  await archiver.pack('/source', '/backup.zip', onProgress);
  expect(nativeArchive.zipFolder).toHaveBeenCalledWith('/source', '/backup.zip', 1);
  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

it('removes an existing archive before packing', async () => {
  addFile('/backup.zip', 'old');
  await archiver.pack('/source', '/backup.zip', jest.fn());
  expect(await exists('/backup.zip')).toBe(false);
});

it('stops reporting progress after unpacking fails', async () => {
  const onProgress = jest.fn();
  nativeArchive.unzip.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));
  await expect(archiver.unpack('/backup.zip', '/target', onProgress)).rejects.toThrow('CORRUPT');
  emitProgress(1);
  expect(onProgress).not.toHaveBeenCalled();
});

it('lists files with their uncompressed sizes and omits directories', async () => {
  nativeArchive.listContents.mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true },
    { path: 'photos/1.jpg', size: 900, compressedSize: 850, isDirectory: false },
  ]);
  expect(await archiver.listEntries('/backup.zip')).toEqual([
    { path: 'photos/1.jpg', sizeBytes: 900 },
  ]);
});

import * as fs from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../storage';
import { convertPathToUri } from './fileUris';

/** Relative to the document directory, against which nitro-sqlite resolves its `location`. */
export const DATA_LOCATION = 'data';

export const fileStore: FileStore = {
  dataDirectory: `${fs.DocumentDirectoryPath}/${DATA_LOCATION}`,
  cacheDirectory: `${fs.CachesDirectoryPath}/temporary`,
  // Android ignores the option; its manifest disables backup and device transfer.
  createDirectory: path => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  async listDirectory(path) {
    const entries = await fs.readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      sizeBytes: entry.size,
      isDirectory: entry.isDirectory(),
    }));
  },
  exists: path => fs.exists(path),
  getSizeBytes: async path => (await fs.stat(path)).size,
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),
  async remove(path) {
    // On Android, `unlink` rejects an absent path.
    if (await fs.exists(path)) await fs.unlink(path);
  },
  readBase64: path => fs.readFile(path, 'base64'),
  readText: path => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  getImageUri: convertPathToUri,
};

import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../storage';
import { fileStore } from './fileStore';

async function runWithProgress(operation: () => Promise<unknown>, onProgress: ProgressListener) {
  const subscription = subscribe(event => onProgress(event.progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  async pack(sourceDirectory, archivePath, onProgress) {
    // Android would append to an existing archive.
    await fileStore.remove(archivePath);
    await runWithProgress(() => zip(sourceDirectory, archivePath, BEST_SPEED), onProgress);
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({ path: entry.path, sizeBytes: entry.size }));
  },
  unpack: (archivePath, targetDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, targetDirectory), onProgress),
};

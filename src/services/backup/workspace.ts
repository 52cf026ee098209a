import { MEGABYTE } from '../../domain/backup/archiveLayout';
import { BackupError } from '../../domain/backup/backupError';
import type { FileStore, ProgressListener } from '../../platform/storage';
import { createId } from '../createId';

/** Covers the ZIP headers, and keeps the phone usable. */
const RESERVED_BYTES = 50 * MEGABYTE;
const PROGRESS_STEP_COUNT = 50;

export function createWorkDirectoryPath(files: FileStore): string {
  return `${files.cacheDirectory}/backup-${createId()}`;
}

export async function checkFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await files.getFreeBytes());
  if (missingBytes > 0) {
    throw new BackupError('noSpace', `${missingBytes} more free bytes are needed`, missingBytes);
  }
}

export async function getFileSizesByName(
  files: FileStore,
  directory: string,
): Promise<Map<string, number>> {
  const entries = (await files.exists(directory)) ? await files.listDirectory(directory) : [];
  return new Map(
    entries.filter(entry => !entry.isDirectory).map(entry => [entry.name, entry.sizeBytes]),
  );
}

/** Maps a step's progress to the part of the whole bar between `start` and `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}

export async function forEachWithProgress<Item>(
  items: Item[],
  onProgress: ProgressListener,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const stepSize = Math.ceil(items.length / PROGRESS_STEP_COUNT);
  for (const [index, item] of items.entries()) {
    if (index % stepSize === 0) {
      onProgress(index / items.length);
    }
    await processItem(item);
  }
  onProgress(1);
}

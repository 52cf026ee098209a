import type { FileStore } from '../platform/storage';

export async function clearDirectory(files: FileStore, path: string): Promise<void> {
  await files.remove(path);
  await files.createDirectory(path);
}

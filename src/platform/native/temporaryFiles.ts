import { nanoid } from 'nanoid/non-secure';
import { fileStore } from './fileStore';

export function createTemporaryPath(extension: string): string {
  return `${fileStore.cacheDirectory}/${nanoid()}.${extension}`;
}

/** Libraries write to directories of their own, which the app would never empty. */
export async function moveToCache(sourcePath: string, extension: string): Promise<string> {
  const targetPath = createTemporaryPath(extension);
  await fileStore.moveFile(sourcePath, targetPath);
  return targetPath;
}

import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/platform/storage';
import type { MemoryFileStore } from './memoryFileStore';

export function createFflateArchiver(files: MemoryFileStore): Archiver {
  return {
    async pack(sourceDirectory, archivePath, onProgress) {
      const entries = [...files.contents]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, bytes]) => [path.slice(sourceDirectory.length + 1), bytes] as const);
      files.writeBytes(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }).slice());
      onProgress(1);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries.filter(entry => !entry.path.endsWith('/'));
    },
    async unpack(archivePath, targetDirectory, onProgress) {
      for (const [entryPath, bytes] of Object.entries(unzipSync(files.readBytes(archivePath)))) {
        const path = `${targetDirectory}/${entryPath}`;
        await files.createDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!path.endsWith('/')) {
          files.writeBytes(path, bytes.slice());
        }
      }
      onProgress(1);
    },
  };
}

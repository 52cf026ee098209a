import { sumBy } from '../sumBy';
import { BackupError } from './backupError';

export const MANIFEST_PATH = 'manifest.json';
export const RECORD_DIRECTORY = 'records';
export const PHOTO_DIRECTORY = 'photos';

export const MEGABYTE = 1_000_000;

export const ARCHIVE_LIMITS = {
  fileCount: 100_000,
  totalBytes: 32_000 * MEGABYTE,
  /** All JSON files together, because they are held in memory. */
  jsonBytes: 100 * MEGABYTE,
  photoBytes: 20 * MEGABYTE,
};

export interface ArchiveFile {
  path: string;
  sizeBytes: number;
}

/** Absolute, with a drive letter, a backslash or a NUL, or with a `..` segment. */
const UNSAFE_PATH = /^\/|^[a-z]:|[\\\0]|(^|\/)\.\.(\/|$)/i;

/** Unpacking a backup and compressing its directory again adds one level. */
const MANIFEST_ENTRY = /^([^/]+\/)?manifest\.json$/;

export function getRecordPath(tableName: string): string {
  return `${RECORD_DIRECTORY}/${tableName}.json`;
}

export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export function sumSizes(files: ArchiveFile[]): number {
  return sumBy(files, file => file.sizeBytes);
}

export function sumJsonSizes(files: ArchiveFile[]): number {
  return sumSizes(files.filter(file => file.path.endsWith('.json')));
}

export function checkArchiveLimits(files: ArchiveFile[]): void {
  const measurements: typeof ARCHIVE_LIMITS = {
    fileCount: files.length,
    totalBytes: sumSizes(files),
    jsonBytes: sumJsonSizes(files),
    photoBytes: files
      .filter(file => file.path.endsWith('.jpg'))
      .reduce((maxBytes, file) => Math.max(maxBytes, file.sizeBytes), 0),
  };
  for (const name of Object.keys(ARCHIVE_LIMITS) as (keyof typeof ARCHIVE_LIMITS)[]) {
    if (measurements[name] > ARCHIVE_LIMITS[name]) {
      throw new BackupError(
        'tooLarge',
        `${name} ${measurements[name]} exceeds the limit of ${ARCHIVE_LIMITS[name]}`,
      );
    }
  }
}

/** Checks an archive's entries before unpacking, and returns the path prefix of its manifest. */
export function inspectArchiveEntries(entries: ArchiveFile[]): string {
  const paths = entries.map(entry => entry.path);
  const unsafePath = paths.find(path => UNSAFE_PATH.test(path));
  if (unsafePath !== undefined) {
    throw new BackupError('unsafePath', `entry path "${unsafePath}" leaves the archive`);
  }
  const [manifestPath, ...otherManifestPaths] = paths.filter(path => MANIFEST_ENTRY.test(path));
  if (manifestPath === undefined || otherManifestPaths.length > 0) {
    throw new BackupError('foreign', `expected exactly one ${MANIFEST_PATH} entry`);
  }
  checkArchiveLimits(entries);
  if (new Set(paths).size < paths.length) {
    throw new BackupError('damaged', 'two entries have the same path');
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

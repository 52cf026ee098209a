import {
  getRecordPath,
  inspectArchiveEntries,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
  sumJsonSizes,
  sumSizes,
} from '../../domain/backup/archiveLayout';
import { BackupError } from '../../domain/backup/backupError';
import { parseManifest, type Manifest } from '../../domain/backup/manifest';
import {
  checkUnique,
  collectByTable,
  listValues,
  parseRecords,
  type BackupRecord,
  type ByTable,
} from '../../domain/backup/tables';
import type { SpeciesCatalog } from '../../domain/speciesCatalog';
import type { FileStore, ProgressListener } from '../../platform/storage';
import type { AppRuntime } from '../appRuntime';
import { discardFiles } from '../photoFiles';
import { checkFreeSpace, createWorkDirectoryPath, getFileSizesByName } from './workspace';

/** An archive that is unpacked into the cache and has passed every check. */
export interface OpenedBackup {
  workDirectory: string;
  /** Holds the manifest. */
  rootDirectory: string;
  manifest: Manifest;
  records: ByTable<BackupRecord[]>;
}

/** The database grows by about the size of the records, and so does its journal. */
const DATABASE_COPY_COUNT = 2;

async function unpackArchive(
  { archiver, files }: AppRuntime,
  { archivePath, workDirectory }: { archivePath: string; workDirectory: string },
  onProgress: ProgressListener,
): Promise<string> {
  const entries = await archiver.listEntries(archivePath).catch((error: unknown) => {
    throw new BackupError('unreadable', `listing the entries failed: ${String(error)}`);
  });
  const rootPrefix = inspectArchiveEntries(entries);
  await checkFreeSpace(files, sumSizes(entries) + DATABASE_COPY_COUNT * sumJsonSizes(entries));
  await files.createDirectory(workDirectory);
  await archiver.unpack(archivePath, workDirectory, onProgress).catch((error: unknown) => {
    throw new BackupError('damaged', `unpacking failed: ${String(error)}`);
  });
  return `${workDirectory}/${rootPrefix}`.replace(/\/$/, '');
}

/** Compares the unpacked files with the manifest, which catches lost and cut files. */
async function verifyFiles(files: FileStore, rootDirectory: string, manifest: Manifest) {
  const sizesByPath = new Map<string, number>();
  for (const directory of [RECORD_DIRECTORY, PHOTO_DIRECTORY]) {
    for (const [name, size] of await getFileSizesByName(files, `${rootDirectory}/${directory}`)) {
      sizesByPath.set(`${directory}/${name}`, size);
    }
  }
  const mismatch = manifest.files.find(file => sizesByPath.get(file.path) !== file.sizeBytes);
  if (mismatch) {
    throw new BackupError(
      'damaged',
      `"${mismatch.path}" is missing or does not have ${mismatch.sizeBytes} bytes`,
    );
  }
}

function checkCatches(catches: BackupRecord[], { allSpecies }: SpeciesCatalog): void {
  // Deleting a catch deletes its photo, so no two catches may share one.
  checkUnique(listValues(catches, 'photoFileName'), 'catch.photoFileName');
  const knownIds = new Set(allSpecies.map(species => species.id));
  const unknownId = listValues(catches, 'speciesId').find(id => !knownIds.has(id));
  if (unknownId !== undefined) {
    throw new BackupError('unknownSpecies', `speciesId "${unknownId}" is not bundled`);
  }
}

async function readRecords(files: FileStore, rootDirectory: string, manifest: Manifest) {
  return collectByTable(async tableName => {
    const path = getRecordPath(tableName);
    if (!manifest.files.some(file => file.path === path)) {
      throw new BackupError('damaged', `the manifest does not list "${path}"`);
    }
    return parseRecords(tableName, await files.readText(`${rootDirectory}/${path}`));
  });
}

/** Consumes the temporary file at `archivePath`. Writes only to the cache directory. */
export async function openBackup(
  runtime: AppRuntime,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<OpenedBackup> {
  const { files, catalog } = runtime;
  const workDirectory = createWorkDirectoryPath(files);
  try {
    const rootDirectory = await unpackArchive(runtime, { archivePath, workDirectory }, onProgress);
    const manifest = parseManifest(await files.readText(`${rootDirectory}/${MANIFEST_PATH}`));
    await verifyFiles(files, rootDirectory, manifest);
    const records = await readRecords(files, rootDirectory, manifest);
    checkCatches(records.catch, catalog);
    return { workDirectory, rootDirectory, manifest, records };
  } catch (error) {
    await discardFiles(files, [workDirectory]);
    throw error;
  } finally {
    await discardFiles(files, [archivePath]);
  }
}

export function closeBackup({ files }: AppRuntime, backup: OpenedBackup): Promise<void> {
  return discardFiles(files, [backup.workDirectory]);
}

import { listRecords } from '../../db/backupRepository';
import {
  checkArchiveLimits,
  getPhotoPath,
  getRecordPath,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
  sumSizes,
  type ArchiveFile,
} from '../../domain/backup/archiveLayout';
import { BACKUP_FORMAT, BACKUP_VERSION, type Manifest } from '../../domain/backup/manifest';
import { collectByTable, listValues, TABLE_NAMES } from '../../domain/backup/tables';
import { getDeviceDate } from '../../domain/localTime';
import type { FileStore, ProgressListener } from '../../platform/storage';
import type { AppRuntime } from '../appRuntime';
import { discardFiles, getPhotoDirectory, getThumbnailFileName } from '../photoFiles';
import { recordUsage } from '../recordUsage';
import {
  checkFreeSpace,
  createWorkDirectoryPath,
  forEachWithProgress,
  getFileSizesByName,
  scaleProgress,
} from './workspace';

/** The fraction of the progress bar for copying photos; packing takes the rest. */
const COPYING_FRACTION = 0.3;

/** A file that is missing on the phone is left out instead of failing the backup. */
async function listPhotoFiles(files: FileStore, photoFileNames: string[]) {
  const sizesByName = await getFileSizesByName(files, getPhotoDirectory(files));
  return [...photoFileNames, ...photoFileNames.map(getThumbnailFileName)].flatMap(name => {
    const sizeBytes = sizesByName.get(name);
    return sizeBytes === undefined ? [] : { name, path: getPhotoPath(name), sizeBytes };
  });
}

async function writeJsonFile(
  files: FileStore,
  { directory, path }: { directory: string; path: string },
  content: unknown,
): Promise<ArchiveFile> {
  await files.writeText(`${directory}/${path}`, JSON.stringify(content));
  return { path, sizeBytes: await files.getSizeBytes(`${directory}/${path}`) };
}

/** The archiver packs one directory, so the photos are copied next to the records. */
async function stageBackup(
  { userDatabase, files, settings }: AppRuntime,
  { directory, createdAt }: { directory: string; createdAt: string },
  onProgress: ProgressListener,
): Promise<void> {
  const records = await userDatabase.runTransaction(transaction =>
    collectByTable(tableName => listRecords(transaction, tableName)),
  );
  const photos = await listPhotoFiles(files, listValues(records.catch, 'photoFileName'));
  // One copy of the photos is staged, and one is in the archive.
  await checkFreeSpace(files, 2 * sumSizes(photos));

  await files.createDirectory(`${directory}/${RECORD_DIRECTORY}`);
  const recordFiles: ArchiveFile[] = [];
  for (const tableName of TABLE_NAMES) {
    const path = getRecordPath(tableName);
    recordFiles.push(await writeJsonFile(files, { directory, path }, records[tableName]));
  }
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: settings.getState().values,
    files: [...recordFiles, ...photos.map(({ path, sizeBytes }) => ({ path, sizeBytes }))],
  };
  const manifestFile = await writeJsonFile(files, { directory, path: MANIFEST_PATH }, manifest);
  // A backup that a restore would refuse must not be offered as one.
  checkArchiveLimits([manifestFile, ...manifest.files]);

  await files.createDirectory(`${directory}/${PHOTO_DIRECTORY}`);
  await forEachWithProgress(photos, onProgress, ({ name, path }) =>
    files.copyFile(`${getPhotoDirectory(files)}/${name}`, `${directory}/${path}`),
  );
}

/** Resolves to false when the user cancels the share sheet, which does not count as a backup. */
export async function createBackup(
  runtime: AppRuntime,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { files, archiver, shareSheet, settings, clock } = runtime;
  const now = clock.now();
  const createdAt = now.toISOString();
  const directory = createWorkDirectoryPath(files);
  const archivePath = `${files.cacheDirectory}/Uferbuch-Backup-${getDeviceDate(now)}.zip`;
  try {
    await files.remove(archivePath);
    await stageBackup(
      runtime,
      { directory, createdAt },
      scaleProgress(onProgress, 0, COPYING_FRACTION),
    );
    await archiver.pack(directory, archivePath, scaleProgress(onProgress, COPYING_FRACTION, 1));
  } catch (error) {
    await discardFiles(files, [archivePath]);
    throw error;
  } finally {
    await discardFiles(files, [directory]);
  }
  // The receiving app can read the archive after the sheet has closed, so start-up removes it.
  const isShared = await shareSheet.shareFile(archivePath, 'application/zip');
  if (isShared) {
    await settings.getState().update({ lastBackupAt: createdAt });
    await recordUsage(runtime, 'backupCreated');
  }
  return isShared;
}

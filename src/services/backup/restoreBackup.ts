import {
  countCatchesChangedAfter,
  getCatchIdsByPhoto,
  getRecordTimesByKey,
  replaceRecords,
} from '../../db/backupRepository';
import { getPhotoPath } from '../../domain/backup/archiveLayout';
import { BackupError } from '../../domain/backup/backupError';
import {
  collectByTable,
  listValues,
  planTableMerge,
  TABLE_NAMES,
  type ByTable,
  type TableMerge,
} from '../../domain/backup/tables';
import type { SqlExecutor } from '../../platform/database';
import type { FileStore, ProgressListener } from '../../platform/storage';
import type { AppRuntime } from '../appRuntime';
import { discardFiles, getPhotoDirectory, getThumbnailFileName } from '../photoFiles';
import { closeBackup, openBackup, type OpenedBackup } from './openBackup';
import { forEachWithProgress, getFileSizesByName } from './workspace';

interface RestorePlan {
  merges: ByTable<TableMerge>;
  /** The photos and thumbnails that the merged log needs and the phone lacks. */
  fileNames: string[];
  photoCount: number;
}

export interface RestorePreview {
  backup: OpenedBackup;
  plan: RestorePlan;
}

async function planRestore(
  executor: SqlExecutor,
  files: FileStore,
  { records, manifest }: OpenedBackup,
): Promise<RestorePlan> {
  const merges = await collectByTable(async tableName =>
    planTableMerge(tableName, records[tableName], await getRecordTimesByKey(executor, tableName)),
  );
  const writtenCatches = new Set([...merges.catch.added, ...merges.catch.updated]);
  const storedIdsByPhoto = await getCatchIdsByPhoto(executor);
  const catchesWithNeededPhoto = records.catch.filter(record => {
    const storedId = storedIdsByPhoto.get(String(record.photoFileName));
    if (storedId !== undefined && storedId !== record.id) {
      throw new BackupError('damaged', `"${record.photoFileName}" belongs to catch ${storedId}`);
    }
    return storedId !== undefined || writtenCatches.has(record);
  });

  const archivedPaths = new Set(manifest.files.map(file => file.path));
  const storedFiles = await getFileSizesByName(files, getPhotoDirectory(files));
  const isMissing = (name: string) =>
    archivedPaths.has(getPhotoPath(name)) && !storedFiles.has(name);
  const neededNames = listValues(catchesWithNeededPhoto, 'photoFileName');
  const photoNames = neededNames.filter(isMissing);
  const thumbnailNames = neededNames.map(getThumbnailFileName).filter(isMissing);
  return { merges, fileNames: [...photoNames, ...thumbnailNames], photoCount: photoNames.length };
}

/** Validates the archive and works out what a restore would change. It changes nothing itself. */
export async function previewRestore(
  runtime: AppRuntime,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<RestorePreview> {
  const backup = await openBackup(runtime, archivePath, onProgress);
  try {
    return { backup, plan: await planRestore(runtime.userDatabase, runtime.files, backup) };
  } catch (error) {
    await closeBackup(runtime, backup);
    throw error;
  }
}

interface RestoreRequest {
  backup: OpenedBackup;
  /** Leaves `noticesAccepted` alone, so that onboarding stays open until the restore is complete. */
  shouldRestoreSettings: boolean;
  onProgress: ProgressListener;
}

/**
 * Adds the photos, then commits the rows. A failure undoes both; after a crash in between, start-up
 * removes the photos as orphans. Closes `backup` in every case.
 */
export async function restoreBackup(
  runtime: AppRuntime,
  { backup, shouldRestoreSettings, onProgress }: RestoreRequest,
): Promise<void> {
  const { userDatabase, files, settings } = runtime;
  const { values: originalSettings, update: updateSettings } = settings.getState();
  const addedPaths: string[] = [];
  try {
    await runtime.orphanRemoval;
    await userDatabase.runTransaction(async transaction => {
      // The log can have changed since the preview.
      const { merges, fileNames } = await planRestore(transaction, files, backup);
      const wasLogEmpty = (await countCatchesChangedAfter(transaction, null)) === 0;
      await forEachWithProgress(fileNames, onProgress, async name => {
        const targetPath = `${getPhotoDirectory(files)}/${name}`;
        addedPaths.push(targetPath);
        await files.moveFile(`${backup.rootDirectory}/${getPhotoPath(name)}`, targetPath);
      });
      for (const tableName of TABLE_NAMES) {
        const { added, updated } = merges[tableName];
        await replaceRecords(transaction, tableName, [...added, ...updated]);
      }
      if (shouldRestoreSettings) {
        await updateSettings({
          ...backup.manifest.settings,
          noticesAccepted: originalSettings.noticesAccepted,
          lastBackupAt: backup.manifest.createdAt,
        });
      } else if (wasLogEmpty) {
        // The backup holds the whole log, so no reminder is due.
        await updateSettings({ lastBackupAt: backup.manifest.createdAt });
      }
    });
  } catch (error) {
    await discardFiles(files, addedPaths);
    if (settings.getState().values !== originalSettings) {
      await updateSettings(originalSettings);
    }
    throw error;
  } finally {
    await closeBackup(runtime, backup);
  }
}

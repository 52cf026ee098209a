import { compactDatabase, deleteAllRows } from '../db/userDatabase';
import type { AppRuntime } from './appRuntime';
import { clearDirectory } from './clearDirectory';
import { getPhotoDirectory } from './photoFiles';

/** Keeps the preferences and the bundled content. */
export async function deleteAllData({ userDatabase, files, settings }: AppRuntime): Promise<void> {
  // On a full disk, removing the cache first makes room for the database's journal.
  await clearDirectory(files, files.cacheDirectory);
  await deleteAllRows(userDatabase);
  await clearDirectory(files, getPhotoDirectory(files));
  await settings.getState().update({ lastBackupAt: null, backupReminderDismissedAt: null });
  await compactDatabase(userDatabase);
}

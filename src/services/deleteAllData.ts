import { wipeUserDatabase } from '../db/userDatabase';
import type { AppRuntime } from './appRuntime';
import { clearDirectory } from './clearDirectory';
import { getPhotoDirectory } from './photoFiles';

/** Keeps the preferences and the bundled content. */
export async function deleteAllData({ userDatabase, files, settings }: AppRuntime): Promise<void> {
  await wipeUserDatabase(userDatabase);
  await clearDirectory(files, getPhotoDirectory(files));
  await clearDirectory(files, files.cacheDirectory);
  await settings.getState().update({ lastBackupAt: null, backupReminderDismissedAt: null });
}

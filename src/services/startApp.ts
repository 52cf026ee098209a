import { abandonRunningAttempts } from '../db/attemptRepository';
import { listPhotoFileNames } from '../db/catchRepository';
import { NewerDatabaseError } from '../db/migrateDatabase';
import { listRules } from '../db/ruleRepository';
import { listSpecies } from '../db/speciesRepository';
import { openUserDatabase } from '../db/userDatabase';
import { createSpeciesCatalog } from '../domain/speciesCatalog';
import type { AppServices } from '../platform/appServices';
import { loadSettingsStore } from '../stores/settingsStore';
import type { AppRuntime } from './appRuntime';
import { discardFiles, getPhotoDirectory, removeOrphanPhotos } from './photoFiles';

export type StartupResult =
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; cause: 'newerDatabase' | 'storage'; details: string };

async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const { files, databases } = services;
  await files.createDirectory(files.dataDirectory);
  await files.createDirectory(getPhotoDirectory(files));
  // A cached file that cannot be removed must not lock the user out of the log.
  await discardFiles(files, [files.cacheDirectory]);
  await files.createDirectory(files.cacheDirectory);

  const [settings, userDatabase, contentDatabase] = await Promise.all([
    loadSettingsStore(services.settingsStorage),
    openUserDatabase(databases),
    databases.openContentDatabase(),
  ]);
  const catalog = createSpeciesCatalog(
    await listSpecies(contentDatabase),
    await listRules(contentDatabase),
  );
  await abandonRunningAttempts(userDatabase, services.clock.now());
  // Only a database that has opened cleanly can tell which photos are orphans. Listing thousands
  // of photos must not delay the first screen, and after a failure the next start tries again.
  const orphanRemoval = listPhotoFileNames(userDatabase)
    .then(fileNames => removeOrphanPhotos(files, fileNames))
    .catch(() => {});
  return { ...services, settings, userDatabase, contentDatabase, catalog, orphanRemoval };
}

/** A failure leaves the user's database and photos untouched. */
export async function startApp(services: AppServices): Promise<StartupResult> {
  try {
    return { status: 'ready', runtime: await createRuntime(services) };
  } catch (error) {
    const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage';
    return { status: 'failed', cause, details: String(error) };
  }
}

/** Lets the user rescue a database that the app cannot open. */
export async function shareUserDatabase({
  files,
  databases,
  shareSheet,
}: AppServices): Promise<void> {
  const copyPath = `${files.cacheDirectory}/uferbuch-user.db`;
  await files.remove(copyPath);
  await files.copyFile(databases.userDatabasePath, copyPath);
  await shareSheet.shareFile(copyPath, 'application/vnd.sqlite3');
}

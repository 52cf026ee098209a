import { createHash } from 'node:crypto';
import { TABLE_NAMES } from '../../src/domain/backup/tables';
import { createBackup } from '../../src/services/backup/createBackup';
import { previewRestore, restoreBackup } from '../../src/services/backup/restoreBackup';
import { getPhotoDirectory } from '../../src/services/photoFiles';

export async function createArchive(runtime) {
  await createBackup(runtime, () => {});
  return runtime.device.sharedFiles.at(-1).bytes;
}

export function previewArchive(runtime, archive) {
  return previewRestore(runtime, runtime.files.writeTemporaryFile('zip', archive), () => {});
}

export async function restoreArchive(runtime, archive, { shouldRestoreSettings = false } = {}) {
  const { backup } = await previewArchive(runtime, archive);
  await restoreBackup(runtime, { backup, shouldRestoreSettings, onProgress() {} });
}

/** Every column of the backed-up tables, and the hash of each stored photo. */
export async function readUserData({ userDatabase, files }) {
  const tables = {};
  for (const tableName of TABLE_NAMES) {
    tables[tableName] = await userDatabase.execute(`SELECT * FROM ${tableName} ORDER BY 1`);
  }
  const photoHashes = {};
  const directory = getPhotoDirectory(files);
  for (const { name } of await files.listDirectory(directory)) {
    const bytes = files.readBytes(`${directory}/${name}`);
    photoHashes[name] = createHash('sha256').update(bytes).digest('hex');
  }
  return { tables, photoHashes };
}

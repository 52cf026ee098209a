import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { Database, DatabaseProvider } from '../database';
import { copyAsset, readAssetText } from './bundledAssets';
import { DATA_LOCATION, fileStore } from './fileStore';
import { openSqliteDatabase } from './sqliteDatabase';
import { createTemporaryPath } from './temporaryFiles';

const USER_DATABASE_NAME = 'user.db';
const CONTENT_LOCATION = 'content';
const CONTENT_DIRECTORY = `${DocumentDirectoryPath}/${CONTENT_LOCATION}`;

/** nitro-sqlite cannot open an asset. Copies it once per content version and returns its name. */
async function installContentDatabase(): Promise<string> {
  const version = (await readAssetText('content-version.txt')).trim();
  const name = `content-${version}.db`;
  const path = `${CONTENT_DIRECTORY}/${name}`;
  if (await fileStore.exists(path)) return name;

  // The directory can hold only copies of other versions.
  await fileStore.remove(CONTENT_DIRECTORY);
  await fileStore.createDirectory(CONTENT_DIRECTORY);
  // An interrupted copy must not have the final name.
  const temporaryPath = createTemporaryPath('db');
  await copyAsset('content.db', temporaryPath);
  await fileStore.moveFile(temporaryPath, path);
  return name;
}

async function openDatabase(location: string, name: string): Promise<Database> {
  const database = openSqliteDatabase(location, name);
  // nitro-sqlite sets no temporary directory, and SQLite's defaults can be unwritable on Android.
  // A statement journal above 64 KB or a sort above the cache size would fail with an I/O error.
  await database.execute('PRAGMA temp_store = MEMORY');
  return database;
}

async function openContentDatabase(): Promise<Database> {
  const database = await openDatabase(CONTENT_LOCATION, await installContentDatabase());
  await database.execute('PRAGMA query_only = ON');
  return database;
}

/** nitro-sqlite refuses a second connection to a file, so a retried start-up reuses the first. */
function memoizeConnection(connect: () => Promise<Database>): () => Promise<Database> {
  let connection: Promise<Database> | null = null;
  return () =>
    (connection ??= connect().catch((error: unknown) => {
      connection = null;
      throw error;
    }));
}

export function createDatabaseProvider(): DatabaseProvider {
  return {
    userDatabasePath: `${fileStore.dataDirectory}/${USER_DATABASE_NAME}`,
    openUserDatabase: memoizeConnection(() => openDatabase(DATA_LOCATION, USER_DATABASE_NAME)),
    openContentDatabase: memoizeConnection(openContentDatabase),
  };
}

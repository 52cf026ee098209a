import { MemoryFileStore } from '../../../dev/standIns/memoryFileStore';
import { buildCatch } from '../../../test/support/builders';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createTestRuntime, listFileNames, startRuntime } from '../../../test/support/testRuntime';
import { findCatch } from '../../db/catchRepository';
import { getPhotoDirectory, getStoredPhotoPaths } from '../photoFiles';
import { startApp } from '../startApp';

const record = buildCatch({ photoFileName: 'pike.jpg' });
const PHOTO_FILES = ['pike.jpg', 'thumbnail-pike.jpg'];

test('start-up removes only the photos that no catch uses', async () => {
  const runtime = await createTestRuntime({ catches: [record] });
  const photoDirectory = getPhotoDirectory(runtime.files);
  await runtime.files.writeText(`${photoDirectory}/orphan.jpg`, 'orphan');

  await startRuntime(runtime);

  expect(await listFileNames(runtime.files, photoDirectory)).toEqual(PHOTO_FILES);
});

test('a photo loads after the data directory has moved', async () => {
  const { files } = await createTestRuntime({ catches: [record] });
  const movedFiles = new MemoryFileStore(
    '/moved',
    [...files.contents].map(([path, bytes]) => [path.replace('/app', '/moved'), bytes]),
  );

  const { userDatabase } = await startRuntime(await createFakeServices({ files: movedFiles }));

  const { photoPath } = getStoredPhotoPaths(
    movedFiles,
    (await findCatch(userDatabase, record.id)).photoFileName,
  );
  expect(await movedFiles.readText(photoPath)).toBe('photo pike.jpg');
});

test('a corrupt database is reported, and it and the photos are kept', async () => {
  const runtime = await createTestRuntime({ catches: [record] });
  const { files, databases } = runtime;
  const corruptText = 'corrupt '.repeat(200);
  await files.writeText(databases.userDatabasePath, corruptText);

  expect(await startApp(runtime)).toMatchObject({ status: 'failed', cause: 'storage' });

  expect(await files.readText(databases.userDatabasePath)).toBe(corruptText);
  expect(await listFileNames(files, getPhotoDirectory(files))).toEqual(PHOTO_FILES);
});

test('a database of a newer version is refused', async () => {
  const runtime = await createTestRuntime();
  await runtime.userDatabase.runTransaction(transaction =>
    transaction.execute('PRAGMA user_version = 999'),
  );

  expect(await startApp(runtime)).toMatchObject({ status: 'failed', cause: 'newerDatabase' });
});

test('a cache that cannot be removed does not prevent the start', async () => {
  const runtime = await createTestRuntime();
  jest.spyOn(runtime.files, 'remove').mockRejectedValue(new Error('EACCES'));

  expect(await startApp(runtime)).toMatchObject({ status: 'ready' });
});

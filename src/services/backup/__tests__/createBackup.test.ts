import { unzipSync } from 'fflate';
import {
  createArchive,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backupRuntime';
import { buildCatch } from '../../../../test/support/builders';
import { createTestRuntime, listFileNames } from '../../../../test/support/testRuntime';
import { ARCHIVE_LIMITS, MEGABYTE } from '../../../domain/backup/archiveLayout';
import { getStoredPhotoPaths } from '../../photoFiles';
import { createBackup } from '../createBackup';

function createRuntime() {
  return createTestRuntime({ catches: [buildCatch({ photoFileName: 'a.jpg' })] });
}

test('the archive holds the manifest, the records and the photos', async () => {
  const runtime = await createRuntime();

  const archive = await createArchive(runtime);

  expect(runtime.device.sharedFiles).toMatchObject([
    { path: '/app/cache/Uferbuch-Backup-2026-09-12.zip', mimeType: 'application/zip' },
  ]);
  expect(Object.keys(unzipSync(archive)).sort()).toEqual([
    'manifest.json',
    'photos/a.jpg',
    'photos/thumbnail-a.jpg',
    'records/card_progress.json',
    'records/catch.json',
    'records/exam_attempt.json',
    'records/imported_catalog.json',
    'records/spot.json',
  ]);
});

test('a shared backup sets the date of the last backup', async () => {
  const runtime = await createRuntime();

  await createArchive(runtime);

  expect(runtime.settings.getState().values.lastBackupAt).toBe('2026-09-12T07:41:00.000Z');
});

test('a cancelled share sheet does not count as a backup', async () => {
  const runtime = await createRuntime();
  runtime.shareSheet.shareFile.mockResolvedValue(false);

  expect(await createBackup(runtime, () => {})).toBe(false);

  expect(runtime.settings.getState().values.lastBackupAt).toBeNull();
});

test('progress rises to 1', async () => {
  const fractions = [];

  await createBackup(await createRuntime(), fraction => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.15, 0.3, 1]);
});

test('neither backup nor restore reads photo bytes into JavaScript', async () => {
  const [source, target] = [await createRuntime(), await createTestRuntime()];
  const spies = [source, target].flatMap(({ files }) =>
    ['readText', 'readBase64'].map(method => jest.spyOn(files, method)),
  );

  await restoreArchive(target, await createArchive(source));

  const readPaths = spies.flatMap(spy => spy.mock.calls.flat());
  expect(readPaths.filter(path => path.endsWith('.jpg'))).toEqual([]);
});

test('a photo that is missing on the phone does not prevent backup and restore', async () => {
  const [source, target] = [await createRuntime(), await createTestRuntime()];
  await source.files.remove(getStoredPhotoPaths(source.files, 'a.jpg').photoPath);

  await restoreArchive(target, await createArchive(source));

  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test('too little free space is reported with the missing amount before anything is written', async () => {
  const runtime = await createRuntime();
  const { files } = runtime;
  files.writeBytes(getStoredPhotoPaths(files, 'a.jpg').photoPath, new Uint8Array(MEGABYTE));
  files.writeBytes(getStoredPhotoPaths(files, 'a.jpg').thumbnailPath, new Uint8Array(0));
  jest.spyOn(files, 'getFreeBytes').mockResolvedValue(51 * MEGABYTE);
  const writeText = jest.spyOn(files, 'writeText');

  await expect(createArchive(runtime)).rejects.toMatchObject({
    code: 'noSpace',
    missingBytes: MEGABYTE,
  });

  expect(writeText).not.toHaveBeenCalled();
});

test('data that a restore would refuse as too large gives no backup', async () => {
  const runtime = await createRuntime();
  const { photoPath } = getStoredPhotoPaths(runtime.files, 'a.jpg');
  runtime.files.writeBytes(photoPath, new Uint8Array(ARCHIVE_LIMITS.photoBytes + 1));

  await expect(createArchive(runtime)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['userDatabase', 'runTransaction'],
  ['files', 'listDirectory'],
  ['files', 'getFreeBytes'],
  ['files', 'createDirectory'],
  ['files', 'writeText'],
  ['files', 'copyFile'],
  ['archiver', 'pack'],
  ['shareSheet', 'shareFile'],
])('a failure of %s.%s changes nothing and leaves no staged files', async (service, method) => {
  const runtime = await createRuntime();
  const expectedData = await readUserData(runtime);
  jest.spyOn(runtime[service], method).mockRejectedValueOnce(new Error('EIO'));

  await expect(createArchive(runtime)).rejects.toThrow('EIO');

  expect(await readUserData(runtime)).toEqual(expectedData);
  expect(runtime.settings.getState().values.lastBackupAt).toBeNull();
  const cachedNames = await listFileNames(runtime.files, runtime.files.cacheDirectory);
  expect(cachedNames.filter(name => !name.endsWith('.zip'))).toEqual([]);
});

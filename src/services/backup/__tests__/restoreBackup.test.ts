import { strToU8 } from 'fflate';
import { FIXTURE_CARD, FIXTURE_CATCHES } from '../../../../test/fixtures/fixtureData';
import { editEntries, readBackupFixture } from '../../../../test/support/backupArchive';
import {
  createArchive,
  previewArchive,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backupRuntime';
import { buildCatch } from '../../../../test/support/builders';
import { createTestRuntime, listFileNames } from '../../../../test/support/testRuntime';
import { listRecords, replaceRecords } from '../../../db/backupRepository';
import { findCatch, listCatches, upsertCatches } from '../../../db/catchRepository';
import { getPhotoDirectory, getStoredPhotoPaths } from '../../photoFiles';
import { restoreBackup } from '../restoreBackup';

const [PIKE] = FIXTURE_CATCHES;
const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-09-11T00:00:00.000Z';

test('a catch added after the backup survives two restores, without duplicates', async () => {
  const runtime = await createTestRuntime({ catches: [buildCatch({ id: 'old' })] });
  const archive = await createArchive(runtime);
  await upsertCatches(runtime.userDatabase, [buildCatch({ id: 'new' })]);

  await restoreArchive(runtime, archive);
  await restoreArchive(runtime, archive);

  expect(await listCatches(runtime.userDatabase, {})).toMatchObject([{ id: 'new' }, { id: 'old' }]);
});

test.each([
  ['older', EARLIER, PIKE.bait],
  ['equally old', PIKE.updatedAt, 'Stored bait'],
  ['newer', LATER, 'Stored bait'],
])('of a stored catch that is %s, the newer version stays', async (_, updatedAt, expectedBait) => {
  const runtime = await createTestRuntime({
    catches: [{ ...PIKE, bait: 'Stored bait', updatedAt }],
  });

  await restoreArchive(runtime, readBackupFixture());

  expect((await findCatch(runtime.userDatabase, PIKE.id)).bait).toBe(expectedBait);
});

test('a card that was seen after the backup keeps its box', async () => {
  const runtime = await createTestRuntime();
  const storedCard = { ...FIXTURE_CARD, box: 0, lastSeen: LATER };
  await replaceRecords(runtime.userDatabase, 'card_progress', [storedCard]);

  await restoreArchive(runtime, readBackupFixture());

  expect(await listRecords(runtime.userDatabase, 'card_progress')).toEqual([storedCard]);
});

test('a catch that is edited after the preview keeps the edit', async () => {
  const runtime = await createTestRuntime();
  const { backup } = await previewArchive(runtime, readBackupFixture());
  await upsertCatches(runtime.userDatabase, [{ ...PIKE, bait: 'Edited', updatedAt: LATER }]);

  await restoreBackup(runtime, { backup, shouldRestoreSettings: false, onProgress() {} });

  expect((await findCatch(runtime.userDatabase, PIKE.id)).bait).toBe('Edited');
});

test('the photo of a superseded catch is not added', async () => {
  const runtime = await createTestRuntime({
    catches: [{ ...PIKE, photoFileName: null, updatedAt: LATER }],
  });

  await restoreArchive(runtime, readBackupFixture());

  expect(await listFileNames(runtime.files, getPhotoDirectory(runtime.files))).toEqual([]);
});

test('a photo that the phone has lost comes back', async () => {
  const runtime = await createTestRuntime({ catches: [PIKE] });
  const { photoPath } = getStoredPhotoPaths(runtime.files, PIKE.photoFileName);
  await runtime.files.remove(photoPath);

  await restoreArchive(runtime, readBackupFixture());

  expect(await runtime.files.exists(photoPath)).toBe(true);
});

test('the preview counts the changes and makes none', async () => {
  const runtime = await createTestRuntime({
    catches: [{ ...PIKE, photoFileName: null, updatedAt: EARLIER }],
  });
  const expectedData = await readUserData(runtime);

  const { plan } = await previewArchive(runtime, readBackupFixture());

  expect(plan).toMatchObject({
    merges: { catch: { added: [{ speciesId: 'perch' }], updated: [{ id: PIKE.id }] } },
    photoCount: 1,
  });
  expect(await readUserData(runtime)).toEqual(expectedData);
});

test('settings stay unless their restore is requested', async () => {
  const runtime = await createTestRuntime({ catches: [buildCatch()] });
  const expectedSettings = runtime.settings.getState().values;

  await restoreArchive(runtime, readBackupFixture());

  expect(runtime.settings.getState().values).toEqual(expectedSettings);
});

test('a restore into an empty log counts the file as the last backup', async () => {
  const runtime = await createTestRuntime();
  const originalSettings = runtime.settings.getState().values;

  await restoreArchive(runtime, readBackupFixture());

  expect(runtime.settings.getState().values).toEqual({
    ...originalSettings,
    lastBackupAt: '2026-09-12T07:41:00.000Z',
  });
});

test('a restore leaves nothing in the cache', async () => {
  const runtime = await createTestRuntime();

  await restoreArchive(runtime, readBackupFixture());

  expect(await listFileNames(runtime.files, runtime.files.cacheDirectory)).toEqual([]);
});

test('a backup that macOS has unpacked and compressed again gives the same data', async () => {
  const [expected, actual] = [await createTestRuntime(), await createTestRuntime()];
  const repackedArchive = editEntries(readBackupFixture(), entries => {
    for (const path of Object.keys(entries)) {
      entries[`Backup/${path}`] = entries[path];
      entries[`__MACOSX/Backup/._${path}`] = strToU8('metadata');
      Reflect.deleteProperty(entries, path);
    }
    entries['Backup/'] = new Uint8Array();
    entries['Backup/photos/.DS_Store'] = strToU8('metadata');
  });

  await restoreArchive(expected, readBackupFixture());
  await restoreArchive(actual, repackedArchive);

  expect(await readUserData(actual)).toEqual(await readUserData(expected));
});

describe('a failure changes nothing', () => {
  const rejectCall =
    (service, method, callNumber = 1) =>
    runtime => {
      const original = runtime[service][method].bind(runtime[service]);
      let callCount = 0;
      runtime[service][method] = (...parameters) =>
        ++callCount === callNumber ? Promise.reject(new Error('EIO')) : original(...parameters);
    };

  const rejectLastTable = ({ userDatabase }) =>
    userDatabase.execute(
      `ALTER TABLE imported_catalog ADD COLUMN guard INTEGER CONSTRAINT EIO CHECK (guard IS NOT NULL)`,
    );

  function rejectCommit({ userDatabase }) {
    const { runTransaction } = userDatabase;
    userDatabase.runTransaction = operation =>
      runTransaction(async transaction => {
        await operation(transaction);
        throw new Error('EIO');
      });
  }

  test.each([
    ['listing the entries', rejectCall('archiver', 'listEntries')],
    ['reading the free space', rejectCall('files', 'getFreeBytes')],
    ['creating the work directory', rejectCall('files', 'createDirectory')],
    ['unpacking', rejectCall('archiver', 'unpack')],
    ['reading the manifest', rejectCall('files', 'readText')],
    ['reading records', rejectCall('files', 'readText', 3)],
    ['comparing with the log', rejectCall('userDatabase', 'execute')],
    ['moving the second photo file', rejectCall('files', 'moveFile', 2)],
    ['writing the last table', rejectLastTable],
    ['writing the settings', rejectCall('settingsStorage', 'write')],
    ['committing', rejectCommit],
  ])('while %s', async (_, injectFailure) => {
    const runtime = await createTestRuntime({
      catches: [{ ...PIKE, photoFileName: 'stored.jpg', updatedAt: EARLIER }],
    });
    const expectedData = await readUserData(runtime);
    const expectedSettings = runtime.settings.getState().values;
    await injectFailure(runtime);

    await expect(
      restoreArchive(runtime, readBackupFixture(), { shouldRestoreSettings: true }),
    ).rejects.toThrow('EIO');

    expect(await readUserData(runtime)).toEqual(expectedData);
    expect(runtime.settings.getState().values).toEqual(expectedSettings);
    expect(await listFileNames(runtime.files, runtime.files.cacheDirectory)).toEqual([]);
  });
});

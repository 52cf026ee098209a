import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { FIXTURE_CATCHES } from '../../../../test/fixtures/fixtureData';
import {
  editEntries,
  editManifest,
  editRecords,
  readBackupFixture,
} from '../../../../test/support/backupArchive';
import { readUserData, restoreArchive } from '../../../../test/support/backupRuntime';
import { buildCatch } from '../../../../test/support/builders';
import { createTestRuntime, listFileNames } from '../../../../test/support/testRuntime';
import { ARCHIVE_LIMITS } from '../../../domain/backup/archiveLayout';

const ARCHIVE = readBackupFixture();
const { photoFileName } = FIXTURE_CATCHES[0];

function createRuntime() {
  return createTestRuntime({ catches: [buildCatch({ photoFileName: 'stored.jpg' })] });
}

async function expectRefusal(runtime, archive, code) {
  const expectedData = await readUserData(runtime);

  await expect(restoreArchive(runtime, archive)).rejects.toMatchObject({ code });

  expect(await readUserData(runtime)).toEqual(expectedData);
  expect(await listFileNames(runtime.files, runtime.files.cacheDirectory)).toEqual([]);
}

test('an archive that is truncated anywhere is refused', async () => {
  const runtime = await createRuntime();
  await fc.assert(
    fc.asyncProperty(fc.nat(ARCHIVE.length - 1), length =>
      expectRefusal(runtime, ARCHIVE.slice(0, length), 'unreadable'),
    ),
  );
});

test.each([
  ['a file that is no ZIP file', 'unreadable', strToU8('Datum;Art\n'.repeat(10))],
  ['a ZIP file without a manifest', 'foreign', zipSync({ 'holiday.jpg': strToU8('image') })],
  ["another app's manifest", 'foreign', zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['a manifest that is no JSON', 'foreign', zipSync({ 'manifest.json': strToU8('<html>') })],
  [
    'a newer version with another layout',
    'newerVersion',
    zipSync({ 'manifest.json': strToU8('{"format":"uferbuch-backup","version":999}') }),
  ],
  ['a manifest without a date', 'damaged', editManifest(ARCHIVE, json => delete json.createdAt)],
  ['a manifest without a table', 'damaged', editManifest(ARCHIVE, json => json.files.shift())],
  [
    'a missing photo',
    'damaged',
    editEntries(ARCHIVE, entries => Reflect.deleteProperty(entries, `photos/${photoFileName}`)),
  ],
  [
    'a cut photo',
    'damaged',
    editEntries(ARCHIVE, entries => (entries[`photos/${photoFileName}`] = new Uint8Array(3))),
  ],
  [
    'records that are no JSON',
    'damaged',
    editEntries(ARCHIVE, entries => entries['records/spot.json'].fill(0)),
  ],
  ['a repeated id', 'damaged', editRecords(ARCHIVE, 'spot', spots => spots.push(spots[0]))],
])('%s is refused as %s', async (_, code, archive) => {
  await expectRefusal(await createRuntime(), archive, code);
});

test.each(['../user.db', 'photos/../../user.db', '/app/data/user.db', '..\\user.db', 'C:/user.db'])(
  'the entry path %s is refused before unpacking',
  async entryPath => {
    const runtime = await createRuntime();
    const unpack = jest.spyOn(runtime.archiver, 'unpack');
    const archive = editEntries(ARCHIVE, entries => (entries[entryPath] = strToU8('content')));

    await expectRefusal(runtime, archive, 'unsafePath');

    expect(unpack).not.toHaveBeenCalled();
  },
);

test.each([
  ['fileCount', ARCHIVE_LIMITS.fileCount, 'jpg', 1],
  ['totalBytes', 2000, 'jpg', ARCHIVE_LIMITS.photoBytes],
  ['jsonBytes', 2, 'json', ARCHIVE_LIMITS.jsonBytes / 2],
  ['photoBytes', 1, 'jpg', ARCHIVE_LIMITS.photoBytes + 1],
])('an archive past %s is refused before unpacking', async (_, length, extension, sizeBytes) => {
  const runtime = await createRuntime();
  const unpack = jest.spyOn(runtime.archiver, 'unpack');
  jest
    .spyOn(runtime.archiver, 'listEntries')
    .mockResolvedValue([
      { path: 'manifest.json', sizeBytes: 100 },
      ...Array.from({ length }, (_item, index) => ({ path: `${index}.${extension}`, sizeBytes })),
    ]);

  await expectRefusal(runtime, ARCHIVE, 'tooLarge');

  expect(unpack).not.toHaveBeenCalled();
});

test('too little free space is refused before unpacking', async () => {
  const runtime = await createRuntime();
  const unpack = jest.spyOn(runtime.archiver, 'unpack');
  jest.spyOn(runtime.files, 'getFreeBytes').mockResolvedValue(1000);

  await expectRefusal(runtime, ARCHIVE, 'noSpace');

  expect(unpack).not.toHaveBeenCalled();
});

test.each([
  ['catch', { id: '../other' }, 'damaged'],
  ['catch', { id: '' }, 'damaged'],
  ['catch', { photoFileName: '../user.db' }, 'damaged'],
  ['catch', { photoFileName: 'thumbnail-stored.jpg' }, 'damaged'],
  ['catch', { photoFileName: 'stored.jpg' }, 'damaged'],
  ['catch', { photoFileName }, 'damaged'],
  ['catch', { speciesId: 'great-white-shark' }, 'unknownSpecies'],
  ['catch', { weightG: 0 }, 'damaged'],
  ['catch', { caughtAt: '2026-02-30T10:00:00.000Z' }, 'damaged'],
  ['catch', { updatedAt: '2026-09-01T12:00:00+02:00' }, 'damaged'],
  ['catch', { bait: 'x'.repeat(61) }, 'damaged'],
  ['spot', { lat: 91 }, 'damaged'],
  ['spot', { stateCode: 'XX' }, 'damaged'],
  ['card_progress', { box: 6 }, 'damaged'],
  ['exam_attempt', { paper: '{"areas":null}' }, 'damaged'],
  ['imported_catalog', { questions: 'not JSON' }, 'damaged'],
])('a record of %s with %j is refused as %s', async (tableName, changes, code) => {
  const archive = editRecords(ARCHIVE, tableName, records =>
    Object.assign(records.at(-1), changes),
  );

  await expectRefusal(await createRuntime(), archive, code);
});

test('an unknown key of a record never reaches the SQL', async () => {
  const runtime = await createTestRuntime();
  const archive = editRecords(ARCHIVE, 'spot', ([spot]) => (spot['id) VALUES (1) --'] = 1));

  await restoreArchive(runtime, archive);

  expect((await readUserData(runtime)).tables.spot).toHaveLength(1);
});

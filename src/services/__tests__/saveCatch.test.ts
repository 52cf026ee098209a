import { buildCatch } from '../../../test/support/builders';
import { createTestRuntime, listFileNames } from '../../../test/support/testRuntime';
import { findCatch } from '../../db/catchRepository';
import { listUsageCounters } from '../../db/usageRepository';
import { createCatchFormSchema, createFormFromCatch } from '../../domain/catchForm';
import { getPhotoDirectory, getStoredPhotoPaths, preparePhoto } from '../photoFiles';
import { deleteCatch } from '../deleteCatch';
import { saveCatch } from '../saveCatch';

const DISK_FULL = new Error('ENOSPC: no space left on device');
const ORIGINAL_FILES = ['old.jpg', 'thumbnail-old.jpg'];
const original = buildCatch({ photoFileName: 'old.jpg', bait: 'Spinner' });

async function setUp(settings = {}) {
  const runtime = await createTestRuntime({ catches: [original], settings });
  const newPhoto = {
    kind: 'prepared',
    ...(await preparePhoto(runtime, await runtime.imagePicker.pickImage())),
  };
  const schema = createCatchFormSchema(runtime.clock.now);
  return {
    runtime,
    newPhoto,
    save: changes =>
      saveCatch(
        runtime,
        schema.parse({ ...createFormFromCatch(original, 'en'), ...changes }),
        original,
      ),
    readCatch: () => findCatch(runtime.userDatabase, original.id),
    listPhotos: () => listFileNames(runtime.files, getPhotoDirectory(runtime.files)),
  };
}

function failCopy(failingIndex) {
  return ({ files }) => {
    const copyFile = files.copyFile.bind(files);
    let copyIndex = 0;
    files.copyFile = (...paths) =>
      copyIndex++ === failingIndex ? Promise.reject(DISK_FULL) : copyFile(...paths);
  };
}

test('changing only the bait keeps the photo', async () => {
  const { save, readCatch, listPhotos } = await setUp();

  await save({ bait: 'Worm' });

  expect(await readCatch()).toMatchObject({ bait: 'Worm', photoFileName: 'old.jpg' });
  expect(await listPhotos()).toEqual(ORIGINAL_FILES);
});

test('replacing the photo deletes the old files', async () => {
  const { save, newPhoto, readCatch, listPhotos } = await setUp();

  await save({ photo: newPhoto });

  const { photoFileName } = await readCatch();
  expect(await listPhotos()).toEqual([photoFileName, `thumbnail-${photoFileName}`].sort());
  expect(photoFileName).not.toBe('old.jpg');
});

test('the stored photo is the one resized to 1600 px', async () => {
  const { runtime, save, newPhoto, readCatch } = await setUp();

  await save({ photo: newPhoto });

  const { photoPath } = getStoredPhotoPaths(runtime.files, (await readCatch()).photoFileName);
  expect(await runtime.files.readText(photoPath)).toBe('gallery image @1600');
});

describe.each([
  ['writing the photo', failCopy(0)],
  ['writing the thumbnail', failCopy(1)],
  [
    'writing the row',
    ({ userDatabase }) => jest.spyOn(userDatabase, 'execute').mockRejectedValueOnce(DISK_FULL),
  ],
])('when %s fails', (_step, injectFailure) => {
  test('the earlier catch and its photo remain', async () => {
    const { runtime, save, newPhoto, readCatch, listPhotos } = await setUp();
    injectFailure(runtime);

    await expect(save({ photo: newPhoto, bait: 'Worm' })).rejects.toThrow('ENOSPC');

    expect(await readCatch()).toMatchObject(original);
    expect(await listPhotos()).toEqual(ORIGINAL_FILES);
  });

  test('a second attempt saves the new photo', async () => {
    const { runtime, save, newPhoto, readCatch } = await setUp();
    injectFailure(runtime);
    await expect(save({ photo: newPhoto })).rejects.toThrow('ENOSPC');

    await save({ photo: newPhoto });

    expect((await readCatch()).photoFileName).not.toBe('old.jpg');
  });
});

test('a failure to delete the replaced photo does not fail the save', async () => {
  const { runtime, save, newPhoto, readCatch } = await setUp();
  jest.spyOn(runtime.files, 'remove').mockRejectedValue(new Error('EACCES'));

  await save({ photo: newPhoto, bait: 'Worm' });

  expect((await readCatch()).bait).toBe('Worm');
});

test('deleting a catch deletes its photo', async () => {
  const { runtime, listPhotos } = await setUp();

  await deleteCatch(runtime, original);

  expect(await listPhotos()).toEqual([]);
});

test.each([
  [true, [{ event: 'catchSaved', count: 1 }]],
  [false, []],
])('with usageStatsOn %s the counters are %j', async (usageStatsOn, expectedCounters) => {
  const { runtime, save } = await setUp({ usageStatsOn });

  await save({});

  expect(await listUsageCounters(runtime.userDatabase)).toEqual(expectedCounters);
});

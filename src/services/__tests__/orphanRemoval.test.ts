import { setTimeout as sleep } from 'node:timers/promises';
import { createArchive, restoreArchive } from '../../../test/support/backupRuntime';
import { buildCatch } from '../../../test/support/builders';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createTestRuntime, listFileNames } from '../../../test/support/testRuntime';
import { createCatchFormSchema, createFormFromCatch } from '../../domain/catchForm';
import { getPhotoDirectory, preparePhoto } from '../photoFiles';
import { saveCatch } from '../saveCatch';
import { startApp } from '../startApp';

/** Starts the app; its search for orphans lists the photo directory only after `operation` has begun. */
async function listPhotosAfterEarlyOperation(operation) {
  const services = await createFakeServices();
  const { files } = services;
  jest.spyOn(files, 'listDirectory').mockImplementationOnce(async directory => {
    await sleep(200);
    return files.listDirectory(directory);
  });
  const { runtime } = await startApp(services);
  await operation(runtime);
  await runtime.orphanRemoval;
  return listFileNames(files, getPhotoDirectory(files));
}

test('the app starts while the photo directory is still being listed', async () => {
  const services = await createFakeServices();
  jest.spyOn(services.files, 'listDirectory').mockReturnValue(new Promise(() => {}));

  expect((await startApp(services)).status).toBe('ready');
});

test('a photo that is saved during the search for orphans is kept', async () => {
  const fileNames = await listPhotosAfterEarlyOperation(async runtime => {
    const photo = await preparePhoto(runtime, await runtime.imagePicker.pickImage());
    const values = createCatchFormSchema(runtime.clock.now).parse({
      ...createFormFromCatch(buildCatch(), 'en'),
      photo: { kind: 'prepared', ...photo },
    });
    await saveCatch(runtime, values, null);
  });

  expect(fileNames).toHaveLength(2);
});

test('a photo that is restored during the search for orphans is kept', async () => {
  const source = await createTestRuntime({ catches: [buildCatch({ photoFileName: 'pike.jpg' })] });
  const archive = await createArchive(source);

  const fileNames = await listPhotosAfterEarlyOperation(runtime =>
    restoreArchive(runtime, archive),
  );

  expect(fileNames).toEqual(['pike.jpg', 'thumbnail-pike.jpg']);
});

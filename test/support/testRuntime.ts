import { upsertCatches } from '../../src/db/catchRepository';
import { upsertSpots } from '../../src/db/spotRepository';
import { getStoredPhotoPaths } from '../../src/services/photoFiles';
import { startApp } from '../../src/services/startApp';
import { createFakeServices } from './fakeServices';

/** Starts the app's services without its screens. A second call simulates a restart. */
export async function startRuntime(services) {
  const result = await startApp(services);
  if (result.status !== 'ready') {
    throw new Error(`startApp failed: ${result.details}`);
  }
  await result.runtime.orphanRemoval;
  return result.runtime;
}

/** A runtime on fake services whose database holds `catches`, with their photos, and `spots`. */
export async function createTestRuntime({ catches = [], spots = [], ...serviceOptions } = {}) {
  const runtime = await startRuntime(await createFakeServices(serviceOptions));
  await upsertSpots(runtime.userDatabase, spots);
  await upsertCatches(runtime.userDatabase, catches);
  for (const { photoFileName } of catches.filter(record => record.photoFileName)) {
    const { photoPath, thumbnailPath } = getStoredPhotoPaths(runtime.files, photoFileName);
    await runtime.files.writeText(photoPath, `photo ${photoFileName}`);
    await runtime.files.writeText(thumbnailPath, `thumbnail ${photoFileName}`);
  }
  return runtime;
}

export async function listFileNames(files, directory) {
  return (await files.listDirectory(directory)).map(entry => entry.name).sort();
}

import { buildCatch, buildSpot } from '../../../test/support/builders';
import { createTestRuntime, listFileNames } from '../../../test/support/testRuntime';
import { listUsageCounters } from '../../db/usageRepository';
import { deleteAllData } from '../deleteAllData';
import { getPhotoDirectory } from '../photoFiles';
import { recordUsage } from '../recordUsage';

test('deleted rows are not readable in the database file', async () => {
  const runtime = await createTestRuntime({ spots: [buildSpot({ name: 'Secret pool' })] });
  const readDatabaseFile = () => runtime.files.readText(runtime.databases.userDatabasePath);
  expect(await readDatabaseFile()).toContain('Secret pool');

  await deleteAllData(runtime);

  expect(await readDatabaseFile()).not.toContain('Secret pool');
});

test('cached exports are deleted', async () => {
  const runtime = await createTestRuntime();
  await runtime.pdfRenderer.render('<html></html>', 'log.pdf');

  await deleteAllData(runtime);

  expect(await listFileNames(runtime.files, runtime.files.cacheDirectory)).toEqual([]);
});

test('usage counters are deleted', async () => {
  const runtime = await createTestRuntime();
  await recordUsage(runtime, 'catchSaved');

  await deleteAllData(runtime);

  expect(await listUsageCounters(runtime.userDatabase)).toEqual([]);
});

test('the photos are deleted even if the database file cannot be rewritten', async () => {
  const runtime = await createTestRuntime({ catches: [buildCatch({ photoFileName: 'a.jpg' })] });
  jest.spyOn(runtime.userDatabase, 'execute').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(deleteAllData(runtime)).rejects.toThrow('SQLITE_FULL');

  expect(await listFileNames(runtime.files, getPhotoDirectory(runtime.files))).toEqual([]);
});

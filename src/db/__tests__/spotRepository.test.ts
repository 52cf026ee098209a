import { buildCatch, buildSpot } from '../../../test/support/builders';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { findCatch } from '../catchRepository';
import { deleteSpot, findBestSpotCatch } from '../spotRepository';

test('a deleted spot leaves its last name and its id in its catches', async () => {
  const spot = buildSpot({ name: 'New name' });
  const record = buildCatch({ spotId: spot.id, spotName: 'Old name' });
  const { userDatabase } = await createTestRuntime({ spots: [spot], catches: [record] });

  await deleteSpot(userDatabase, spot.id);

  expect(await findCatch(userDatabase, record.id)).toMatchObject({
    spotId: spot.id,
    spotName: 'New name',
  });
});

test('the best catch is the longest one at that spot', async () => {
  const catches = [
    buildCatch({ spotId: 'jetty' }),
    buildCatch({ spotId: 'jetty', lengthCm: 60 }),
    buildCatch({ spotId: 'jetty', lengthCm: 40, weightG: 9000 }),
    buildCatch({ spotId: 'weir', lengthCm: 90 }),
  ];
  const { userDatabase } = await createTestRuntime({ catches });

  expect((await findBestSpotCatch(userDatabase, 'jetty')).lengthCm).toBe(60);
});

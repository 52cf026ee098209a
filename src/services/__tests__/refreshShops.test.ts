import { MUNICH } from '../../../test/support/fakeServices';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { listShopRefreshes, listShops } from '../../db/shopRepository';
import { roundToGridCell } from '../../domain/geography';
import { DAY_MS } from '../../domain/localTime';
import { REGION_CAPITALS } from '../../domain/region';
import { refreshShops } from '../refreshShops';

const SHOP = { placeId: 'a1', name: 'Tackle box', ...MUNICH, address: 'Quay 1' };

/** The first refresh in Munich replies with `shops`, and every later one is empty. */
async function createRefreshedRuntime(shops = [SHOP]) {
  const nearby = jest.fn().mockResolvedValueOnce(shops).mockResolvedValue([]);
  const runtime = await createTestRuntime({ shopSource: { nearby } });
  await refreshShops(runtime, MUNICH);
  const advanceClock = durationMs =>
    runtime.device.time.setTime(runtime.device.time.getTime() + durationMs);
  return { runtime, nearby, advanceClock };
}

test('the source gets the centre of the cell, not the position', async () => {
  const { nearby } = await createRefreshedRuntime();

  const cell = roundToGridCell(MUNICH);
  expect(nearby).toHaveBeenCalledWith(cell.lat, cell.lon, 25);
});

test.each([
  ['shops', [SHOP]],
  ['no shops', []],
])('a cell that replied with %s is not requested again within 24 hours', async (_name, shops) => {
  const { runtime, nearby, advanceClock } = await createRefreshedRuntime(shops);

  advanceClock(DAY_MS - 1);
  await refreshShops(runtime, { ...MUNICH, lat: MUNICH.lat + 0.001 });

  expect(nearby).toHaveBeenCalledTimes(1);
});

test.each([
  ['24 hours later', DAY_MS],
  ['after the clock is set back by a year', -365 * DAY_MS],
])('%s, a shop that the reply lacks is removed', async (_name, durationMs) => {
  const { runtime, advanceClock } = await createRefreshedRuntime();

  advanceClock(durationMs);
  await refreshShops(runtime, MUNICH);

  expect(await listShops(runtime.userDatabase)).toEqual([]);
});

test('a distant cell is requested at once and keeps the earlier shops', async () => {
  const { runtime, nearby } = await createRefreshedRuntime();

  await refreshShops(runtime, REGION_CAPITALS.HH);

  expect(nearby).toHaveBeenCalledTimes(2);
  expect(await listShops(runtime.userDatabase)).toMatchObject([SHOP]);
});

test('a failed request keeps the cache', async () => {
  const { runtime, nearby, advanceClock } = await createRefreshedRuntime();
  const cachedShops = await listShops(runtime.userDatabase);
  nearby.mockRejectedValue(new Error('timeout'));

  advanceClock(DAY_MS);
  await expect(refreshShops(runtime, MUNICH)).rejects.toThrow('timeout');

  expect(await listShops(runtime.userDatabase)).toEqual(cachedShops);
});

test('a refresh forgets the cells of earlier days', async () => {
  const { runtime, advanceClock } = await createRefreshedRuntime();

  advanceClock(DAY_MS);
  await refreshShops(runtime, REGION_CAPITALS.HH);

  expect(await listShopRefreshes(runtime.userDatabase)).toMatchObject([
    roundToGridCell(REGION_CAPITALS.HH),
  ]);
});

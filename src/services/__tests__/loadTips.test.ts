import { createTestRuntime, startRuntime } from '../../../test/support/testRuntime';
import { replaceConditionsEntry, replaceDailyTip } from '../../db/conditionsRepository';
import { REGION_CAPITALS } from '../../domain/region';
import { loadTips } from '../loadTips';
import { refreshWeather } from '../refreshWeather';

const LOCATION = { ...REGION_CAPITALS.BY, capitalOf: 'BY' };

async function loadDailyTipId(runtime, options) {
  return (await loadTips(runtime, options)).dailyTipId;
}

test('the tip stays until local midnight, across a restart and new weather', async () => {
  const runtime = await createTestRuntime({ time: '2026-09-12T00:00+02:00' });
  const tipId = await loadDailyTipId(runtime);

  runtime.device.time = new Date('2026-09-12T23:59+02:00');
  await refreshWeather(runtime, LOCATION);

  expect(await loadDailyTipId(await startRuntime(runtime))).toBe(tipId);
});

test('the tip changes at local midnight', async () => {
  const runtime = await createTestRuntime({ time: '2026-09-12T23:59+02:00' });
  const tipId = await loadDailyTipId(runtime);

  runtime.device.time = new Date('2026-09-13T00:00+02:00');

  expect(await loadDailyTipId(runtime)).not.toBe(tipId);
});

test('a tip selected while the weather is pending is replaced by a weather tip', async () => {
  const runtime = await createTestRuntime();
  await loadTips(runtime, { isWeatherPending: true });

  await refreshWeather(runtime, LOCATION);

  expect(await loadDailyTipId(runtime)).toMatch(/^falling/);
});

test('stale weather does not select the tip', async () => {
  const runtime = await createTestRuntime();
  await refreshWeather(runtime, LOCATION);

  runtime.device.time = new Date('2026-09-12T17:41+02:00');

  expect(await loadDailyTipId(runtime)).toMatch(/^newMoon/);
});

test('a stored species tip is replaced when the new home state protects the species', async () => {
  const runtime = await createTestRuntime();
  await replaceDailyTip(runtime.userDatabase, { date: '2026-09-12', tipId: 'summerBarbel' });
  expect(await loadDailyTipId(runtime)).toBe('summerBarbel');

  await runtime.settings.getState().update({ homeState: 'BE' });

  expect(await loadDailyTipId(runtime)).not.toBe('summerBarbel');
});

test('a stored tip that no longer exists is replaced', async () => {
  const runtime = await createTestRuntime();
  await replaceDailyTip(runtime.userDatabase, { date: '2026-09-12', tipId: 'removedTip' });

  expect(await loadDailyTipId(runtime)).toMatch(/^newMoon/);
});

test('an entry adds a tip and keeps the daily tip', async () => {
  const runtime = await createTestRuntime();
  const dailyTipId = await loadDailyTipId(runtime);

  await replaceConditionsEntry(runtime.userDatabase, {
    pressure: 'stable',
    wind: 'storm',
    cloud: 'clear',
    enteredAt: runtime.clock.now().toISOString(),
  });

  expect(await loadTips(runtime)).toEqual({
    dailyTipId,
    entryTipId: expect.stringMatching(/^storm/),
  });
});

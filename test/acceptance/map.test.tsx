import { screen, waitFor } from '@testing-library/react-native';
import { FIXED_SHOP_SOURCE } from '../../dev/standIns/fixedSources';
import { listSpots } from '../../src/db/spotRepository';
import { refreshShops } from '../../src/services/refreshShops';
import { buildCatch, buildSpot } from '../support/builders';
import { MUNICH } from '../support/fakeServices';
import { pressPin, renderMap, sendPageMessage } from '../support/mapApp';
import { enterText, launchApp, openTab, press } from '../support/renderApp';
import { createTestRuntime } from '../support/testRuntime';

test('acceptance 7: a long press saves a spot with 4 stars, which can be deleted', async () => {
  const { findLastMessage, userDatabase } = await renderMap();

  await sendPageMessage({ type: 'longPressed', position: { lat: 47.9, lon: 11.3 } });
  await enterText('Name', 'Reed edge');
  await press('4 stars', 'radio');
  await press('Save');

  expect(await screen.findByRole('img', { name: '4 stars' })).toBeOnTheScreen();
  expect(findLastMessage('setSpots').spots).toMatchObject([
    { name: 'Reed edge', rating: 4, lat: 47.9, lon: 11.3 },
  ]);

  await press('Edit spot');
  await press('Delete spot');
  await press('Delete');

  await waitFor(() => expect(findLastMessage('setSpots').spots).toEqual([]));
  expect(await listSpots(userDatabase)).toEqual([]);
});

test('acceptance 8: with location denied, shops are hidden, even cached ones', async () => {
  const nearby = jest.fn(FIXED_SHOP_SOURCE.nearby);
  const runtime = await createTestRuntime({ shopSource: { nearby }, spots: [buildSpot()] });
  await refreshShops(runtime, MUNICH);
  runtime.device.permissions.location = 'blocked';
  const { device } = await launchApp(runtime);

  await openTab('Map');
  await sendPageMessage({ type: 'ready' });
  await press('Shops', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Shops' })).not.toBeChecked();
  expect(device.sentPageMessages.flatMap(message => message.shops ?? [])).toEqual([]);
  expect(nearby).toHaveBeenCalledTimes(1);
});

test('the open spot sheet follows an added, an edited and a deleted catch', async () => {
  const spot = buildSpot();
  await renderMap({
    spots: [spot],
    catches: [buildCatch({ spotId: spot.id, speciesId: 'perch', lengthCm: 30 })],
  });
  await pressPin('spot', spot.id);

  await press('Log a catch here');
  await press('Pike', 'radio');
  await enterText('Length', '70');
  await press('Save');
  await press(/^Pike, 70 cm/);
  await press('Edit');
  await enterText('Length', '75');
  await press('Save');
  await press('Back');
  await press(/^Pike, 75 cm/);
  await press('Delete catch');
  await press('Delete');

  expect(await screen.findByRole('button', { name: /^Perch, 30 cm/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Old jetty')).toHaveTextContent(/Catches1Species1Longest30/);
});

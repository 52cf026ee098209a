import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OFFLINE_SOURCES } from '../../../../dev/standIns/fixedSources';
import { buildSpot } from '../../../../test/support/builders';
import { MUNICH } from '../../../../test/support/fakeServices';
import { pressPin, renderMap, sendPageMessage } from '../../../../test/support/mapApp';
import { press } from '../../../../test/support/renderApp';

const KIEL_VIEW = { center: { lat: 54.3, lon: 10.1 }, zoom: 9 };

async function pressWater({ findLastMessage }, name) {
  await pressPin(
    'water',
    findLastMessage('setWaters').waters.find(water => water.name === name).id,
  );
}

test('without the permission, the map opens at the home state and does not prompt', async () => {
  const { findLastMessage, permissions } = await renderMap({
    locationStatus: 'requestable',
    settings: { homeState: 'BE' },
  });

  expect(findLastMessage('setView').center).toEqual({
    lat: expect.closeTo(52.5, 0),
    lon: expect.closeTo(13.4, 0),
  });
  expect(permissions.request).not.toHaveBeenCalled();
});

test('with the permission, the map opens at the user', async () => {
  const { findLastMessage } = await renderMap();

  await waitFor(() => expect(findLastMessage('setView').center).toEqual(MUNICH));
});

test('a late GPS fix does not move a view that the user has chosen', async () => {
  let resolveFix;
  const fix = new Promise(resolve => (resolveFix = resolve));
  const { findLastMessage } = await renderMap({ location: { getCurrentPosition: () => fix } });
  await sendPageMessage({ type: 'viewChanged', ...KIEL_VIEW });

  await act(async () => resolveFix(MUNICH));

  await waitFor(() => expect(findLastMessage('setUserPosition').position).toEqual(MUNICH));
  expect(findLastMessage('setView').center).not.toEqual(MUNICH);
});

test('after its process dies, the page gets the last view and all pins again', async () => {
  const { device, findLastMessage } = await renderMap({
    locationStatus: 'blocked',
    spots: [buildSpot()],
  });
  await sendPageMessage({ type: 'viewChanged', ...KIEL_VIEW });
  const terminatedView = screen.getByTestId('webPage');

  fireEvent(terminatedView, 'terminated');
  device.sentPageMessages.length = 0;
  await sendPageMessage({ type: 'ready' });

  expect(terminatedView).not.toBeOnTheScreen();
  expect(device.sentPageMessages.slice(0, 2)).toMatchObject([
    { type: 'setAppearance' },
    { type: 'setView', ...KIEL_VIEW },
  ]);
  expect(findLastMessage('setWaters').waters).toHaveLength(890);
  await waitFor(() => expect(findLastMessage('setSpots').spots).toHaveLength(1));
});

test('a malformed page message is ignored', async () => {
  await renderMap();

  await sendPageMessage({ type: 'longPressed', position: { lat: 'north' } });

  expect(screen.getByRole('button', { name: 'Add here' })).toBeOnTheScreen();
});

test('missing tiles show the banner', async () => {
  await renderMap();

  await sendPageMessage({ type: 'tileStatusChanged', hasMissingTiles: true });

  expect(screen.getByText('Map tiles offline')).toBeOnTheScreen();
});

test('a chip hides its layer', async () => {
  const { findLastMessage } = await renderMap();

  await press('Waters', 'checkbox');

  expect(findLastMessage('setLayerVisibility').visibility).toEqual({
    water: false,
    spot: true,
    shop: true,
  });
});

test('a German water shows its facts, the permit notice and a link to the rules', async () => {
  await pressWater(await renderMap(), 'Chiemsee');

  expect(await screen.findByText(/^Lake · Bavaria · \d+ km away$/)).toBeOnTheScreen();
  expect(screen.getByText('You need a permit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Rules in Bavaria/ })).toBeOnTheScreen();
});

test('a water abroad links to no German rules', async () => {
  await pressWater(await renderMap(), 'Neusiedler See');

  expect(await screen.findByText('German rules do not apply here')).toBeOnTheScreen();
});

test('a shop shows its address and the age of its data', async () => {
  await renderMap();

  await pressPin('shop', 'sample-2');

  expect(await screen.findByText('Am Hafen 3')).toBeOnTheScreen();
  expect(screen.getByText(/^Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test.each([
  ['Shops load once you are online.', OFFLINE_SOURCES],
  ['No tackle shop is listed within 25 km.', { shopSource: { nearby: async () => [] } }],
  [
    'Shops load once your position is known.',
    { location: { getCurrentPosition: () => Promise.reject(new Error('timeout')) } },
  ],
])('the empty shop layer says "%s"', async (expectedText, options) => {
  await renderMap(options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('without an endpoint, the shop layer says so and does not prompt for the location', async () => {
  const { permissions } = await renderMap({ shopSource: null, locationStatus: 'requestable' });

  await press('Shops', 'checkbox');

  expect(await screen.findByText('This version has no shop directory.')).toBeOnTheScreen();
  expect(permissions.request).not.toHaveBeenCalled();
});

test('the spot list centres the map on a spot and opens its sheet', async () => {
  const { findLastMessage } = await renderMap({
    spots: [buildSpot({ rating: 3, note: 'Best at dusk' })],
  });

  await press('My spots');
  await press('Old jetty, 3 stars, Bavaria');

  expect(await screen.findByText('Best at dusk')).toBeOnTheScreen();
  expect(findLastMessage('setView').center).toEqual({ lat: 47.91, lon: 11.29 });
});

test('a spot opens the guide in its own state', async () => {
  const spot = buildSpot({ stateCode: 'HE' });
  await renderMap({ spots: [spot] });
  await pressPin('spot', spot.id);

  await press(/^Rules in Hesse/);

  expect(await screen.findByRole('button', { name: 'State: Hesse' })).toBeOnTheScreen();
});

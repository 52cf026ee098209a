import { screen } from '@testing-library/react-native';
import { buildSpot } from '../../../../test/support/builders';
import { MUNICH } from '../../../../test/support/fakeServices';
import { pressPin, renderMap, sendPageMessage } from '../../../../test/support/mapApp';
import { enterText, pickOption, press, renderApp } from '../../../../test/support/renderApp';
import { listSpots } from '../../../db/spotRepository';

async function openEditorAtChiemsee(options) {
  const app = await renderMap(options);
  await sendPageMessage({ type: 'longPressed', position: { lat: 47.87, lon: 12.43 } });
  return app;
}

async function openEditorFromList(options) {
  const app = await renderMap(options);
  await press('My spots');
  await press('Add your first spot');
  return app;
}

/** Returns the only spot in the database. */
async function saveNamedSpot({ userDatabase }) {
  await enterText('Name', 'Reed edge');
  await press('Save');
  await screen.findByRole('heading', { name: 'Reed edge' });
  const spots = await listSpots(userDatabase);
  expect(spots).toHaveLength(1);
  return spots[0];
}

test('an empty form names what is missing', async () => {
  await openEditorFromList();

  await press('Save');

  expect(await screen.findByText('Give the spot a name.')).toBeOnTheScreen();
  expect(screen.getByText('Use your current position or place a pin.')).toBeOnTheScreen();
});

test('the suggested water can be linked', async () => {
  const app = await openEditorAtChiemsee();

  await press('Link Chiemsee');

  expect((await saveNamedSpot(app)).waterId).toMatch(/chiemsee/);
});

test('the suggested state can be corrected', async () => {
  const app = await openEditorAtChiemsee();

  await pickOption('State', 'ABROAD');

  expect((await saveNamedSpot(app)).stateCode).toBe('ABROAD');
});

test('"Add here" at a water takes its position and links it', async () => {
  const app = await renderMap();
  await pressPin('water', 'at-1-neusiedler-see');

  await press('Add here');

  expect(await saveNamedSpot(app)).toMatchObject({
    waterId: 'at-1-neusiedler-see',
    lat: 47.8597,
    stateCode: 'ABROAD',
  });
});

test('"Add here" at a water suggests its name', async () => {
  await renderMap();
  await pressPin('water', 'at-1-neusiedler-see');

  await press('Add here');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Neusiedler See');
});

test('with location blocked, "Current position" is disabled and a pin still works', async () => {
  const app = await openEditorFromList({ locationStatus: 'blocked' });
  expect(
    await screen.findByRole('button', { name: 'Current position', disabled: true }),
  ).toBeOnTheScreen();

  await press('Place pin');
  await sendPageMessage({ type: 'mapPressed', position: { lat: 51.05, lon: 13.74 } });
  await press('Use this position');
  await screen.findByText('51.0500, 13.7400');

  expect(await saveNamedSpot(app)).toMatchObject({ lat: 51.05, lon: 13.74, stateCode: 'SN' });
});

test('an edit keeps the id and the other fields', async () => {
  const spot = buildSpot({ rating: 2, note: 'Best at dusk' });
  const app = await renderMap({ spots: [spot] });
  await pressPin('spot', spot.id);

  await press('Edit spot');

  expect(await saveNamedSpot(app)).toEqual({
    ...spot,
    name: 'Reed edge',
    updatedAt: app.clock.now().toISOString(),
  });
});

test.each([
  ['across the lake keeps', { lat: 47.85, lon: 12.5 }, '47.8500, 12.5000', 'de-by-chiemsee'],
  ['to Hamburg removes', { lat: 53.55, lon: 9.99 }, '53.5500, 9.9900', null],
])('a move %s the linked water', async (_description, position, positionText, expectedWaterId) => {
  const spot = buildSpot({ lat: 47.88, lon: 12.38, waterId: 'de-by-chiemsee' });
  const app = await renderMap({ spots: [spot] });
  await pressPin('spot', spot.id);
  await press('Edit spot');

  await press('Place pin');
  await sendPageMessage({ type: 'mapPressed', position });
  await press('Use this position');
  await screen.findByText(positionText);

  expect((await saveNamedSpot(app)).waterId).toBe(expectedWaterId);
});

test('closing with typed text asks first', async () => {
  await openEditorAtChiemsee();
  await enterText('Name', 'Reed edge');

  await press('Close');

  expect(await screen.findByText('Discard your entries?')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the entries', async () => {
  const { userDatabase } = await openEditorAtChiemsee();
  await enterText('Name', 'Reed edge');
  await userDatabase.execute('PRAGMA query_only = ON');

  await press('Save');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reed edge');
});

test('a spot created for a catch returns to the catch editor, selected', async () => {
  const { userDatabase } = await renderApp();
  await press('New catch');
  await press('Spot');
  await press('New spot');

  await enterText('Name', 'Reed edge');
  await press('Current position');
  await screen.findByText('48.1370, 11.5750');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Spot, Reed edge' })).toBeOnTheScreen();
  expect(await listSpots(userDatabase)).toMatchObject([MUNICH]);
});

import { screen } from '@testing-library/react-native';
import { buildSpot } from '../../../../test/support/builders';
import { LOCATION_WITHOUT_FIX } from '../../../../test/support/fakeServices';
import { enterText, pickOption, press, renderApp } from '../../../../test/support/renderApp';

async function enterCatch(speciesName, length = '') {
  await press('New catch');
  await press('All species');
  await enterText('Search species', speciesName);
  await press(speciesName, 'radio');
  await enterText('Length', length);
}

async function enterPike(length) {
  await press('New catch');
  await press('Pike', 'radio');
  await enterText('Length', length);
}

async function selectSpot(name) {
  await press('Spot');
  await press(name, 'radio');
}

test('a fish of exactly the minimum size shows the rule without a warning', async () => {
  await renderApp();

  await enterPike('50');

  expect(await screen.findByText('State rule in Bavaria')).toBeOnTheScreen();
});

test('a fish above the maximum size shows a warning', async () => {
  await renderApp({ settings: { homeState: 'HH' } });

  await enterPike('80,5');

  expect(await screen.findByText('5.5 cm above the maximum size')).toBeOnTheScreen();
});

test('the closed season starts on the local day, while it is still the day before in UTC', async () => {
  await renderApp({ time: '2027-02-15T00:30:00+01:00' });

  await enterPike('');

  expect(await screen.findByText('In the closed season')).toBeOnTheScreen();
});

test('a regionally protected species is marked as both', async () => {
  await renderApp();

  await enterCatch('Zingel');

  expect(await screen.findByText('Protected all year')).toBeOnTheScreen();
  expect(screen.getByText('Regional rule')).toBeOnTheScreen();
});

test('a missing rule reads as unknown, not as allowed', async () => {
  await renderApp({ settings: { homeState: 'TH' } });

  await enterCatch('Sea lamprey');

  expect(await screen.findByText(/That does not mean that you may keep it/)).toBeOnTheScreen();
});

test('conflicting sources are marked', async () => {
  await renderApp({ settings: { homeState: 'RP' } });

  await enterPike('60');

  expect(await screen.findByText('Sources conflict')).toBeOnTheScreen();
});

test('the rule’s note shows even without a warning', async () => {
  const { catalog } = await renderApp();

  await enterPike('60');

  expect(await screen.findByText(catalog.findRule('pike', 'BY').note.en)).toBeOnTheScreen();
});

test('a spot in another state is checked before the home state', async () => {
  await renderApp({ spots: [buildSpot({ name: 'Alster', stateCode: 'HH' })] });
  await enterPike('47');

  await selectSpot('Alster');

  const [firstTitle, secondTitle] = await screen.findAllByText(/State rule|below the minimum/);
  expect(firstTitle).toHaveTextContent('State rule in Hamburg');
  expect(secondTitle).toHaveTextContent('3 cm below the minimum size');
});

test('the user can correct the state', async () => {
  await renderApp();
  await enterPike('60');

  await pickOption('State', 'HE');

  expect(await screen.findByText('Where you caught it: Hesse')).toBeOnTheScreen();
});

test('a position abroad says that German rules do not apply', async () => {
  await renderApp({ location: { getCurrentPosition: async () => ({ lat: 48.208, lon: 16.373 }) } });
  await enterPike('60');

  await press('Current position');

  expect(await screen.findByText('German rules do not apply here')).toBeOnTheScreen();
});

test('with Austria as home no German rule is applied', async () => {
  await renderApp({ settings: { homeState: 'AT' }, location: LOCATION_WITHOUT_FIX });

  await enterPike('20');

  expect(await screen.findByText('No rule checked')).toBeOnTheScreen();
  expect(screen.queryByText(/minimum size/)).toBeNull();
});

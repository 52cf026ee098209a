import { screen } from '@testing-library/react-native';
import { LOCATION_WITHOUT_FIX } from '../../../../test/support/fakeServices';
import { press, renderApp } from '../../../../test/support/renderApp';

const COAST_WARNING = 'Coast: rule unknown';
const AT_SEA = { location: { getCurrentPosition: async () => ({ lat: 54.24, lon: 12.05 }) } };

async function enterPike(options) {
  await renderApp(options);
  await press('New catch');
  await press('Pike', 'radio');
}

test('a catch at sea labels the state’s rule as inland, and the coastal rule as unknown', async () => {
  await enterPike(AT_SEA);

  await press('Current position');

  expect(await screen.findByText(/^Inland rule in Mecklenburg/)).toBeOnTheScreen();
  expect(screen.getByText(COAST_WARNING)).toBeOnTheScreen();
});

test('a catch without a position warns in a coastal home state', async () => {
  await enterPike({ settings: { homeState: 'SH' }, location: LOCATION_WITHOUT_FIX });

  expect(await screen.findByText(COAST_WARNING)).toBeOnTheScreen();
});

test('a catch in an inland state does not warn, although the home state is coastal', async () => {
  await enterPike({ settings: { homeState: 'SH' } });

  await press('Current position');

  await screen.findByText('State rule in Bavaria');
  expect(screen.queryByText(COAST_WARNING)).toBeNull();
});

test('a scan at sea warns in the result and in the profile', async () => {
  await renderApp(AT_SEA);
  await press('Scan');
  await press('Take photo');
  await screen.findByText(COAST_WARNING);

  await press('Details: Pike');

  await screen.findByRole('button', { name: 'Log this catch' });
  expect(screen.getByText(COAST_WARNING)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildCatch } from '../../../test/support/builders';
import { openTab, press, renderApp } from '../../../test/support/renderApp';

async function openStatistics() {
  await renderApp({ catches: [buildCatch()] });
  await openTab('Log');
  await press('Statistics');
  await screen.findByText('By month');
}

test('only the open tab is selected', async () => {
  await renderApp();

  await openTab('Log');

  expect(await screen.findByRole('button', { name: 'Log', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Home' })).not.toBeSelected();
});

test('a tab keeps its open screen while another tab is in front', async () => {
  await openStatistics();
  await openTab('Home');

  await openTab('Log');

  expect(await screen.findByText('By month')).toBeOnTheScreen();
});

test('pressing the open tab returns to its first screen', async () => {
  await openStatistics();

  await openTab('Log');

  expect(await screen.findByRole('heading', { name: 'Catch log' })).toBeOnTheScreen();
  expect(screen.queryByText('By month')).not.toBeOnTheScreen();
});

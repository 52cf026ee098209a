import { screen, waitFor } from '@testing-library/react-native';
import { buildCatch, buildSpot } from '../../../../test/support/builders';
import { openTab, press, renderApp } from '../../../../test/support/renderApp';

const SPOT = buildSpot({ name: 'Weir' });
const CATCHES = [
  buildCatch({ lengthCm: 70, spotId: SPOT.id }),
  buildCatch({ lengthCm: 60 }),
  buildCatch({ speciesId: 'carp', caughtAt: '2025-05-01T04:30:00.000Z' }),
];

async function openStatistics(catches = CATCHES) {
  await renderApp({ catches, spots: [SPOT] });
  await openTab('Log');
  await press('Statistics');
}

test('an empty log offers a new catch', async () => {
  await openStatistics([]);

  expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New catch' })).toBeOnTheScreen();
});

test('the charts by month and hour have text alternatives', async () => {
  await openStatistics();

  expect(await screen.findByLabelText('By month. May: 1, September: 2')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('By time of day. 6:00–7:00: 1, 12:00–13:00: 2'),
  ).toBeOnTheScreen();
});

test('a year limits the charts to its catches', async () => {
  await openStatistics();

  await press('2025', 'checkbox');

  expect(await screen.findByLabelText('By month. May: 1')).toBeOnTheScreen();
});

test.each([
  ['Carp, 1 catch', /^Carp, 1 May/],
  ['Weir, 1 catch', /^Pike, 70/],
])('a tap on "%s" opens the filtered log', async (barName, expectedRowName) => {
  await openStatistics();

  await press(barName);

  await screen.findByRole('checkbox', { name: 'All', checked: false });
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^(Carp|Pike),/ })).toHaveLength(1),
  );
  expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
});

test('the filtered log keeps the chosen year', async () => {
  await openStatistics([...CATCHES, buildCatch({ speciesId: 'carp' })]);
  await press('2025', 'checkbox');
  await screen.findByLabelText('By month. May: 1');

  await press('Carp, 1 catch');

  await screen.findByRole('checkbox', { name: 'All', checked: false });
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Carp,/ })).toHaveLength(1));
});

test('a long chart shows its first bars, and the others on request', async () => {
  await openStatistics([...'abcdefg'].map(letter => buildCatch({ bait: `Bait ${letter}` })));
  expect(await screen.findAllByText(/^Bait /)).toHaveLength(5);

  await press('By bait: Show 2 more');

  expect(screen.getAllByText(/^Bait /)).toHaveLength(7);
});

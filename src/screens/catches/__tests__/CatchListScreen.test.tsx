import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCatch, buildSpot } from '../../../../test/support/builders';
import { enterText, openTab, press, renderApp } from '../../../../test/support/renderApp';

const spot = buildSpot({ name: 'Weir' });
const catches = [
  buildCatch({ speciesId: 'pike', lengthCm: 70, caughtAt: '2026-08-20T10:00:00.000Z' }),
  buildCatch({ speciesId: 'perch', lengthCm: 30, spotId: spot.id }),
];

async function expectRows(expectedNames) {
  await waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /^(Pike|Perch),/ });
    expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

async function openLog(options = { catches, spots: [spot] }) {
  await renderApp(options);
  await openTab('Log');
}

test('catches are listed newest first', async () => {
  await openLog();

  await expectRows(['Perch', 'Pike']);
});

test('a catch belongs to the month of its local time', async () => {
  await openLog({
    catches: [buildCatch({ caughtAt: '2025-12-31T23:30:00.000Z', utcOffsetMinutes: 60 })],
  });

  expect(await screen.findByRole('heading', { name: 'January 2026' })).toBeOnTheScreen();
});

test('the species filter hides other species', async () => {
  await openLog();
  await screen.findByText('September 2026');

  fireEvent.press(screen.getAllByRole('button', { name: 'Species' })[0]);
  await press('Pike', 'radio');

  await expectRows(['Pike']);
});

test('the link on Home replaces a filter that was chosen in the log', async () => {
  await openLog();
  await press('Spot');
  await press('Weir', 'radio');
  await expectRows(['Perch']);
  await openTab('Home');

  await press('Open the catch log');

  await screen.findByRole('checkbox', { name: 'All', checked: true });
  await expectRows(['Perch', 'Pike']);
});

test('the spot filter hides other spots', async () => {
  await openLog();

  await press('Spot');
  await press('Weir', 'radio');

  await expectRows(['Perch']);
});

test('the filter of a deleted spot shows the name that its catches keep', async () => {
  await openLog({ catches: [buildCatch({ spotId: 'deleted', spotName: 'Old lock' })] });
  await press('Statistics');

  await press(/^Old lock/);

  expect(await screen.findByRole('button', { name: 'Old lock' })).toBeOnTheScreen();
});

test('an edit shows in the list and on Home without reopening', async () => {
  await openLog();
  await press(/^Pike,/);
  await press('Edit');
  await enterText('Length', '72');
  await press('Save');

  await press('Back');
  await screen.findByRole('button', { name: /^Pike, 72 cm/ });
  await openTab('Home');

  expect(await screen.findByRole('button', { name: /^Pike, 72 cm/ })).toBeOnTheScreen();
});

test('a confirmed deletion removes the catch from the list and from Home', async () => {
  await openLog();
  await press(/^Pike,/);

  await press('Delete catch');
  await press('Delete');

  await expectRows(['Perch']);
  await openTab('Home');
  await expectRows(['Perch']);
});

test('a cancelled deletion keeps the catch', async () => {
  await openLog();
  await press(/^Pike,/);

  await press('Delete catch');
  await press('Cancel');
  await waitFor(() => expect(screen.queryByText('Delete this catch?')).toBeNull());
  await press('Back');

  await expectRows(['Perch', 'Pike']);
});

test('a filter does not outlast the last catch and hide the next one', async () => {
  await openLog({ catches: [catches[1]], spots: [spot] });
  await press('Spot');
  await press('Weir', 'radio');
  await press(/^Perch,/);
  await press('Delete catch');
  await press('Delete');

  await press('Log your first catch');
  await press('Pike', 'radio');
  await press('Save');

  await expectRows(['Pike']);
});

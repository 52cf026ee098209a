import { screen, waitFor } from '@testing-library/react-native';
import { buildCatch } from '../../../../test/support/builders';
import { COLOGNE, NO_FIX, saveAndListCatches } from '../../../../test/support/catchEditor';
import { enterText, pickOption, press, renderApp } from '../../../../test/support/renderApp';

async function renderWithPreloadedEditor(options) {
  const app = await renderApp(options);
  await screen.findByLabelText('Length', { includeHiddenElements: true });
  return app;
}

async function logPike(app) {
  await press('New catch');
  await press('Pike', 'radio');
  return saveAndListCatches(app);
}

test('the editor is hidden until it is opened', async () => {
  await renderWithPreloadedEditor();

  expect(screen.queryByLabelText('Length')).toBeNull();
});

test('a catch gets the time of opening, not of preloading', async () => {
  const app = await renderWithPreloadedEditor();

  app.device.time = new Date('2026-12-24T15:30:00.000Z');

  expect(await logPike(app)).toMatchObject([{ caughtAt: '2026-12-24T15:30:00.000Z' }]);
});

test('a catch gets a home state that was chosen after preloading', async () => {
  const app = await renderWithPreloadedEditor({ location: NO_FIX });

  await press('Settings');
  await pickOption('Home state', 'SN');
  await press('Back');

  expect(await logPike(app)).toMatchObject([{ stateCode: 'SN' }]);
});

test('the state at the GPS position replaces the home state', async () => {
  await renderWithPreloadedEditor({ location: { getCurrentPosition: async () => COLOGNE } });

  await press('New catch');

  expect(
    await screen.findByRole('button', { name: 'State: North Rhine-Westphalia' }),
  ).toBeOnTheScreen();
});

test('closing it without input asks nothing', async () => {
  const app = await renderWithPreloadedEditor();
  app.device.time = new Date('2026-12-24T15:30:00.000Z');
  await press('New catch');
  await screen.findByRole('button', { name: /^Time, 16:30/ });

  await press('Close');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
});

test('editing a catch keeps every value that was not changed', async () => {
  const original = buildCatch({
    speciesId: 'tench',
    lengthCm: 41,
    weightG: 1200,
    bait: 'Maize',
    isKept: true,
    spotId: 'deleted',
    spotName: 'Weir',
    spotWaterId: 'de-by-chiemsee',
    stateCode: 'HE',
    lat: 50.1,
    lon: 8.7,
    caughtAt: '2026-05-01T05:00:00.000Z',
  });
  const app = await renderWithPreloadedEditor({ catches: [original] });
  await press(/^Tench, 41/);
  await press('Edit');
  await screen.findByDisplayValue('41');

  await enterText('Length', '42');

  expect(await saveAndListCatches(app)).toMatchObject([
    { ...original, lengthCm: 42, updatedAt: expect.any(String) },
  ]);
});

test('a scan fills in the species and the photo', async () => {
  const app = await renderWithPreloadedEditor();

  await press('Scan');
  await press('Take photo');
  await press('Use Pike');
  await screen.findByRole('radio', { name: 'Pike', checked: true });

  expect(await saveAndListCatches(app)).toMatchObject([
    { speciesId: 'pike', scannerConfidence: 0.82, photoFileName: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('an uncertain scan opens the species picker', async () => {
  const classify = async () => [{ label: 'pike', confidence: 0.1 }];
  await renderWithPreloadedEditor({ classifier: { classify } });
  await press('Scan');
  await press('Take photo');

  await press('Not sure, pick manually');

  expect(await screen.findByTestId('searchResults')).toBeOnTheScreen();
});

test('Save is disabled until the values of an edited catch have loaded', async () => {
  const app = await renderWithPreloadedEditor({ catches: [buildCatch({ speciesId: 'tench' })] });
  await press(/^Tench,/);
  await screen.findByRole('button', { name: 'Edit' });
  app.userDatabase.execute = () => new Promise(() => {});

  await press('Edit');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the editor that follows a saved catch starts empty', async () => {
  const app = await renderWithPreloadedEditor();
  await logPike(app);
  await screen.findByLabelText('Length', { includeHiddenElements: true });

  await press('New catch');

  expect(await screen.findByRole('radio', { name: 'Pike', checked: false })).toBeOnTheScreen();
});

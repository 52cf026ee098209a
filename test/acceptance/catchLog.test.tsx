import { screen, waitFor } from '@testing-library/react-native';
import { listCatches } from '../../src/db/catchRepository';
import { listSpots } from '../../src/db/spotRepository';
import { getPhotoDirectory } from '../../src/services/photoFiles';
import { OFFLINE_SOURCES } from '../../dev/standIns/fixedSources';
import { buildCatch, buildSpot } from '../support/builders';
import { enterText, openTab, press, renderApp } from '../support/renderApp';
import { listFileNames } from '../support/testRuntime';

test('acceptance 1: a fresh install shows "No catches yet" in the log', async () => {
  await renderApp();

  await openTab('Log');

  expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
});

test('acceptance 2: offline, a catch with species and photo saves to the top of the list', async () => {
  const { userDatabase } = await renderApp({
    ...OFFLINE_SOURCES,
    catches: [buildCatch({ speciesId: 'carp' })],
  });
  await openTab('Log');

  await press('New catch');
  await press('Gallery');
  await screen.findByLabelText('Photo of the catch');
  await press('Perch', 'radio');
  await press('Save');

  await screen.findByRole('button', { name: 'Perch, Today, 09:41' });
  const [firstRow] = screen.getAllByRole('button', { name: /^(Perch|Carp),/ });
  expect(firstRow).toHaveAccessibleName('Perch, Today, 09:41');
  const [savedCatch] = await listCatches(userDatabase, {}, { limit: 1 });
  expect(savedCatch.photoFileName).toMatch(/\.jpg$/);
});

test('acceptance 3: a pike of 45 cm shows a warning in Bavaria and still saves', async () => {
  await renderApp();

  await press('New catch');
  await press('Pike', 'radio');
  await enterText('Length', '45');
  expect(await screen.findByText('5 cm below the minimum size')).toBeOnTheScreen();
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Pike, 45 cm/ })).toBeOnTheScreen();
});

test('acceptance 6: exporting 3 catches for all dates shares a PDF with 3 rows', async () => {
  const { device } = await renderApp({ catches: [buildCatch(), buildCatch(), buildCatch()] });
  await openTab('Log');

  await press('Export');
  await press('Share PDF');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].mimeType).toBe('application/pdf');
  expect(device.sharedFiles[0].text.match(/<b>Pike<\/b>/g)).toHaveLength(3);
});

test('acceptance 11: deleting all data removes catches, spots and photos and keeps the species', async () => {
  const { userDatabase, files } = await renderApp({
    catches: [buildCatch({ photoFileName: 'pike.jpg' })],
    spots: [buildSpot()],
  });

  await press('Settings');
  await press('Delete all data');
  await press('Delete everything');
  await screen.findByText('All data deleted');
  await press('Back');

  await openTab('Log');
  expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  expect(await listSpots(userDatabase)).toEqual([]);
  expect(await listFileNames(files, getPhotoDirectory(files))).toEqual([]);
  await press('Log your first catch');
  await press('All species');
  expect((await screen.findByTestId('searchResults')).props.data).toHaveLength(62);
});

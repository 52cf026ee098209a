import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FIXTURE_CATCHES, FIXTURE_SETTINGS } from '../../../../test/fixtures/fixtureData';
import { readBackupFixture } from '../../../../test/support/backupArchive';
import { buildCatch } from '../../../../test/support/builders';
import { openTab, press, renderApp } from '../../../../test/support/renderApp';
import { listFileNames } from '../../../../test/support/testRuntime';
import { listCatches } from '../../../db/catchRepository';

const REMINDER_NAME = /Back up now/;
const FIRST_LAUNCH = { settings: { homeState: null, noticesAccepted: false } };

async function openBackupScreen(options) {
  const services = await renderApp(options);
  await press('Settings');
  await press(/^Backup,/);
  return services;
}

function pickArchive({ documentPicker, files }, archive = readBackupFixture()) {
  documentPicker.pickDocument.mockImplementation(async () => ({
    name: 'backup.zip',
    path: files.writeTemporaryFile('zip', archive),
  }));
  return press('Restore from backup');
}

async function openLog(catchCount, settings = {}) {
  const catches = Array.from({ length: catchCount }, () => buildCatch());
  const services = await renderApp({ catches, settings });
  await openTab('Log');
  await screen.findByText('September 2026');
  return services;
}

test('Settings shows the date of a backup that was just shared', async () => {
  await openBackupScreen();

  await press('Create backup');
  await screen.findByText('Backup created');
  await press('Back');

  expect(
    await screen.findByRole('button', { name: /Last backup: 12 Sept 2026/ }),
  ).toBeOnTheScreen();
});

test('a lack of storage names the missing amount', async () => {
  const { files } = await openBackupScreen();
  jest.spyOn(files, 'getFreeBytes').mockResolvedValue(20_000_000);

  await press('Create backup');

  expect(await screen.findByText(/needs 30 MB more free storage/)).toBeOnTheScreen();
});

test('the screen stays open while a backup runs', async () => {
  const { archiver } = await openBackupScreen();
  let rejectPacking;
  jest
    .spyOn(archiver, 'pack')
    .mockReturnValue(new Promise((_, reject) => (rejectPacking = reject)));
  await press('Create backup');
  await screen.findByLabelText('Creating the backup');

  await press('Back');

  expect(await screen.findByText('Please wait until it is finished.')).toBeOnTheScreen();
  rejectPacking(new Error('EIO'));
  expect(await screen.findByText('No backup was created')).toBeOnTheScreen();
});

test('a restore shows what it will add, and then updates the log', async () => {
  const services = await openBackupScreen();
  await pickArchive(services);
  expect(await screen.findByText('2 new')).toBeOnTheScreen();

  await press('Restore now');
  await screen.findByText('Backup restored');
  await press('Back');
  await press('Back');

  await openTab('Log');
  expect(await screen.findByRole('button', { name: /^Pike, 78.5/ })).toBeOnTheScreen();
});

test('a second tap that closes the preview does not cancel a confirmed restore', async () => {
  await pickArchive(await openBackupScreen());
  const closeButton = await screen.findByRole('button', { name: 'Close' });

  fireEvent.press(screen.getByRole('button', { name: 'Restore now' }));
  fireEvent.press(closeButton);

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('a catch that was edited after the last backup counts as not backed up', async () => {
  await openBackupScreen({
    catches: [buildCatch({ updatedAt: '2026-09-03T00:00:00.000Z' })],
    settings: { lastBackupAt: '2026-09-02T00:00:00.000Z' },
  });

  expect(await screen.findByText('1 catch is not backed up yet.')).toBeOnTheScreen();
});

test('closing the preview restores nothing and empties the cache', async () => {
  const services = await openBackupScreen();
  const { files, userDatabase } = services;
  await pickArchive(services);

  await press('Close');

  await waitFor(async () => expect(await listFileNames(files, files.cacheDirectory)).toEqual([]));
  expect(await listCatches(userDatabase, {})).toEqual([]);
});

test('a truncated file gets a message that names the cause', async () => {
  await pickArchive(await openBackupScreen(), readBackupFixture().slice(0, 500));

  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
});

test('a restore in onboarding brings back the settings and opens the app', async () => {
  const services = await renderApp(FIRST_LAUNCH);
  await pickArchive(services);

  await press('Restore now');

  await screen.findByLabelText('Log');
  expect(JSON.parse(services.device.serializedSettings)).toMatchObject({
    ...FIXTURE_SETTINGS,
    noticesAccepted: true,
    lastBackupAt: '2026-09-12T07:41:00.000Z',
  });
  expect(await listCatches(services.userDatabase, {})).toMatchObject(FIXTURE_CATCHES);
});

test('after 25 catches without a backup, the reminder leads to the backup', async () => {
  await openLog(25);

  await press(REMINDER_NAME);

  expect(await screen.findByText(/^25 catches are not backed up/)).toBeOnTheScreen();
});

test.each([
  ['24 catches', 24, {}],
  ['25 catches from before the last backup', 25, { lastBackupAt: '2026-09-02T00:00:00.000Z' }],
])('%s give no reminder', async (_, catchCount, settings) => {
  await openLog(catchCount, settings);

  await expect(screen.findByText(REMINDER_NAME, {}, { timeout: 500 })).rejects.toThrow();
});

test('a dismissed reminder disappears, and the dismissal is stored', async () => {
  const { device } = await openLog(25);

  await press('Dismiss backup reminder');

  await waitFor(() => expect(screen.queryByText(REMINDER_NAME)).toBeNull());
  expect(JSON.parse(device.serializedSettings).backupReminderDismissedAt).toBe(
    '2026-09-12T07:41:00.000Z',
  );
});

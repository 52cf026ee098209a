import { screen, waitFor } from '@testing-library/react-native';
import { buildCatch } from '../../test/support/builders';
import { launchApp, pickOption, press, renderApp } from '../../test/support/renderApp';
import { createTestRuntime } from '../../test/support/testRuntime';

const FIRST_LAUNCH = { settings: { homeState: null, noticesAccepted: false } };

test('onboarding is not shown again after a restart', async () => {
  const services = await renderApp(FIRST_LAUNCH);
  await press('Hamburg');
  await press('Got it, let’s go');
  await screen.findByRole('button', { name: 'New catch' });
  screen.unmount();

  await launchApp(services);

  expect(await screen.findByRole('button', { name: 'New catch' })).toBeOnTheScreen();
});

test('a German phone gets German texts', async () => {
  await renderApp({ locale: { getLanguageCodes: () => ['tr', 'de'] } });

  expect(await screen.findByRole('button', { name: 'Neuer Fang' })).toBeOnTheScreen();
});

test('the language setting applies at once', async () => {
  await renderApp();

  await press('Settings');
  await press('Deutsch', 'radio');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a changed home state is stored', async () => {
  const { device } = await renderApp();

  await press('Settings');
  await pickOption('Home state', 'SN');

  await waitFor(() => expect(JSON.parse(device.serializedSettings).homeState).toBe('SN'));
});

test('a database that cannot be opened can be shared', async () => {
  const runtime = await createTestRuntime();
  const corruptText = 'corrupt '.repeat(200);
  await runtime.files.writeText(runtime.databases.userDatabasePath, corruptText);
  await launchApp(runtime);

  await press('Save database file');

  await waitFor(() => expect(runtime.device.sharedFiles).toMatchObject([{ text: corruptText }]));
});

test('a rendering error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ catches: [buildCatch({ speciesId: 'not-a-species' })] });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('start-up mounts the exam tab without reading the questions or the map', async () => {
  const services = await createTestRuntime();
  const execute = jest.spyOn(services.contentDatabase, 'execute');
  const openContentDatabase = async () => services.contentDatabase;

  await launchApp({ ...services, databases: { ...services.databases, openContentDatabase } });

  await screen.findByLabelText(/^Exam state/, { includeHiddenElements: true });
  const statements = execute.mock.calls.map(([sql]) => sql).join('\n');
  expect(statements).toMatch(/FROM species/);
  expect(statements).not.toMatch(/FROM (question|water)\b/);
});

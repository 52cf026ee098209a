import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestRuntime } from './testRuntime';

/**
 * Renders the whole App and returns its services, with `userDatabase` as the connection that the
 * App has opened. Call it again with the result to simulate a restart.
 */
export async function launchApp(services) {
  const launched = { ...services };
  launched.databases = {
    ...services.databases,
    openUserDatabase: async () =>
      (launched.userDatabase = await services.databases.openUserDatabase()),
  };
  render(<App services={launched} />);
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
  return launched;
}

/** Takes the options of `createTestRuntime`. */
export async function renderApp(options = {}) {
  return launchApp(await createTestRuntime(options));
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the OptionPicker with this label, as on iOS. */
export async function pickOption(label, value) {
  await press(new RegExp(`^${label}:`));
  fireEvent(await screen.findByTestId('wheel'), 'valueChange', value);
  await press('Done');
  await waitFor(() => expect(screen.queryByTestId('wheel')).toBeNull());
}

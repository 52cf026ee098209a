import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { FIXED_WEATHER_SOURCE, OFFLINE_SOURCES } from '../../../../dev/standIns/fixedSources';
import { buildCatch } from '../../../../test/support/builders';
import { launchApp, press, renderApp } from '../../../../test/support/renderApp';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { en as tipTexts } from '../../../i18n/strings/tips';
import { refreshWeather } from '../../../services/refreshWeather';

const NO_ENDPOINT = { weatherSource: null };
const createPendingPromise = () => new Promise(() => {});

let appStateListeners;
beforeEach(() => {
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function returnToForeground(device, time) {
  device.time = new Date(time);
  await act(async () => [...appStateListeners].forEach(listener => listener('active')));
}

async function enterConditions() {
  await press('Enter conditions');
  for (const option of [/^Steady/, /^Light/, /^Clear/]) {
    await press(option, 'radio');
  }
  await press('Show bite activity');
  await screen.findByText('Your own entry');
}

describe('without an endpoint', () => {
  test('shows sun and moon, but no score and no way to retry', async () => {
    await renderApp(NO_ENDPOINT);

    await screen.findByText('No weather offline');
    expect(screen.getByText('New moon')).toBeOnTheScreen();
    expect(screen.getByText('19:32')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Bite activity: /)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Refresh weather' })).toBeNull();
    expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
  });

  test('an entry gives a score that survives a restart', async () => {
    const services = await renderApp(NO_ENDPOINT);
    await enterConditions();
    screen.unmount();

    await launchApp(services);

    expect(await screen.findByLabelText('Bite activity: 85 of 100')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 15:41')).toBeOnTheScreen();
  });

  test('the score of an entry disappears after 6 hours', async () => {
    const { device } = await renderApp(NO_ENDPOINT);
    await enterConditions();

    await returnToForeground(device, '2026-09-12T15:42+02:00');

    expect(await screen.findByText('No weather offline')).toBeOnTheScreen();
  });

  test('an incomplete entry marks the missing choices', async () => {
    await renderApp(NO_ENDPOINT);

    await press('Enter conditions');
    await press(/^Steady/, 'radio');
    await press('Show bite activity');

    expect(await screen.findAllByText('Choose one of these.')).toHaveLength(2);
  });
});

describe('with an endpoint', () => {
  test('shows the score, its factors and a tip for the weather', async () => {
    await renderApp();

    expect(await screen.findByLabelText('Bite activity: 75 of 100')).toBeOnTheScreen();
    expect(screen.getAllByText(/ \+\d+$/).map(badge => badge.props.children)).toEqual([
      'Wind +10',
      'New moon +10',
      'Clouds +5',
    ]);
    expect(await screen.findByText(tipTexts.fallingZander)).toBeOnTheScreen();
  });

  test('renders local data while the position is pending', async () => {
    await renderApp({
      location: { getCurrentPosition: createPendingPromise },
      catches: [buildCatch()],
    });

    expect(await screen.findByText('Tip of the day')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Pike,/ })).toBeOnTheScreen();
  });

  test('falls back to the capital without a GPS fix', async () => {
    await renderApp({
      location: { getCurrentPosition: () => Promise.reject(new Error('timeout')) },
    });

    await screen.findByText('Current weather');
    expect(screen.getByRole('button', { name: 'Location: Munich' })).toBeOnTheScreen();
  });

  test('names the position and the day of weather that was cached elsewhere', async () => {
    const runtime = await createTestRuntime({ time: '2026-09-11T23:00+02:00' });
    await refreshWeather(runtime, { lat: 47.934, lon: 11.275, capitalOf: null });
    runtime.device.time = new Date('2026-09-12T01:00+02:00');

    await launchApp({ ...runtime, ...OFFLINE_SOURCES });

    expect(await screen.findByText(/^Near 47.93, 11.2/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated 11 Sept?, 23:00$/)).toBeOnTheScreen();
  });

  test.each([
    ['pull to refresh', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
    ['returning to the foreground', device => returnToForeground(device, device.time)],
  ])('%s retries a failed request', async (_name, triggerRefresh) => {
    const fetchCurrent = jest
      .fn(FIXED_WEATHER_SOURCE.fetchCurrent)
      .mockRejectedValueOnce(new Error('offline'));
    const { device } = await renderApp({ weatherSource: { fetchCurrent } });
    await screen.findByText('No weather offline');

    await triggerRefresh(device);

    expect(await screen.findByText('Current weather')).toBeOnTheScreen();
  });
});

test('asks for the location permission only on request', async () => {
  const runtime = await createTestRuntime(NO_ENDPOINT);
  runtime.device.permissions.location = 'requestable';
  await launchApp(runtime);
  await press('Location: Munich');
  await screen.findByText('Use my location');
  expect(runtime.permissions.request).not.toHaveBeenCalled();
  expect(runtime.location.getCurrentPosition).not.toHaveBeenCalled();

  runtime.permissions.request.mockResolvedValue('granted');
  await press('Use my location');

  expect(await screen.findByText(/^Uferbuch uses your position/)).toBeOnTheScreen();
});

test('the date and the closed seasons update after midnight', async () => {
  const { device } = await renderApp({ ...NO_ENDPOINT, time: '2027-02-14T23:59+01:00' });
  await waitFor(() => expect(screen.getAllByText('Closed from 15 Feb')).toHaveLength(2));

  await returnToForeground(device, '2027-02-15T00:01+01:00');

  expect(await screen.findByText('15 February')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Pike/ })).toHaveTextContent(/Closed until 30 Apr/);
});

test('lists the three latest catches', async () => {
  const catches = ['carp', 'tench', 'perch', 'roach'].map((speciesId, index) =>
    buildCatch({ speciesId, caughtAt: `2026-09-0${index + 1}T10:00:00.000Z` }),
  );
  await renderApp({ catches });

  const rows = await screen.findAllByRole('button', { name: /^(Carp|Tench|Perch|Roach),/ });

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/^Roach/);
});

test('weather that is stored while Home first reads the conditions is shown', async () => {
  const runtime = await createTestRuntime();
  const database = await runtime.databases.openUserDatabase();
  let resumeRead;
  const weatherWrite = new Promise(resolve => (resumeRead = resolve));
  async function execute(sql, parameters) {
    if (sql.includes('FROM conditions_entry')) {
      await weatherWrite;
    } else if (sql.includes('INTO weather_cache')) {
      setTimeout(resumeRead);
    }
    return database.execute(sql, parameters);
  }
  const openUserDatabase = async () => ({ ...database, execute });

  await launchApp({ ...runtime, databases: { ...runtime.databases, openUserDatabase } });

  expect(await screen.findByLabelText('Bite activity: 75 of 100')).toBeOnTheScreen();
});

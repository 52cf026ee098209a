import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { FIXED_WEATHER_SOURCE, OFFLINE_SOURCES } from '../../dev/standIns/fixedSources';
import { calculateDistanceKm } from '../../src/domain/geography';
import { REGION_CAPITALS } from '../../src/domain/region';
import { refreshWeather } from '../../src/services/refreshWeather';
import { STALE_CARD_COLORS } from '../../src/theme/homeColors';
import { launchApp } from '../support/renderApp';
import { createTestRuntime } from '../support/testRuntime';

/** The innermost bordered view around the card's heading. */
function getConditionsCard() {
  let element = screen.getByRole('heading', { name: 'Bite activity' });
  while (!StyleSheet.flatten(element.props.style)?.borderWidth) {
    element = element.parent;
  }
  return element;
}

test.each([
  ['SN', 'Dresden'],
  ['AT', 'Vienna'],
  ['CH', 'Bern'],
])(
  'acceptance 8: with location denied, the weather in %s is for %s',
  async (homeState, capital) => {
    const fetchCurrent = jest.fn(FIXED_WEATHER_SOURCE.fetchCurrent);
    const runtime = await createTestRuntime({
      settings: { homeState },
      weatherSource: { fetchCurrent },
    });
    runtime.device.permissions.location = 'blocked';

    await launchApp(runtime);

    await screen.findByText('Current weather');
    expect(getConditionsCard()).toHaveTextContent(new RegExp(`14\\s°C.*${capital}`));
    const [[lat, lon]] = fetchCurrent.mock.calls;
    expect(calculateDistanceKm({ lat, lon }, REGION_CAPITALS[homeState])).toBeLessThan(4);
  },
);

test('acceptance 12: offline, weather that is 8 h old shows a grey card with its time', async () => {
  const runtime = await createTestRuntime({ time: '2026-09-12T09:41+02:00' });
  await refreshWeather(runtime, { ...REGION_CAPITALS.BY, capitalOf: 'BY' });
  runtime.device.time = new Date('2026-09-12T17:41+02:00');

  await launchApp({ ...runtime, ...OFFLINE_SOURCES });

  expect(await screen.findByText('Last updated 09:41')).toBeOnTheScreen();
  expect(getConditionsCard()).toHaveStyle(STALE_CARD_COLORS.dark);
});

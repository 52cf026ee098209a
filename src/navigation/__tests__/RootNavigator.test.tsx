import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';

test.each([
  ['dark', 'light'],
  ['light', 'dark'],
])('the %s theme has %s text in the status bar', async (theme, expectedStyle) => {
  await renderApp({ settings: { theme } });

  const [rootScreen] = screen.UNSAFE_getAllByType('RNSScreen');

  expect(rootScreen.props.statusBarStyle).toBe(expectedStyle);
});

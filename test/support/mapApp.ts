import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, renderApp } from './renderApp';

/** Acts as the Leaflet page on the screen. */
export async function sendPageMessage(message) {
  fireEvent(await screen.findByTestId('webPage'), 'message', JSON.stringify(message));
}

export function pressPin(kind, id) {
  return sendPageMessage({ type: 'pinPressed', pin: { kind, id } });
}

/** Opens the Map tab with a loaded page. Takes the options of `renderApp`, and `locationStatus`. */
export async function renderMap({ locationStatus = 'granted', ...options } = {}) {
  const permissions = {
    check: async () => locationStatus,
    request: jest.fn(async () => locationStatus),
    openSettings: jest.fn(),
  };
  const app = await renderApp({ permissions, ...options });
  await openTab('Map');
  await sendPageMessage({ type: 'ready' });
  const findLastMessage = type =>
    app.device.sentPageMessages.findLast(message => message.type === type);
  return { ...app, findLastMessage };
}

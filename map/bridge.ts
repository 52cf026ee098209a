import {
  parseMapAppMessage,
  type MapAppMessage,
  type MapPageMessage,
} from '../src/domain/mapMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (message: string) => void };
  }
}

export type AppMessageOf<Type> = Extract<MapAppMessage, { type: Type }>;

export function postToApp(message: MapPageMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Passes each valid message to `handleMessage`, and reports `ready` after the load event. */
export function connectToApp(handleMessage: (message: MapAppMessage) => void): void {
  function handleEvent(event: Event): void {
    const { data } = event as MessageEvent<unknown>;
    const message = typeof data === 'string' ? parseMapAppMessage(data) : null;
    if (message) handleMessage(message);
  }
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
  // A host may inject `ReactNativeWebView` in its own load handler, which runs after this one.
  window.addEventListener('load', () => setTimeout(() => postToApp({ type: 'ready' })));
}

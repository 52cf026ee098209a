import type { Page } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { MapAppMessage, MapPageMessage } from '../../src/domain/mapMessages';

const PAGE_URL = pathToFileURL(path.resolve('build/assets/bundled/map/index.html')).href;

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Opens the built map page from a `file:` URL, as the phone does, and waits until it is ready. */
export async function openMapPage(page: Page) {
  const messages: MapPageMessage[] = [];
  let resolveReady: () => void;
  const ready = new Promise<void>(resolve => (resolveReady = resolve));
  await page.exposeFunction('recordMapMessage', (json: string) => {
    messages.push(JSON.parse(json));
    if (messages.at(-1)?.type === 'ready') resolveReady();
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: json => recordMapMessage(json) }',
  );
  await page.goto(PAGE_URL);
  await ready;

  const sendData = (data: unknown, target: 'window' | 'document' = 'window') =>
    page.evaluate(
      event => globalThis[event.target].dispatchEvent(new MessageEvent('message', event)),
      { data, target },
    );
  const listMessages = <Type extends MapPageMessage['type']>(type: Type) =>
    messages.filter(message => message.type === type) as Extract<MapPageMessage, { type: Type }>[];
  return {
    sendData,
    sendMessage: (message: MapAppMessage) => sendData(JSON.stringify(message)),
    listMessages,
    findLastMessage: <Type extends MapPageMessage['type']>(type: Type) => listMessages(type).at(-1),
  };
}

import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

const launchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

/**
 * Playwright's DevTools connection records a stack trace for each exception and request, for which
 * V8 parses the script again unless it has kept the source positions. No user has that cost.
 */
const KEEP_SOURCE_POSITIONS_FLAG = '--js-flags=--no-enable-lazy-source-positions';

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions,
  },
  projects: [
    { name: 'browser', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    {
      name: 'bench',
      testDir: 'test/bench',
      testMatch: '*.bench.ts',
      timeout: 600_000,
      use: {
        launchOptions: {
          ...launchOptions,
          args: [...launchOptions.args, KEEP_SOURCE_POSITIONS_FLAG],
        },
      },
    },
  ],
  webServer: {
    command: `npx vite preview --config dev/vite.config.mts --host 127.0.0.1 --port ${port}`,
    port,
  },
});

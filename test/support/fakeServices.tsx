import { readFileSync } from 'node:fs';
import path from 'node:path';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import initSqlJs from 'sql.js';
import { createFflateArchiver } from '../../dev/standIns/fflateArchiver';
import { FIXED_SHOP_SOURCE, FIXED_WEATHER_SOURCE } from '../../dev/standIns/fixedSources';
import { INTERVAL_TIMER } from '../../dev/standIns/intervalTimer';
import { MemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createSqlJsDatabaseProvider } from '../../dev/standIns/sqlJsDatabaseProvider';
import { BUILD_DIRECTORY } from '../../scripts/paths';

const TEST_TIME = '2026-09-12T09:41:00+02:00';
export const MUNICH = { lat: 48.137, lon: 11.575 };

export const LOCATION_WITHOUT_FIX = {
  getCurrentPosition: () => Promise.reject(new Error('no GPS fix')),
};

const FIXED_PREDICTIONS = [
  { label: 'pike', confidence: 0.82 },
  { label: 'zander', confidence: 0.11 },
  { label: 'perch', confidence: 0.04 },
];

function createFakeCameraView(writeImage) {
  return function FakeCameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => writeImage('camera image') }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return null;
  };
}

/** Tests read `sentMessages` and fire `message` or `terminated` on the view with this test id. */
function createFakeWebPageView(sentMessages) {
  return function FakeWebPageView({ ref, onMessage, onTerminated }) {
    useImperativeHandle(ref, () => ({
      postMessage: message => sentMessages.push(JSON.parse(message)),
    }));
    return <View testID="webPage" {...{ onMessage, onTerminated }} />;
  };
}

/**
 * A phone in Munich with English as its language, after onboarding in Bavaria, on real SQLite.
 * Images are text files. `device` holds the state that a test may read or change.
 */
export async function createFakeServices({
  settings = {},
  time = TEST_TIME,
  files = new MemoryFileStore(),
  ...overrides
} = {}) {
  const device = {
    time: new Date(time),
    serializedSettings: JSON.stringify({ homeState: 'BY', noticesAccepted: true, ...settings }),
    permissions: { camera: 'granted', location: 'granted' },
    sharedFiles: [],
    sentPageMessages: [],
  };
  const writeImage = text => files.writeTemporaryFile('jpg', new TextEncoder().encode(text));
  const contentBytes = readFileSync(path.join(BUILD_DIRECTORY, 'content.db'));
  const readPermission = async kind => device.permissions[kind];

  return {
    device,
    databases: createSqlJsDatabaseProvider(await initSqlJs(), files, new Uint8Array(contentBytes)),
    settingsStorage: {
      read: async () => device.serializedSettings,
      write: async serializedSettings => {
        device.serializedSettings = serializedSettings;
      },
    },
    files,
    assets: { getImageUri: assetPath => `asset:/${assetPath}` },
    archiver: createFflateArchiver(files),
    imagePicker: { pickImage: jest.fn(async () => writeImage('gallery image')) },
    imageResizer: {
      resize: jest.fn(async (sourcePath, { sizePx }) =>
        writeImage(`${await files.readText(sourcePath)} @${sizePx}`),
      ),
    },
    classifier: { classify: jest.fn(async () => FIXED_PREDICTIONS) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    pdfRenderer: {
      render: jest.fn(async (html, fileName) => {
        await files.writeText(`${files.cacheDirectory}/${fileName}`, html);
        return `${files.cacheDirectory}/${fileName}`;
      }),
    },
    shareSheet: {
      shareFile: jest.fn(async (filePath, mimeType) => {
        const bytes = files.readBytes(filePath);
        device.sharedFiles.push({
          path: filePath,
          mimeType,
          bytes,
          text: await files.readText(filePath),
        });
        return true;
      }),
    },
    clock: { now: () => new Date(device.time) },
    backgroundTimer: INTERVAL_TIMER,
    locale: { getLanguageCodes: () => ['en'] },
    permissions: {
      check: readPermission,
      request: jest.fn(readPermission),
      openSettings: jest.fn(async () => {}),
    },
    location: { getCurrentPosition: jest.fn(async () => MUNICH) },
    weatherSource: FIXED_WEATHER_SOURCE,
    shopSource: FIXED_SHOP_SOURCE,
    CameraView: createFakeCameraView(writeImage),
    WebPageView: createFakeWebPageView(device.sentPageMessages),
    ...overrides,
  };
}

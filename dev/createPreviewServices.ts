import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { AppServices } from '../src/platform/appServices';
import { createClassifier } from '../src/platform/classifier/createClassifier';
import type { Clock } from '../src/platform/system';
import type { PreviewParameters } from './previewParameters';
import { createBrowserCameraView } from './standIns/browserCamera';
import { BrowserFileStore } from './standIns/browserFileStore';
import { createBrowserLocationSource, createBrowserPermissions } from './standIns/browserLocation';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './standIns/browserPickers';
import {
  createBrowserPdfRenderer,
  createBrowserShareSheet,
  FAILING_SHARE_SHEET,
} from './standIns/browserSharing';
import { createCanvasImageResizer } from './standIns/canvasImageResizer';
import { createFflateArchiver } from './standIns/fflateArchiver';
import { FIXED_SHOP_SOURCE, FIXED_WEATHER_SOURCE, OFFLINE_SOURCES } from './standIns/fixedSources';
import { IframePageView } from './standIns/IframePageView';
import { INTERVAL_TIMER } from './standIns/intervalTimer';
import { createLiteRtRuntime } from './standIns/liteRtRuntime';
import { createSqlJsDatabase } from './standIns/sqlJsDatabase';
import { createSqlJsDatabaseProvider } from './standIns/sqlJsDatabaseProvider';

export type PreviewServices = AppServices & { files: BrowserFileStore };

const NETWORK_SOURCES = {
  online: { weatherSource: FIXED_WEATHER_SOURCE, shopSource: FIXED_SHOP_SOURCE },
  offline: OFFLINE_SOURCES,
  unconfigured: { weatherSource: null, shopSource: null },
};

const SETTINGS_KEY = 'settings';

/** Starts at `currentTime` and keeps running. */
function createClock(currentTime: string | undefined): Clock {
  const offsetMs = currentTime ? Date.parse(currentTime) - Date.now() : 0;
  return { now: () => new Date(Date.now() + offsetMs) };
}

export async function createPreviewServices(
  parameters: PreviewParameters,
): Promise<PreviewServices> {
  const shouldReset = parameters.scenario !== undefined;
  if (shouldReset) {
    localStorage.removeItem(SETTINGS_KEY);
  }
  const [sqlJs, files, contentBuffer] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    BrowserFileStore.open({ shouldReset }),
    fetch('/bundled/content.db').then(response => response.arrayBuffer()),
  ]);
  const databases = createSqlJsDatabaseProvider(sqlJs, files, new Uint8Array(contentBuffer));
  if (parameters.scenario === 'large') {
    // sql.js can only save the whole file, which would add megabytes of copying to each write.
    const memoryDatabase = createSqlJsDatabase(new sqlJs.Database());
    databases.openUserDatabase = async () => memoryDatabase;
  }
  const imageResizer = createCanvasImageResizer(files);
  return {
    ...NETWORK_SOURCES[parameters.network ?? 'online'],
    databases,
    settingsStorage: {
      read: async () => localStorage.getItem(SETTINGS_KEY),
      write: async serializedSettings => localStorage.setItem(SETTINGS_KEY, serializedSettings),
    },
    files,
    assets: { getImageUri: assetPath => `/bundled/${assetPath}` },
    archiver: createFflateArchiver(files),
    imagePicker: createBrowserImagePicker(files),
    imageResizer,
    classifier: createClassifier({ runtime: createLiteRtRuntime(), imageResizer, files }),
    documentPicker: createBrowserDocumentPicker(files),
    pdfRenderer: createBrowserPdfRenderer(files),
    shareSheet:
      parameters.sharing === 'failing' ? FAILING_SHARE_SHEET : createBrowserShareSheet(files),
    clock: createClock(parameters.currentTime),
    backgroundTimer: INTERVAL_TIMER,
    locale: { getLanguageCodes: () => [parameters.lang ?? navigator.language.slice(0, 2)] },
    permissions: createBrowserPermissions(parameters),
    location: createBrowserLocationSource(parameters),
    CameraView: createBrowserCameraView(files, parameters.camera !== 'unavailable'),
    WebPageView: IframePageView,
  };
}

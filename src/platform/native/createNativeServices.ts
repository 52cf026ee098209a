import { SHOP_ENDPOINT_URL, WEATHER_ENDPOINT_URL } from '../../config';
import type { AppServices } from '../appServices';
import { createClassifier } from '../classifier/createClassifier';
import { createHttpShopSource } from '../http/httpShopSource';
import { createHttpWeatherSource } from '../http/httpWeatherSource';
import { archiver } from './archiver';
import { backgroundTimer } from './backgroundTimer';
import { bundledAssets } from './bundledAssets';
import { CameraView } from './CameraView';
import { createDatabaseProvider } from './databaseProvider';
import { deviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { locationSource } from './locationSource';
import { pdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { tensorRuntime } from './tensorRuntime';
import { WebPageView } from './WebPageView';

export function createNativeServices(): AppServices {
  return {
    databases: createDatabaseProvider(),
    settingsStorage,
    files: fileStore,
    assets: bundledAssets,
    archiver,
    imagePicker,
    imageResizer,
    classifier: createClassifier({ runtime: tensorRuntime, imageResizer, files: fileStore }),
    documentPicker,
    pdfRenderer,
    shareSheet,
    clock: { now: () => new Date() },
    backgroundTimer,
    locale: deviceLocale,
    permissions,
    location: locationSource,
    weatherSource:
      WEATHER_ENDPOINT_URL === null ? null : createHttpWeatherSource(WEATHER_ENDPOINT_URL),
    shopSource: SHOP_ENDPOINT_URL === null ? null : createHttpShopSource(SHOP_ENDPOINT_URL),
    CameraView,
    WebPageView,
  };
}

import type { ComponentType } from 'react';
import type { DatabaseProvider } from './database';
import type { DocumentPicker, PdfRenderer, ShareSheet } from './documents';
import type { Classifier, ImagePicker, ImageResizer } from './media';
import type { ShopSource, WeatherSource } from './network';
import type { Archiver, BundledAssets, FileStore, SettingsStorage } from './storage';
import type { BackgroundTimer, Clock, DeviceLocale, LocationSource, Permissions } from './system';
import type { CameraViewProps, WebPageViewProps } from './views';

/** Everything that the app needs from a device. Each entry point hands in its own set. */
export interface AppServices {
  databases: DatabaseProvider;
  settingsStorage: SettingsStorage;
  files: FileStore;
  assets: BundledAssets;
  archiver: Archiver;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  classifier: Classifier;
  documentPicker: DocumentPicker;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  clock: Clock;
  backgroundTimer: BackgroundTimer;
  locale: DeviceLocale;
  permissions: Permissions;
  location: LocationSource;
  /** Null while no endpoint is configured. */
  weatherSource: WeatherSource | null;
  /** Null while no endpoint is configured. */
  shopSource: ShopSource | null;
  CameraView: ComponentType<CameraViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}

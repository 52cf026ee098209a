import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { BundledAssets } from '../storage';
import { convertPathToUri } from './fileUris';

/** The name of the iOS folder reference, and of the directory in the Android assets. */
const BUNDLE_DIRECTORY = 'bundled';

/** Android's assets stay inside the APK, so only the asset functions can read this path. */
function resolveAssetPath(assetPath: string): string {
  const relativePath = `${BUNDLE_DIRECTORY}/${assetPath}`;
  return Platform.OS === 'android' ? relativePath : `${fs.MainBundlePath}/${relativePath}`;
}

export function readAssetText(assetPath: string): Promise<string> {
  const readFile = Platform.OS === 'android' ? fs.readFileAssets : fs.readFile;
  return readFile(resolveAssetPath(assetPath), 'utf8');
}

export function copyAsset(assetPath: string, targetPath: string): Promise<void> {
  const copyFile = Platform.OS === 'android' ? fs.copyFileAssets : fs.copyFile;
  return copyFile(resolveAssetPath(assetPath), targetPath);
}

/** A URI that the web view can load. */
export function getAssetPageUri(assetPath: string): string {
  const path = resolveAssetPath(assetPath);
  return convertPathToUri(Platform.OS === 'android' ? `/android_asset/${path}` : path);
}

export const bundledAssets: BundledAssets = {
  getImageUri(assetPath) {
    const path = resolveAssetPath(assetPath);
    return Platform.OS === 'android' ? `asset:/${path}` : convertPathToUri(path);
  },
};

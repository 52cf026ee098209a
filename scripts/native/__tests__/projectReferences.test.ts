import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findMissingReferences } from '../projectReferences';

const REQUIRED_ASSET_LIST = 'scripts/native/required-assets.txt';
const PROJECT_PATHS = [
  'android/app/build.gradle',
  'android/app/debug.keystore',
  'android/app/proguard-rules.pro',
  'android/app/src',
  'assets/fonts',
  'ios/Uferbuch',
  'ios/Uferbuch.xcodeproj',
  REQUIRED_ASSET_LIST,
];

let root;

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'native-references-'));
  PROJECT_PATHS.forEach(source => cpSync(source, path.join(root, source), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
  for (const asset of readFileSync(REQUIRED_ASSET_LIST, 'utf8').trim().split('\n')) {
    const assetPath = path.join(root, 'build/assets/bundled', asset);
    mkdirSync(path.dirname(assetPath), { recursive: true });
    writeFileSync(assetPath, '');
  }
});

afterEach(() => rmSync(root, { recursive: true }));

it('finds every file that the native projects reference', () => {
  expect(findMissingReferences(root)).toEqual([]);
});

it.each([
  'android/app/debug.keystore',
  'assets/fonts/Barlow-Bold.ttf',
  'build/assets/bundled/scanner/model.tflite',
  'ios/Uferbuch/de.lproj/InfoPlist.strings',
  'ios/Uferbuch/Images.xcassets/AppIcon.appiconset/AppIcon.png',
])('reports the absent file %s', file => {
  rmSync(path.join(root, file));
  expect(findMissingReferences(root)).toEqual([file]);
});

it('reports an absent Android resource', () => {
  rmSync(path.join(root, 'android/app/src/main/res/drawable-xxhdpi/launch_logo.png'));
  expect(findMissingReferences(root)).toEqual(['@drawable/launch_logo']);
});

import js from '@eslint/js';
import prettier from 'eslint-plugin-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**'];

const NATIVE_ONLY_PACKAGES = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'react-native-background-timer',
    'react-native-fast-tflite',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webview',
    'react-native-zip-archive',
    '**/native/*',
  ],
  message: 'Only src/platform/native may import native-only code.',
};

const UI_LAYERS = ['screens', 'components'];

/** Forbids `directories` in src/ to import from `forbiddenLayers`, dev/ and test/. */
function restrictImports(directories, forbiddenLayers, extraPatterns = [NATIVE_ONLY_PACKAGES]) {
  const layerPattern = {
    regex: `^(\\.\\.?/)+(${['dev', 'test', ...forbiddenLayers].join('|')})/`,
    message: 'Imports go one way: screens, hooks, services, db and platform, domain.',
  };
  return {
    files: directories.map(directory => `src/${directory}/*.{ts,tsx}`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...extraPatterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\()/]',
  message: 'Colours belong in src/theme.',
};

export default defineConfig(
  globalIgnores(['build', 'android', 'ios', 'assets']),
  js.configs.recommended,
  typescript.configs.strict,
  { plugins: { prettier }, rules: { 'prettier/prettier': 'error', eqeqeq: 'error' } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['**'], []),
  restrictImports(['screens/**', 'components/**'], ['db']),
  restrictImports(['hooks/**', 'stores/**'], UI_LAYERS),
  restrictImports(['services/**'], [...UI_LAYERS, 'hooks']),
  restrictImports(['db/**', 'platform/**'], [...UI_LAYERS, 'hooks', 'services']),
  restrictImports(['platform/native/**'], [...UI_LAYERS, 'hooks', 'services'], []),
  restrictImports(
    ['domain/**'],
    [...UI_LAYERS, 'hooks', 'services', 'db', 'platform'],
    [{ group: ['react', 'react-*', '@react-*'], message: 'The domain layer is free of React.' }],
  ),
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'DisplayNames' },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
);

import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only what it has measured, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: 20270110 });

// The whole App runs on real timers and queries, whose updates arrive between a test's steps.
// react-native-modal uses InteractionManager.
const EXPECTED_WARNINGS = /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['warn', 'error']) {
  const log = console[level];
  console[level] = (...messages) => EXPECTED_WARNINGS.test(messages[0]) || log(...messages);
}

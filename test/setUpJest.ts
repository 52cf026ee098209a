import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only what it has measured, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => void act(notify));
fc.configureGlobal({ seed: 20270110 });

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../storage';

const SETTINGS_KEY = 'settings';

/** On iOS, only the default instance is excluded from backup; `createAsyncStorage` is not. */
export const settingsStorage: SettingsStorage = {
  read: () => AsyncStorage.getItem(SETTINGS_KEY),
  write: serializedSettings => AsyncStorage.setItem(SETTINGS_KEY, serializedSettings),
};

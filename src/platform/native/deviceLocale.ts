import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../system';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};

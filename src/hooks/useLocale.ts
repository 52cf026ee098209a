import { createContext, useContext } from 'react';
import type { Locale } from '../i18n/locale';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale needs a LocaleContext above it');
  }
  return locale;
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../domain/language';
import { FORMATTERS } from '../i18n/formatter';
import type { Locale } from '../i18n/locale';

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = selectLanguage([i18n.language]);
  return useMemo(() => ({ ...FORMATTERS[language], language, t }), [language, t]);
}

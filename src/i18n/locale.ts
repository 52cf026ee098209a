import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/language';
import { FORMATTERS, type Formatter } from './formatter';
import { RESOURCES } from './resources';

/** Everything needed to write text in the user's language. */
export interface Locale extends Formatter {
  language: Language;
  t: TFunction;
}

export function createLocale(language: Language): Locale {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text, and the PDF templates escape their own values.
    interpolation: { escapeValue: false },
  });
  return { ...FORMATTERS[language], language, t: i18n.t };
}

import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/language';
import { RESOURCES } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text, and the PDF templates escape their own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}

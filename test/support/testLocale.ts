import { createI18n } from '../../src/i18n/createI18n';
import { FORMATTERS } from '../../src/i18n/formatter';

export function createLocale(language) {
  return { ...FORMATTERS[language], language, t: createI18n(language).t };
}

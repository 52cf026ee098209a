export { createLocale } from '../../src/i18n/locale';

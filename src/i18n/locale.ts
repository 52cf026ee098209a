import type { TFunction } from 'i18next';
import type { Language } from '../domain/language';
import type { Formatter } from './formatter';

/** Everything needed to write text in the user's language. */
export interface Locale extends Formatter {
  language: Language;
  t: TFunction;
}

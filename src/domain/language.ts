export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Localized<Value = string> = Record<Language, Value>;

/** The first supported language of the device, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => code === 'de' || code === 'en') ?? 'en';
}

import type { Language } from '../domain/language';
import type { LocalDate } from '../domain/localTime';
import type { ClosedSeason } from '../domain/speciesRule';

const LOCALES = { de: 'de-DE', en: 'en-GB' };
const NO_BREAK_SPACE = '\u00a0';

const DATE_STYLES = {
  /** 11. Sept. */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 11. September */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** 11. Sept. 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 11.09.2026 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** Freitag, 11. September 2026 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  monthInitial: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

function createFormatter(language: Language) {
  const numberFormat = new Intl.NumberFormat(LOCALES[language], { maximumFractionDigits: 2 });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatQuantity(value: number, unit: string): string {
    return `${formatNumber(value)}${NO_BREAK_SPACE}${unit}`;
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    // A LocalDate parses as midnight UTC, so only UTC formats it as the same day everywhere.
    dateFormats[style] ??= new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(date));
  }

  function formatMonthDay(monthDay: string): string {
    return formatDate(`2001-${monthDay}`, 'dayMonth').replace(' ', NO_BREAK_SPACE);
  }

  return {
    formatNumber,
    formatQuantity,
    formatDate,
    formatMonthDay,
    formatLength: (lengthCm: number) => formatQuantity(lengthCm, 'cm'),
    formatWeight: (weightG: number) => formatQuantity(Math.round(weightG), 'g'),
    formatPercent: (fraction: number) => formatQuantity(Math.round(fraction * 100), '%'),
    formatSeason: ({ from, to }: ClosedSeason) => `${formatMonthDay(from)} – ${formatMonthDay(to)}`,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const FORMATTERS: Record<Language, Formatter> = {
  de: createFormatter('de'),
  en: createFormatter('en'),
};

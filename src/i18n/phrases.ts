import type { Coordinates } from '../domain/geography';
import { addDays, getYear, type LocalDate } from '../domain/localTime';
import type { StateCode } from '../domain/region';
import type { Locale } from './locale';

/** "in Bayern", but "im Saarland". */
export function formatInState({ t }: Locale, stateCode: StateCode): string {
  const state = t(`regions.names.${stateCode}`);
  return t(stateCode === 'SL' ? 'regions.inSaarland' : 'regions.inState', { state });
}

/** "Today", "Yesterday" or the date, with its year only if that differs from today's. */
export function formatRelativeDate(
  { t, formatDate }: Locale,
  date: LocalDate,
  today: LocalDate,
): string {
  if (date === today) {
    return t('common.today');
  }
  if (date === addDays(today, -1)) {
    return t('common.yesterday');
  }
  return formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'medium');
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** With decimal points in both languages, as map apps accept them. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

/** A calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** An instant with the UTC offset under which it was recorded. */
export interface ZonedTime {
  instant: string;
  utcOffsetMinutes: number;
}

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The first day of each month in a common year, for month names and axes. */
export const MONTH_STARTS: LocalDate[] = Array.from(
  { length: 12 },
  (_, index) => `2001-${String(index + 1).padStart(2, '0')}-01`,
);

/** Records `date` in the device's time zone. */
export function toZonedTime(date: Date): ZonedTime {
  return { instant: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

export function toLocalDateTime({ instant, utcOffsetMinutes }: ZonedTime): LocalDateTime {
  return new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): string {
  return dateTime.slice(11, 16);
}

/** The wall-clock time of `date` in the device's time zone. */
export function getDeviceDateTime(date: Date): LocalDateTime {
  return toLocalDateTime(toZonedTime(date));
}

/** The calendar day of `date` in the device's time zone. */
export function getDeviceDate(date: Date): LocalDate {
  return getDatePart(getDeviceDateTime(date));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

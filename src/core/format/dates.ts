import dayjs from 'dayjs';

/** A calendar date without a time zone, `YYYY-MM-DD`. Plain dates compare correctly as strings. */
export type PlainDate = string;

/** A `Date`, an ISO 8601 instant or a plain date. A plain date is read in the device's zone, so it never shifts. */
export type DateInput = Date | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export function toDate(value: DateInput): Date {
  return dayjs(value).toDate();
}

/** The date of `value` in the device's zone. */
export function toPlainDate(value: DateInput): PlainDate {
  const date = toDate(value);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** The wall-clock time of `value` in the device's zone, `HH:mm`. */
export function toPlainTime(value: DateInput): string {
  const date = toDate(value);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** The instant of `plainTime` (`HH:mm` or `HH:mm:ss`) on `plainDate` in the device's zone. */
export function combineDateAndTime(plainDate: PlainDate, plainTime: string): Date {
  return toDate(`${plainDate}T${plainTime}`);
}

export function addDays(value: DateInput, dayCount: number): PlainDate {
  return toPlainDate(dayjs(value).add(dayCount, 'day').toDate());
}

/** Clamps to the last day of a shorter month. */
export function addMonths(value: DateInput, monthCount: number): PlainDate {
  return toPlainDate(dayjs(value).add(monthCount, 'month').toDate());
}

/** Calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return (Date.parse(toPlainDate(end)) - Date.parse(toPlainDate(start))) / DAY_MS;
}

/** The Monday of the week that contains `value`. */
export function getWeekStart(value: DateInput): PlainDate {
  return addDays(value, -((toDate(value).getDay() + 6) % 7));
}

/** Ascending comparator. Instants with different offsets do not compare correctly as strings. */
export function compareInstants(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

import { getLanguage, getTranslator, type Language } from '@/core/i18n';

import {
  countDaysBetween,
  DAY_MS,
  MINUTE_MS,
  padTwoDigits,
  toDate,
  toPlainTime,
  type DateInput,
} from './dates';
import { getRegion } from './region';

const DATE_STYLES = {
  /** 15 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 15 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 15 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 15 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Fri, 15 Jan */
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday, 15 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  monthYearShort: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  value: DateInput,
  style: DateStyle = 'medium',
  language: Language = getLanguage(),
): string {
  const regionCode = getRegion().code;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const cacheKey = `${locale}/${style}`;
  let dateFormat = dateFormats.get(cacheKey);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(cacheKey, dateFormat);
  }
  // A cached format keeps the zone that it was created in, so it gets the local date as a UTC date.
  const date = toDate(value);
  return dateFormat.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Formats a wall-clock time, `HH:mm` or `HH:mm:ss`, on the region's clock. */
export function formatPlainTime(plainTime: string): string {
  if (getRegion().uses24HourClock) {
    return plainTime.slice(0, 5);
  }
  const hour = Number(plainTime.slice(0, 2));
  return `${padTwoDigits(hour % 12 || 12)}${plainTime.slice(2, 5)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: DateInput): string {
  return formatPlainTime(toPlainTime(instant));
}

/** "Today", "Yesterday", "Tomorrow", "Fri, 15 Jan", or in another year "15 Jan 2026". */
export function formatDay(value: DateInput, now: DateInput, language: Language = getLanguage()): string {
  const nearDayKey = (['yesterday', 'today', 'tomorrow'] as const)[countDaysBetween(now, value) + 1];
  if (nearDayKey) {
    return getTranslator('common', language)(nearDayKey);
  }
  const isSameYear = toDate(value).getFullYear() === toDate(now).getFullYear();
  return formatDate(value, isSameYear ? 'weekdayDayMonthShort' : 'medium', language);
}

/** "Today, 08:00" */
export function formatDayAndTime(instant: DateInput, now: DateInput, language?: Language): string {
  return `${formatDay(instant, now, language)}, ${formatTime(instant)}`;
}

/** "15 Jan 2027, 08:00" */
export function formatDateTime(instant: DateInput, language?: Language): string {
  return `${formatDate(instant, 'medium', language)}, ${formatTime(instant)}`;
}

/** "45 min", "2 h" or "1 h 41 min" */
export function formatDuration(totalMinutes: number, language: Language = getLanguage()): string {
  const t = getTranslator('common', language);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) {
    return t('minutes', { minutes });
  }
  return minutes === 0 ? t('hours', { hours }) : `${t('hours', { hours })} ${t('minutes', { minutes })}`;
}

/** "just now", "1 h 41 min ago" or "3 days ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatTimeAgo(instant: DateInput, now: Date, language: Language = getLanguage()): string {
  const t = getTranslator('common', language);
  const elapsedMs = now.getTime() - toDate(instant).getTime();
  if (elapsedMs < MINUTE_MS) {
    return t('justNow');
  }
  return elapsedMs < DAY_MS
    ? t('timeAgo', { duration: formatDuration(elapsedMs / MINUTE_MS, language) })
    : t('daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
}

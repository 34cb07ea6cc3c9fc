import {
  countDaysBetween,
  formatDate,
  formatDay,
  formatTime,
  joinDetails,
  toDate,
  type PlainDate,
} from '@/core/format';
import { getLanguage, getTranslator, type Language } from '@/core/i18n';
import { describeRuleAndTimes } from '@/features/routines';

import type { Medication } from './courses';

/** "daily at 07:00 and 19:00" or "as needed" */
export function describeMedicationSchedule(
  { rrule, start_date, times }: Medication,
  language: Language = getLanguage(),
): string {
  return times.length === 0
    ? getTranslator('medications', language)('asNeeded')
    : describeRuleAndTimes({ rrule, startsOn: start_date, times }, language);
}

/** "8 IU · daily at 07:00 and 19:00" */
export function describeDoseAndSchedule(medication: Medication): string {
  return joinDetails([medication.dose, describeMedicationSchedule(medication)]);
}

/** "2 Nov – 9 Nov 2026", or "from 2 Nov" without an end. The current year is left out. */
export function formatPeriod(start: PlainDate, end: PlainDate | null, today: PlainDate): string {
  const formatFrom = (date: PlainDate, reference: PlainDate): string =>
    formatDate(
      date,
      toDate(date).getFullYear() === toDate(reference).getFullYear() ? 'dayMonthShort' : 'medium',
    );
  if (end === null) {
    return getTranslator('medications')('fromDate', { date: formatFrom(start, today) });
  }
  return end <= start ? formatFrom(end, today) : `${formatFrom(start, end)} – ${formatFrom(end, today)}`;
}

/** For the middle of a sentence: "yesterday" or "on Fri, 15 Jan". */
export function formatDayInSentence(value: Date | string, now: Date | string): string {
  const day = formatDay(value, now);
  const isNearDay = Math.abs(countDaysBetween(now, value)) <= 1;
  return isNearDay ? day.toLowerCase() : getTranslator('medications')('onDay', { day });
}

/** "yesterday at 09:04" */
export function formatInstantInSentence(instant: string, now: Date | string): string {
  return getTranslator('medications')('dayAtTime', {
    day: formatDayInSentence(instant, now),
    time: formatTime(instant),
  });
}

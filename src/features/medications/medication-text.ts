import { formatDate, joinDetails, toDate, type PlainDate } from '@/core/format';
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

import { addDays, formatDate, formatList, formatPlainTime, joinDetails, type PlainDate } from '@/core/format';
import { getLanguage, getTranslator, type Language } from '@/core/i18n';

import type { RoutineFields } from './routines';
import { getWeekday, parseRule, WEEKDAYS, type Weekday } from './rule';

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(
  weekday: Weekday,
  style: 'weekday' | 'weekdayShort',
  language: Language = getLanguage(),
): string {
  return formatDate(addDays(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)), style, language);
}

/** "daily", "every Wed and Sun" or "every 3 months". It leaves out the rule's end. */
export function describeRule(rrule: string, startsOn: PlainDate, language: Language = getLanguage()): string {
  const t = getTranslator('routines', language);
  const { frequency, interval, weekdays } = parseRule(rrule);
  if (frequency !== 'WEEKLY') {
    return t(`rule.${frequency}`, { count: interval });
  }
  if (weekdays.length === WEEKDAYS.length && interval === 1) {
    return t('rule.DAILY', { count: 1 });
  }
  const names = (weekdays.length > 0 ? weekdays : [getWeekday(startsOn)]).map((weekday) =>
    formatWeekday(weekday, weekdays.length > 1 ? 'weekdayShort' : 'weekday', language),
  );
  return t('rule.WEEKLY', { count: interval, weekdays: formatList(names, language) });
}

/** "daily at 07:00 and 19:00" */
export function describeRuleAndTimes(
  schedule: { rrule: string; startsOn: PlainDate; times: string[] },
  language: Language = getLanguage(),
): string {
  return getTranslator('routines', language)('rule.atTimes', {
    rule: describeRule(schedule.rrule, schedule.startsOn, language),
    times: formatList(schedule.times.map(formatPlainTime), language),
  });
}

/** "Every 3 months at 09:00 · until 30 Jun 2028" */
export function describeRoutineSchedule(
  { rrule, starts_on, time }: Pick<RoutineFields, 'rrule' | 'starts_on' | 'time'>,
  language: Language = getLanguage(),
): string {
  const t = getTranslator('routines', language);
  const { count, until } = parseRule(rrule);
  const text = describeRuleAndTimes({ rrule, startsOn: starts_on, times: [time] }, language);
  return joinDetails([
    text.charAt(0).toUpperCase() + text.slice(1),
    until !== null && t('rule.until', { date: formatDate(until, 'medium', language) }),
    count !== null && t('rule.count', { count }),
  ]);
}

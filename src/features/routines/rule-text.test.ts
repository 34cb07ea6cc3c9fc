import { setLocale } from '../../../test/locale';

import { describeRoutineSchedule, describeRule } from './rule-text';

const FRIDAY = '2027-01-15';

test.each([
  ['FREQ=DAILY', 'daily', 'täglich'],
  ['FREQ=DAILY;INTERVAL=2', 'every 2 days', 'alle 2 Tage'],
  ['FREQ=WEEKLY', 'every Friday', 'jeden Freitag'],
  ['FREQ=WEEKLY;BYDAY=SU,WE', 'every Wed and Sun', 'jeden Mi und So'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA,SU', 'daily', 'täglich'],
  ['BYDAY=MO;INTERVAL=2;FREQ=WEEKLY', 'every 2 weeks on Monday', 'alle 2 Wochen am Montag'],
  ['FREQ=MONTHLY;INTERVAL=3', 'every 3 months', 'alle 3 Monate'],
  ['FREQ=YEARLY', 'yearly', 'jährlich'],
])('%s reads "%s" and "%s"', (rrule, english, german) => {
  expect([describeRule(rrule, FRIDAY, 'en'), describeRule(rrule, FRIDAY, 'de')]).toEqual([english, german]);
});

test.each([
  ['FREQ=DAILY;UNTIL=20270630', 'Daily at 19:00 · until 30 Jun 2027'],
  ['FREQ=DAILY;COUNT=5', 'Daily at 19:00 · 5 times'],
])('the schedule of %s names its end', (rrule, expectedText) => {
  expect(describeRoutineSchedule({ rrule, starts_on: FRIDAY, time: '19:00:00' })).toBe(expectedText);
});

test("the time follows the region's clock", () => {
  setLocale('en-US');

  const text = describeRoutineSchedule({ rrule: 'FREQ=DAILY', starts_on: FRIDAY, time: '19:00:00' });

  expect(text).toBe('Daily at 07:00\u00a0PM');
});

import { buildRoutine } from '../../../dev/fakes/api/schedule-builders';

import { getRoutineFormValues, routineFormSchema } from './routine-form';

const MONDAY = '2027-01-18';

function parseForm(changes, recurrenceChanges = {}) {
  const values = getRoutineFormValues(buildRoutine({ starts_on: MONDAY }), MONDAY);
  const recurrence = { ...values.recurrence, ...recurrenceChanges };
  return routineFormSchema.safeParse({ ...values, ...changes, recurrence });
}

function listErrors(result) {
  return result.error.issues.map(({ path, message }) => [path.join('.'), message]);
}

test.each([
  'FREQ=DAILY',
  'FREQ=DAILY;INTERVAL=2;COUNT=5',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH',
  'FREQ=MONTHLY;INTERVAL=3;UNTIL=20280630',
  'FREQ=YEARLY',
])('an unedited form gives back %s', (rrule) => {
  const routine = buildRoutine({ rrule });

  expect(routine).toMatchObject(routineFormSchema.parse(getRoutineFormValues(routine, MONDAY)));
});

test('hidden fields do not affect the rule', () => {
  const result = parseForm({ count: 'x' }, { repeat: 'MONTHLY', interval: 'x', weekdays: [] });

  expect(result.data.rrule).toBe('FREQ=MONTHLY');
});

test('the maximum interval depends on the unit', () => {
  const result = parseForm({}, { repeat: 'CUSTOM', unit: 'YEARLY', interval: '11' });

  expect(listErrors(result)).toEqual([['recurrence.interval', 'Enter a value from 1 to 10.']]);
});

test('a weekly rule needs a weekday', () => {
  const result = parseForm({}, { repeat: 'WEEKLY', weekdays: [] });

  expect(listErrors(result)).toEqual([['recurrence.weekdays', 'Choose at least one day.']]);
});

test('the last day may not precede the first chosen weekday', () => {
  const result = parseForm({ end: 'date', until: '2027-01-21' }, { repeat: 'WEEKLY', weekdays: ['FR'] });

  expect(listErrors(result)).toEqual([['until', 'The last day is before the first due date.']]);
});

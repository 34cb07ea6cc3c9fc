import { buildTask } from '../../../../dev/fakes/api';

import { buildEditTaskWrite, getNewTaskValues, getTaskValues } from './task-form';

const TASK = buildTask({ title: 'Grooming', due_at: '2027-01-20T13:00:00Z' });

function getEditBody(changes) {
  return buildEditTaskWrite(TASK, { ...getTaskValues(TASK), ...changes })?.body;
}

test.each([
  ['2027-01-15', '2027-01-15T09:41:00+01:00', '10:00'],
  ['2027-01-15', '2027-01-15T23:10:00+01:00', '23:59'],
  ['2027-01-20', '2027-01-15T13:10:00+01:00', '09:00'],
])('a task for %s that is added at %s starts at %s', (date, now, expectedTime) => {
  expect(getNewTaskValues('dog', date, new Date(now)).time).toBe(expectedTime);
});

test('an unchanged task is not written', () => {
  expect(getEditBody({})).toBeUndefined();
});

test('a new title leaves the due time out', () => {
  expect(getEditBody({ title: 'Bath' })).toEqual({ title: 'Bath' });
});

test('a new time is sent as an instant', () => {
  expect(getEditBody({ time: '15:30' })).toEqual({ due_at: '2027-01-20T14:30:00.000Z' });
});

test('a task that becomes all-day is sent as its date', () => {
  expect(getEditBody({ isAllDay: true })).toEqual({ due_on: '2027-01-20' });
});

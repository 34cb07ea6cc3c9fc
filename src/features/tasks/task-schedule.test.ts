import { ANNA, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { NOW } from '../../../test/time';

import { getTaskDate, getTaskStatus, selectTodayTasks } from './task-schedule';
import { formatHomeTime } from './task-text';

const YESTERDAY = '2027-01-14T18:00:00+01:00';

test.each([
  ['feeding', '2027-01-15T18:00:00+01:00', 'open'],
  ['feeding', '2027-01-15T09:12:00+01:00', 'due'],
  ['feeding', '2027-01-15T09:11:00+01:00', 'overdue'],
  ['medication', YESTERDAY, 'missed'],
  ['prevention', YESTERDAY, 'overdue'],
  ['appointment', YESTERDAY, 'overdue'],
])('an open %s task due at %s is %s', (category, dueAt, expected) => {
  expect(getTaskStatus(buildTask({ category, due_at: dueAt }), NOW)).toBe(expected);
});

test('an all-day task is not overdue on its day', () => {
  expect(getTaskStatus(buildTask({ due_at: '2027-01-15T00:00:00+01:00', due_time: null }), NOW)).toBe('open');
});

test('an all-day task of a dog in another zone keeps its date', () => {
  const task = buildTask({ due_at: '2027-01-15T00:00:00+09:00', due_on: '2027-01-15', due_time: null });

  expect(getTaskDate(task)).toBe('2027-01-15');
});

test("today's tasks include carried-over ones until the day on which they are done", () => {
  const prevention = { category: 'prevention', due_at: YESTERDAY };
  const tasks = [
    buildTask({ title: 'Tomorrow', due_at: '2027-01-16T00:00:00+01:00' }),
    buildTask({ title: 'Today', due_at: '2027-01-15T08:00:00+01:00' }),
    buildTask({ title: 'Missed', due_at: YESTERDAY }),
    buildTask({ ...prevention, title: 'Still open' }),
    buildDoneTask(ANNA, NOW.toISOString(), { ...prevention, title: 'Done today' }),
    buildDoneTask(ANNA, YESTERDAY, { ...prevention, title: 'Done yesterday' }),
  ];

  expect(selectTodayTasks(tasks, '2027-01-15').map(({ title }) => title)).toEqual([
    'Done today',
    'Still open',
    'Today',
  ]);
});

test.each([
  ['2027-03-17T18:00:00Z', null],
  ['2027-03-17T23:00:00Z', '19:00 at home'],
])('a 19:00 task due at %s has the home time %s', (dueAt, expected) => {
  expect(formatHomeTime(buildTask({ due_at: dueAt, due_time: '19:00:00' }))).toBe(expected);
});

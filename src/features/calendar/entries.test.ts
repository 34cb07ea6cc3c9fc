import { buildFeeding, buildTask } from '../../../dev/fakes/api';

import { groupEntriesByDate } from './entries';

const EMPTY_SOURCES = {
  tasks: [],
  feedings: [],
  activities: [],
  vet_visits: [],
  routines: [],
  vaccinations: [],
};
const ROUTINE = {
  id: 'routine',
  active: true,
  category: 'prevention',
  time: '09:00:00',
  next_due_on: '2027-04-01',
};
const VACCINATION = {
  id: 'latest',
  name: 'Rabies',
  given_on: '2026-04-01',
  due_on: '2027-04-01',
  task_id: null,
};

function listIds(sources, date) {
  const entries = groupEntriesByDate({ ...EMPTY_SOURCES, ...sources }, '2027-01-15').get(date) ?? [];
  return entries.map(({ id }) => id);
}

test('a day lists all-day entries first and the rest by time', () => {
  const tasks = [
    buildTask({ id: 'dinner', due_at: '2027-01-15T18:00:00+01:00' }),
    buildTask({ id: 'all-day', due_on: '2027-01-15', due_time: null }),
  ];
  const feedings = [buildFeeding({ id: 'snack', at: '2027-01-14T23:30:00Z' })];
  const vet_visits = [{ id: 'visit', at: '2027-01-15T11:00:00+01:00' }];

  expect(listIds({ tasks, feedings, vet_visits }, '2027-01-15')).toEqual([
    'all-day',
    'snack',
    'visit',
    'dinner',
  ]);
});

test('an all-day task keeps its date when the dog lives in another time zone', () => {
  const tasks = [
    buildTask({ id: 'task', due_at: '2027-01-16T00:00:00+09:00', due_on: '2027-01-16', due_time: null }),
  ];

  expect(listIds({ tasks }, '2027-01-16')).toEqual(['task']);
});

test('a meal that completed a task is one entry', () => {
  const meal = buildFeeding({ id: 'meal', at: '2027-01-15T08:05:00+01:00' });
  const completion = { id: 'meal', user_id: null, state: 'done', done_at: meal.at, dose: null } as const;
  const task = buildTask({ id: 'task', due_at: '2027-01-15T08:00:00+01:00', completions: [completion] });

  expect(listIds({ tasks: [task], feedings: [meal] }, '2027-01-15')).toEqual(['task']);
});

test('an activity that completed a task is one entry', () => {
  const walk = { id: 'walk', start_at: '2027-01-15T08:05:00+01:00' };
  const completion = {
    id: 'walk',
    user_id: null,
    state: 'done',
    done_at: walk.start_at,
    dose: null,
  } as const;
  const task = buildTask({ id: 'task', due_at: '2027-01-15T08:00:00+01:00', completions: [completion] });

  expect(listIds({ tasks: [task], activities: [walk] }, '2027-01-15')).toEqual(['task']);
});

test('a routine has a marker on a next date that has no task', () => {
  expect(listIds({ routines: [ROUTINE] }, '2027-04-01')).toEqual(['routine']);
});

test('the task of a routine replaces its marker', () => {
  const task = buildTask({ id: 'task', routine_id: 'routine', due_at: '2027-04-01T09:00:00+02:00' });

  expect(listIds({ routines: [ROUTINE], tasks: [task] }, '2027-04-01')).toEqual(['task']);
});

test('a paused routine has no marker', () => {
  expect(listIds({ routines: [{ ...ROUTINE, active: false }] }, '2027-04-01')).toEqual([]);
});

test('only the latest vaccination of a name has a marker', () => {
  const vaccinations = [VACCINATION, { ...VACCINATION, id: 'older', given_on: '2024-04-01' }];

  expect(listIds({ vaccinations }, '2027-04-01')).toEqual(['latest']);
});

test('a vaccination that has a task has no marker', () => {
  expect(listIds({ vaccinations: [{ ...VACCINATION, task_id: 'task' }] }, '2027-04-01')).toEqual([]);
});

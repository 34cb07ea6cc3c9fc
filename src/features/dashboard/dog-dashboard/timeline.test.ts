import { ANNA, BEN, buildDoneTask, buildFeeding, buildTask } from '../../../../dev/fakes/api';

import { buildTimeline } from './timeline';

const atTime = (time) => `2027-01-15T${time}:00+01:00`;

function listIds(sources) {
  const emptySources = { todayTasks: [], feedings: [], activities: [], symptoms: [] };
  return buildTimeline({ ...emptySources, ...sources }, '2027-01-15').map(({ record }) => record.id);
}

test('entries of all types are ordered by time', () => {
  const ids = listIds({
    todayTasks: [buildTask({ id: 'dinner', due_at: atTime('18:00') })],
    feedings: [buildFeeding({ id: 'meal', at: '2027-01-15T07:00:00Z' })],
    activities: [{ id: 'walk', start_at: atTime('07:10') }],
    symptoms: [{ id: 'cough', at: atTime('09:00') }],
  });

  expect(ids).toEqual(['walk', 'meal', 'cough', 'dinner']);
});

test('today is the day in the device’s time zone', () => {
  const feedings = [
    buildFeeding({ id: 'yesterday', at: '2027-01-14T22:59:00Z' }),
    buildFeeding({ id: 'today', at: '2027-01-14T23:00:00Z' }),
  ];

  expect(listIds({ feedings })).toEqual(['today']);
});

test('an all-day task comes first', () => {
  const todayTasks = [buildTask({ id: 'vaccination', due_at: atTime('12:00'), due_time: null })];

  expect(listIds({ todayTasks, feedings: [buildFeeding({ id: 'meal', at: atTime('00:05') })] })).toEqual([
    'vaccination',
    'meal',
  ]);
});

test('a meal and the task that it completed are one entry', () => {
  const task = buildDoneTask(ANNA, atTime('08:00'));
  const meal = buildFeeding({ id: task.completions[0].id, task_id: task.id, at: atTime('08:00') });

  expect(listIds({ todayTasks: [task], feedings: [meal] })).toEqual([meal.id]);
});

test('a task that another member also completed stays beside the meal', () => {
  const task = buildDoneTask(BEN, atTime('07:55'), { id: 'breakfast', due_at: atTime('07:30') });
  task.completions.push({
    id: 'meal',
    user_id: ANNA.id,
    state: 'done',
    done_at: atTime('08:00'),
    dose: null,
  });
  const meal = buildFeeding({ id: 'meal', task_id: task.id, at: atTime('08:00') });

  expect(listIds({ todayTasks: [task], feedings: [meal] })).toEqual(['breakfast', 'meal']);
});

import { ANNA, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { buildRoutine } from '../../../dev/fakes/api/schedule-builders';
import { NOW } from '../../../test/time';

import { getNextDue, selectListedRoutines } from './routines';

const now = new Date(NOW);

test('a missed task is not the next one', () => {
  const routine = buildRoutine();
  const tasks = ['2027-01-14', '2027-01-16'].map((date) =>
    buildTask({ routine_id: routine.id, due_at: `${date}T18:00:00+01:00` }),
  );

  expect(getNextDue(routine, tasks, now)).toEqual({ date: '2027-01-16', isOverdue: false });
});

test('an earlier prevention task is overdue', () => {
  const routine = buildRoutine({ next_due_on: '2027-04-10' });
  const task = buildTask({ routine_id: routine.id, category: 'prevention', due_at: '2027-01-10T09:00:00Z' });

  expect(getNextDue(routine, [task], now)).toEqual({ date: '2027-01-10', isOverdue: true });
});

test("beyond the generated tasks, the date is the server's", () => {
  expect(getNextDue(buildRoutine({ next_due_on: '2027-04-10' }), [], now)?.date).toBe('2027-04-10');
});

test('a task that was done early is not shown as next', () => {
  const routine = buildRoutine({ next_due_on: '2027-01-15' });

  expect(
    getNextDue(routine, [buildDoneTask(ANNA, now.toISOString(), { routine_id: routine.id })], now),
  ).toBeNull();
});

test('the list omits the routines of finished medications only', () => {
  const endedRoutine = buildRoutine({ next_due_on: null });
  const endedMedicationRoutine = buildRoutine({ next_due_on: null, medication_id: 'medication' });

  expect(selectListedRoutines([endedRoutine, endedMedicationRoutine])).toEqual([endedRoutine]);
});

import { buildTask, LUNA } from '../../../dev/fakes/api';
import { buildWalk } from '../../../dev/fakes/api/activity-builders';

import { findPlannedTask } from './activity-tasks';

const WALK = buildWalk({ start_at: '2027-01-15T08:00:00+01:00', duration_min: 30 });

function buildWalkTask(time: string, fields = {}) {
  return buildTask({ category: 'activity', due_at: `2027-01-15T${time}:00+01:00`, ...fields });
}

test.each([
  ['05:59', false],
  ['06:00', true],
  ['09:00', true],
  ['09:01', false],
])('a walk from 08:00 to 08:30 matches the task at %s: %s', (time, isMatch) => {
  const task = buildWalkTask(time);

  expect(findPlannedTask([task], WALK) === task).toBe(isMatch);
});

test('the task nearest to the start matches', () => {
  const nearestTask = buildWalkTask('08:15');

  expect(findPlannedTask([buildWalkTask('07:00'), nearestTask], WALK)).toBe(nearestTask);
});

test.each([{ category: 'medication' }, { state: 'done' }, { dog_id: LUNA.id }])(
  'a task with %j does not match',
  (fields) => {
    expect(findPlannedTask([buildWalkTask('08:00', fields)], WALK)).toBeUndefined();
  },
);

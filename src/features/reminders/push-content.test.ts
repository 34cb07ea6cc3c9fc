import { buildTask } from '../../../dev/fakes/api';

import { getPushContent } from './push-content';
import { REMINDER_SETTINGS } from './reminder-settings';

const DEFAULTS = REMINDER_SETTINGS.defaultValue;
const MUTED = {
  ...DEFAULTS,
  isTaskDoneEnabled: false,
  quietHours: { ...DEFAULTS.quietHours, isEnabled: true },
};
const NIGHT = new Date('2027-01-16T03:00:00+01:00');

function createPush(kind: string) {
  return {
    id: 'push-1',
    kind,
    dog_id: 'bruno',
    record_id: 'record-1',
    title: 'Bruno',
    body: 'Ben did Dinner',
  };
}

test.each([
  ['task_done', '/dogs/bruno/tasks/record-1'],
  ['vaccination_due', '/dogs/bruno/health?tab=vaccines'],
  ['medication_supply_low', '/dogs/bruno/health?tab=meds'],
  ['unknown', '/dogs/bruno'],
])('kind=%s opens %s', (kind, expected) => {
  expect(getPushContent(createPush(kind), DEFAULTS, NIGHT)?.path).toBe(expected);
});

test.each(['task_done', 'task_skipped'])('kind=%s can be turned off', (kind) => {
  expect(getPushContent(createPush(kind), MUTED, NIGHT)).toBeNull();
});

test('a push about a task says when that task was due', () => {
  const task = buildTask({ due_at: '2027-01-15T19:00:00+01:00' });

  expect(getPushContent(createPush('task_done'), DEFAULTS, NIGHT, task)?.body).toBe(
    'Yesterday, 19:00 · Ben did Dinner',
  );
});

test('a muted dog presents no push', () => {
  expect(
    getPushContent(createPush('vaccination_due'), { ...DEFAULTS, mutedDogIds: ['bruno'] }, NIGHT),
  ).toBeNull();
});

test('a push is silent during the quiet hours', () => {
  expect(getPushContent(createPush('vaccination_due'), MUTED, NIGHT)?.isSilent).toBe(true);
});

test('no setting silences a double dose', () => {
  expect(getPushContent(createPush('task_double_dose'), { ...MUTED, mutedDogIds: ['bruno'] }, NIGHT)).toEqual(
    {
      id: 'push-1',
      channel: 'medication',
      title: 'Bruno',
      body: 'Ben did Dinner',
      path: '/dogs/bruno/tasks/record-1',
    },
  );
});

test.each(['task_dose_undone', 'medication_changed'])(
  'kind=%s passes the quiet hours like a dose reminder',
  (kind) => {
    expect(getPushContent(createPush(kind), MUTED, NIGHT)).toMatchObject({
      channel: 'medication',
      isSilent: false,
    });
  },
);

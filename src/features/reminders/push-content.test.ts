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

test("another member's completion can be turned off", () => {
  expect(getPushContent(createPush('task_done'), MUTED, NIGHT)).toBeNull();
});

test('a push is silent during the quiet hours', () => {
  expect(getPushContent(createPush('vaccination_due'), MUTED, NIGHT)?.isSilent).toBe(true);
});

test('no setting silences a double dose', () => {
  expect(getPushContent(createPush('task_double_dose'), MUTED, NIGHT)).toEqual({
    id: 'push-1',
    channel: 'medication',
    title: 'Bruno',
    body: 'Ben did Dinner',
    path: '/dogs/bruno/tasks/record-1',
  });
});

test('an undone dose passes the quiet hours like a dose reminder', () => {
  expect(getPushContent(createPush('task_dose_undone'), MUTED, NIGHT)).toMatchObject({
    channel: 'medication',
    isSilent: false,
  });
});

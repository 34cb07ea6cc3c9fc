import { addDays, combineDateAndTime } from '@/core/format';
import type { RecordOf } from '@/core/sync';

import { BRUNO, buildTask } from '../../../dev/fakes/api';
import { buildVetVisit } from '../../../dev/fakes/api/health-builders';
import { setLocale } from '../../../test/locale';

import { isObsoleteReminder, planReminders } from './reminder-plan';
import { REMINDER_SETTINGS, type ReminderSettings } from './reminder-settings';

type Task = RecordOf<'tasks'>;

const DEFAULTS = REMINDER_SETTINGS.defaultValue;
const QUIET_HOURS = { isEnabled: true, start: '22:00', end: '07:00', isMedicationExempt: true };
const INSULIN = { category: 'medication', title: 'Insulin', dose: '8 IU' } as const;

function createTask(date: string, time: string, fields: Partial<Task> = {}) {
  const due = { due_on: date, due_time: `${time}:00`, due_at: combineDateAndTime(date, time).toISOString() };
  return buildTask({ category: 'feeding', title: 'Dinner', ...due, ...fields });
}

function createDailyTasks(dayCount: number, times: string[], fields: Partial<Task> = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    times.map((time) => createTask(addDays('2027-01-15', index), time, fields)),
  ).flat();
}

function createPlan(tasks: Task[], settings: Partial<ReminderSettings> = {}) {
  return planReminders([{ dog: BRUNO, tasks, vetVisits: [] }], { ...DEFAULTS, ...settings }, new Date());
}

function getFireTimes(tasks: Task[], settings?: Partial<ReminderSettings>) {
  return createPlan(tasks, settings).map(({ fireAt }) => fireAt.toISOString());
}

describe('times', () => {
  test('an open task reminds when it is due and opens its screen', () => {
    expect(createPlan([createTask('2027-01-15', '19:00', { id: 'task-1' })])).toMatchObject([
      {
        title: 'Bruno: Dinner',
        body: 'Due at 19:00. Check whether someone has already done it.',
        path: `/dogs/${BRUNO.id}/tasks/task-1`,
        fireAt: new Date('2027-01-15T18:00:00Z'),
      },
    ]);
  });

  test.each(['done', 'skipped'] as const)('a task that is %s has no reminder', (state) => {
    expect(createPlan([createTask('2027-01-15', '19:00', { state })])).toEqual([]);
  });

  test('a dose has one follow-up after 30 minutes', () => {
    expect(getFireTimes([createTask('2027-01-15', '19:00', INSULIN)])).toEqual([
      '2027-01-15T18:00:00.000Z',
      '2027-01-15T18:30:00.000Z',
    ]);
  });

  test('an appointment reminds one hour ahead', () => {
    expect(getFireTimes([createTask('2027-01-15', '15:00', { category: 'appointment' })])).toEqual([
      '2027-01-15T13:00:00.000Z',
    ]);
  });

  test('an all-day task reminds at 09:00 of its date, whatever the zone of the dog', () => {
    const task = buildTask({ due_on: '2027-01-20', due_time: null, due_at: '2027-01-20T00:00:00+13:00' });

    expect(getFireTimes([task])).toEqual(['2027-01-20T08:00:00.000Z']);
  });

  test('a reminder stays in the plan for the hour in which Android may still deliver it', () => {
    const tasks = [createTask('2027-01-15', '08:30'), createTask('2027-01-15', '09:00')];

    expect(getFireTimes(tasks)).toEqual(['2027-01-15T08:00:00.000Z']);
  });

  test('a muted category has no reminders', () => {
    expect(createPlan([createTask('2027-01-15', '19:00')], { mutedCategories: ['feeding'] })).toEqual([]);
  });
});

describe('vet visits', () => {
  const dogs = [{ dog: BRUNO, tasks: [], vetVisits: [buildVetVisit({ at: '2027-01-20T10:30:00+01:00' })] }];

  test('a visit reminds on the evening before and one hour ahead', () => {
    expect(planReminders(dogs, DEFAULTS, new Date())).toMatchObject([
      {
        title: 'Bruno: Vet visit · Sample Practice',
        body: 'Tomorrow at 10:30.',
        path: `/dogs/${BRUNO.id}/health?tab=visits`,
        fireAt: new Date('2027-01-19T17:00:00Z'),
      },
      { fireAt: new Date('2027-01-20T08:30:00Z') },
    ]);
  });

  test('the switch for appointments mutes a visit', () => {
    expect(planReminders(dogs, { ...DEFAULTS, mutedCategories: ['appointment'] }, new Date())).toEqual([]);
  });
});

describe('text', () => {
  test('a German dose reminder names the dose and asks to check first', () => {
    setLocale('de-DE');

    expect(createPlan([createTask('2027-01-15', '19:00', INSULIN)])[0]).toMatchObject({
      title: 'Bruno: Insulin · 8 IU',
      body: 'Fällig um 19:00. Schau erst nach, ob schon jemand die Dosis gegeben hat.',
    });
  });
});

describe('quiet hours', () => {
  test.each([
    ['06:00', ['2027-01-16T06:00:00.000Z']],
    ['07:00', ['2027-01-16T06:00:00.000Z']],
    ['21:59', ['2027-01-16T20:59:00.000Z']],
    ['22:00', []],
  ])('from 22:00 to 07:00, a task at %s reminds at %j', (time, expected) => {
    expect(getFireTimes([createTask('2027-01-16', time)], { quietHours: QUIET_HOURS })).toEqual(expected);
  });

  test('a range within one day defers to its end', () => {
    const quietHours = { ...QUIET_HOURS, start: '13:00', end: '15:00' };

    expect(getFireTimes([createTask('2027-01-16', '14:00')], { quietHours })).toEqual([
      '2027-01-16T14:00:00.000Z',
    ]);
  });

  test('medication is exempt by default', () => {
    const quietHours = { ...DEFAULTS.quietHours, isEnabled: true };

    expect(createPlan([createTask('2027-01-16', '23:00', INSULIN)], { quietHours })).toHaveLength(2);
  });

  test('a deferred dose and its follow-up become one reminder', () => {
    const quietHours = { ...QUIET_HOURS, isMedicationExempt: false };

    expect(getFireTimes([createTask('2027-01-16', '06:00', INSULIN)], { quietHours })).toEqual([
      '2027-01-16T06:00:00.000Z',
    ]);
  });
});

describe('the limit of 64', () => {
  const getTitles = (tasks: Task[]) => createPlan(tasks).map(({ title }) => title);

  test('64 reminders fit without the request to open the app', () => {
    expect(getTitles(createDailyTasks(32, ['12:00', '19:00']))).toEqual(Array(64).fill('Bruno: Dinner'));
  });

  test('the last slot asks to open the app when the first omitted reminder is due', () => {
    expect(createPlan(createDailyTasks(33, ['12:00', '19:00'])).slice(63)).toMatchObject([
      {
        body: 'Open Rudel to see it and to keep your reminders coming.',
        fireAt: new Date('2027-02-15T18:00:00Z'),
      },
    ]);
  });

  test('medication displaces earlier tasks', () => {
    const meals = Array.from({ length: 70 }, () => createTask('2027-01-15', '12:00'));

    expect(getTitles([...meals, createTask('2027-01-16', '19:00', INSULIN)]).slice(-2)).toEqual([
      'Bruno: Insulin · 8 IU',
      'Bruno: Insulin · 8 IU',
    ]);
  });

  test('a month of doses leaves the meals of the coming week their reminders', () => {
    const tasks = [...createDailyTasks(30, ['10:00', '22:00'], INSULIN), ...createDailyTasks(30, ['18:00'])];

    expect(getTitles(tasks).filter((title) => title === 'Bruno: Dinner')).toHaveLength(7);
  });
});

test('a delivered overflow notice is not obsolete, since it stands for a reminder', () => {
  const overflow = createPlan(createDailyTasks(30, ['10:00', '14:00', '19:00'])).find(
    ({ path }) => path === '/',
  );

  expect(isObsoleteReminder(overflow.id, [], DEFAULTS)).toBe(false);
});

import { AppState } from 'react-native';

import { buildUpdateWrite } from '@/core/sync';

import { ANNA, BRUNO, buildMember, buildTask } from '../dev/fakes/api';
import { buildMedication, getDoseFields } from '../dev/fakes/api/schedule-builders';
import { advanceTime, createAppEnvironment, type EnvironmentOptions } from '../test/app-environment';

import { startRuntime } from './start-runtime';

const DINNER = buildTask({ due_at: '2027-01-15T19:00:00+01:00' });
const PUSH = {
  id: 'push-1',
  dog_id: BRUNO.id,
  kind: 'task_done',
  record_id: DINNER.id,
  title: 'Bruno',
  body: 'Done',
};

async function startApp(options: EnvironmentOptions = {}) {
  const environment = await createAppEnvironment({ records: { tasks: [DINNER] }, ...options });
  await advanceTime();
  const getReminderTitles = () => environment.device.state.scheduledNotifications.map(({ title }) => title);
  return { ...environment, getReminderTitles };
}

describe('reminders', () => {
  test('a pulled task is scheduled', async () => {
    const { getReminderTitles } = await startApp();

    expect(getReminderTitles()).toEqual(['Bruno: Dinner']);
  });

  test('a pending write withdraws the reminder without a network', async () => {
    const { api, runtime, getReminderTitles } = await startApp();
    api.isReachable = false;

    const write = buildUpdateWrite({
      collection: 'tasks',
      record: DINNER,
      changes: { state: 'done' },
      label: 'Dinner',
    });
    await runtime.sync.getEngine().submitWrites(write);
    await advanceTime();

    expect(getReminderTitles()).toEqual([]);
  });

  test("the background task withdraws the reminder of another member's completion before it ends", async () => {
    const { api, device, getReminderTitles } = await startApp();
    api.records.put({ tasks: [{ ...DINNER, state: 'done' }] });

    await device.runBackgroundTask();

    expect(getReminderTitles()).toEqual([]);
  });

  test.each([
    ['done', []],
    ['open', ['Bruno: Dinner']],
  ] as const)('a delivered reminder whose task is %s leaves %j listed', async (state, expected) => {
    const { api, device } = await startApp();
    device.store.setState({ presentedNotifications: device.state.scheduledNotifications });
    api.records.put({ tasks: [{ ...DINNER, state }] });

    await device.runBackgroundTask();

    expect(device.state.presentedNotifications.map(({ title }) => title)).toEqual(expected);
  });

  test('a delivered reminder is dismissed when its task moves', async () => {
    const { api, device } = await startApp();
    device.store.setState({ presentedNotifications: device.state.scheduledNotifications });
    api.records.put({ tasks: [{ ...DINNER, due_at: '2027-01-15T21:00:00+01:00' }] });

    await device.runBackgroundTask();

    expect(device.state.presentedNotifications).toEqual([]);
  });

  test('the open dose of a stopped medication has no follow-up', async () => {
    const medication = buildMedication({ stopped_at: '2027-01-15T09:40:00+01:00' });
    const tasks = [buildTask(getDoseFields(medication, '2027-01-15T09:30:00+01:00'))];

    const { getReminderTitles } = await startApp({ records: { medications: [medication], tasks } });

    expect(getReminderTitles()).toEqual([]);
  });

  test('the follow-up omits a dose that changed after it was due', async () => {
    const medication = buildMedication();
    const tasks = [buildTask(getDoseFields(medication, '2027-01-15T09:30:00+01:00'))];
    const medications = [{ ...medication, dose: '6 IU' }];

    const { getReminderTitles } = await startApp({ records: { medications, tasks } });

    expect(getReminderTitles().at(-1)).toBe('Bruno: Insulin');
  });

  test("a sitter's reminders end with the membership", async () => {
    const members = [{ ...buildMember(BRUNO, ANNA), ends_on: '2027-01-15' }];
    const tasks = [DINNER, buildTask({ title: 'Breakfast', due_at: '2027-01-16T08:00:00+01:00' })];

    const { getReminderTitles } = await startApp({ records: { members, tasks } });

    expect(getReminderTitles()).toEqual(['Bruno: Dinner']);
  });

  test('signing out dismisses the delivered pushes', async () => {
    const { runtime, device } = await startApp();
    device.store.setState({ presentedNotifications: [{ ...PUSH, channel: 'pack', path: '/' }] });

    await runtime.session.clear();
    await advanceTime();

    expect(device.state.presentedNotifications).toEqual([]);
  });

  test('an archived dog has no reminders', async () => {
    const dogs = [{ ...BRUNO, archived_at: '2027-01-14T10:00:00Z' }];

    const { getReminderTitles } = await startApp({ records: { dogs, tasks: [DINNER] } });

    expect(getReminderTitles()).toEqual([]);
  });

  test('signing out removes the reminders', async () => {
    const { runtime, getReminderTitles } = await startApp();

    await runtime.session.clear();
    await advanceTime();

    expect(getReminderTitles()).toEqual([]);
  });

  test('an offline restart never cancels the reminders of the cache', async () => {
    const { api, services } = await startApp();
    api.isReachable = false;
    const replace = jest.spyOn(services.notifications, 'replaceScheduledNotifications');

    startRuntime(services);
    await advanceTime();

    expect(replace.mock.calls).toMatchObject([[[{ title: 'Bruno: Dinner' }]]]);
  });

  test('a permission granted in the system settings applies on the return to the app', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { device, getReminderTitles } = await startApp({
      device: { permissions: { notifications: 'denied' } },
    });

    device.configure({ permissions: { notifications: 'granted' } });
    addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    await advanceTime();

    expect(getReminderTitles()).toEqual(['Bruno: Dinner']);
  });

  test('a failed update is repeated by the next one', async () => {
    const { api, device, runtime, services, getReminderTitles } = await startApp();
    jest.spyOn(services.notifications, 'replaceScheduledNotifications').mockRejectedValueOnce(new Error());
    api.records.put({ tasks: [{ ...DINNER, title: 'Supper' }] });
    await runtime.synchronize();
    await advanceTime();

    await device.runBackgroundTask();

    expect(getReminderTitles()).toEqual(['Bruno: Supper']);
  });
});

test('signing out removes the temporary files', async () => {
  const { runtime, services } = await startApp();
  const removeTemporaryFiles = jest.spyOn(services.files, 'removeTemporaryFiles');

  await runtime.session.clear();

  expect(removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

describe('pushes', () => {
  test('a push is presented once over several pulls', async () => {
    const { api, device } = await startApp();
    api.notifications = [PUSH];

    await device.runBackgroundTask();
    await device.runBackgroundTask();

    expect(device.state.presentedNotifications).toMatchObject([
      { id: 'push-1', body: 'Today, 19:00 · Done' },
    ]);
  });

  test('a push is acknowledged without the permission', async () => {
    const { api, device } = await startApp({ device: { permissions: { notifications: 'denied' } } });
    api.notifications = [PUSH];

    await device.runBackgroundTask();
    await device.runBackgroundTask();

    expect(api.notifications).toEqual([]);
  });
});

describe('device token', () => {
  test.each([
    ['abc', [{ token: 'abc', platform: 'android' }]],
    [null, []],
  ])('deviceToken=%s sends %j over several pulls', async (deviceToken, expected) => {
    const { api, device } = await startApp({ device: { deviceToken } });

    await device.runBackgroundTask();

    expect(api.requests.filter(({ path }) => path === '/me/push-token').map(({ body }) => body)).toEqual(
      expected,
    );
  });

  test.each([
    ['abc', 1],
    ['renewed', 2],
  ])(
    'a restart with deviceToken=%s after abc makes %i registrations in all',
    async (deviceToken, expected) => {
      const { api, device, services } = await startApp({ device: { deviceToken: 'abc' } });
      device.configure({ deviceToken });

      await startRuntime(services).synchronize();
      await advanceTime();

      expect(api.requests.filter(({ path }) => path === '/me/push-token')).toHaveLength(expected);
    },
  );

  test('an unavailable server is tried again after the next pull', async () => {
    const handle = jest.fn(() => ({ status: 503 }));
    const { device } = await startApp({
      configureApi: (api) => api.addRoute('put', '/me/push-token', handle),
    });

    await device.runBackgroundTask();
    await advanceTime();

    expect(handle).toHaveBeenCalledTimes(2);
  });
});

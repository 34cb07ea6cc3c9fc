import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { setLocale } from '../../test/locale';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

const REMINDER = {
  id: 'task-1',
  channel: 'medication',
  title: 'Bruno: Insulin',
  body: 'Due at 19:00',
  path: '/dogs/bruno/tasks/1',
  fireAt: new Date('2027-01-15T18:00:00Z'),
} as const;

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => {
  Object.values(expo).forEach((value) => jest.isMockFunction(value) && value.mockReset());
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test('only the selected delivered notifications are dismissed', async () => {
  const delivered = ['kept', 'obsolete'].map((identifier) => ({ request: { identifier } }));
  expo.getPresentedNotificationsAsync.mockResolvedValue(delivered as ExpoNotifications.Notification[]);

  await createNotifications().dismissNotifications((id) => id === 'obsolete');

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['obsolete']]);
});

describe('permission', () => {
  test('the channels exist before the request, on Android only', async () => {
    let channelCount;
    expo.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = expo.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' } as never;
    });

    await createNotifications().requestPermission();

    expect(channelCount).toBe(isAndroid ? 3 : 0);
  });

  test('a refused request is denied', async () => {
    expo.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false } as never);

    expect(await createNotifications().requestPermission()).toBe('denied');
  });

  test('the status of a fresh install is undetermined', async () => {
    const status = isAndroid ? 'denied' : 'undetermined';
    expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true } as never);

    expect(await createNotifications().getPermission()).toBe('undetermined');
  });
});

describe('scheduling', () => {
  test('a medication reminder is a time-sensitive date trigger on its channel', async () => {
    await createNotifications().replaceScheduledNotifications([REMINDER]);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'task-1',
      content: {
        title: 'Bruno: Insulin',
        body: 'Due at 19:00',
        data: { path: '/dogs/bruno/tasks/1' },
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: Date.parse('2027-01-15T18:00:00Z'), channelId: 'medication' },
    });
  });

  test('only the requests that are no longer listed are cancelled', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'task-1' },
      { identifier: 'task-2' },
    ] as never);

    await createNotifications().replaceScheduledNotifications([REMINDER]);

    expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['task-2']]);
  });

  test('a date that has passed is not scheduled', async () => {
    jest.setSystemTime(new Date('2027-01-15T18:05:00Z'));

    await createNotifications().replaceScheduledNotifications([REMINDER]);

    expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('a late request that is still pending is not cancelled', async () => {
    jest.setSystemTime(new Date('2027-01-15T18:05:00Z'));
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'task-1' }] as never);

    await createNotifications().replaceScheduledNotifications([REMINDER]);

    expect(expo.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test('a silent notification is passive and has no sound', async () => {
    await createNotifications().presentNotification({ ...REMINDER, isSilent: true });

    expect(expo.scheduleNotificationAsync.mock.lastCall?.[0].content).toMatchObject({
      sound: false,
      interruptionLevel: 'passive',
    });
  });

  test('a presented notification has a channel and no date', async () => {
    await createNotifications().presentNotification({ ...REMINDER, channel: 'pack' });

    expect(expo.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({ channelId: 'pack' });
  });

  test('the channels are named in the device language', async () => {
    setLocale('de-DE');

    await createNotifications().presentNotification(REMINDER);

    expect(expo.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name)).toEqual(
      isAndroid ? ['Medikamente', 'Weitere Erinnerungen', 'Neues aus deinem Rudel'] : [],
    );
  });

  test('a notification is shown while the app is open', async () => {
    createNotifications();

    const handler = expo.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
  });

  test.each([
    [33, false],
    [34, isAndroid],
  ])('at API level %d the exact alarm switch opens: %s', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel as never);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockClear().mockResolvedValue();

    await createNotifications().openExactAlarmSettings?.();

    expect(sendIntent.mock.calls).toEqual(
      expected ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });
});

describe('device token', () => {
  test('is returned with the platform', async () => {
    expo.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' } as never);

    expect(await createNotifications().getDeviceToken()).toEqual({ token: 'abc', platform: Platform.OS });
  });

  test('is null without push configuration', async () => {
    expo.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    expect(await createNotifications().getDeviceToken()).toBeNull();
  });
});

describe('taps', () => {
  test('the tap that launched the app reaches the first subscriber only', () => {
    expo.getLastNotificationResponse.mockReturnValue(createResponse({ path: '/calendar' }));
    expo.clearLastNotificationResponse.mockImplementation(() =>
      expo.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    createNotifications().subscribeToTaps(listener);
    createNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/calendar']]);
  });

  test.each([
    [{ path: '/calendar' }, [['/calendar']]],
    [{}, []],
  ])('a later tap with data=%j reports %j', (data, expected) => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse(data));

    expect(listener.mock.calls).toEqual(expected);
  });
});

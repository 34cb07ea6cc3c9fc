import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getTranslator } from '@/core/i18n';
import type {
  NotificationChannel,
  NotificationContent,
  Notifications,
  ScheduledNotification,
} from '@/core/services';

import { createPermissionGate } from './permission-gate';

// iOS truncates the date to whole seconds and throws when the result is not in the future.
const MIN_DELAY_MS = 2000;
// From Android 14, SCHEDULE_EXACT_ALARM is denied until the user allows it in the system settings.
const ANDROID_14_API_LEVEL = 34;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const t = getTranslator('reminders');
  const { DEFAULT, HIGH } = ExpoNotifications.AndroidImportance;
  const createChannel = (channel: NotificationChannel, importance: ExpoNotifications.AndroidImportance) =>
    ExpoNotifications.setNotificationChannelAsync(channel, { name: t(`channels.${channel}`), importance });
  await Promise.all([
    createChannel('medication', HIGH),
    createChannel('tasks', HIGH),
    createChannel('pack', DEFAULT),
  ]);
}

function toContentInput(content: NotificationContent): ExpoNotifications.NotificationContentInput {
  const { title, body, path, channel, isSilent = false } = content;
  const audibleLevel = channel === 'medication' ? 'timeSensitive' : 'active';
  return {
    title,
    body,
    data: { path },
    sound: !isSilent,
    interruptionLevel: isSilent ? 'passive' : audibleLevel,
  };
}

async function presentNotification(content: NotificationContent): Promise<void> {
  await createChannels();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: content.id,
    content: toContentInput(content),
    trigger: { channelId: content.channel },
  });
}

async function replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
  await createChannels();
  const ids = new Set(notifications.map(({ id }) => id));
  // Cancel first: iOS discards requests beyond 64. Requests that stay are replaced by identifier, not
  // cancelled, so they survive if the process is suspended partway.
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const notification of notifications) {
    if (notification.fireAt.getTime() < Date.now() + MIN_DELAY_MS) {
      continue;
    }
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContentInput(notification),
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: notification.fireAt.getTime(),
        channelId: notification.channel,
      },
    });
  }
}

async function dismissNotifications(shouldDismiss: (id: string) => boolean): Promise<void> {
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    if (shouldDismiss(request.identifier)) {
      await ExpoNotifications.dismissNotificationAsync(request.identifier);
    }
  }
}

async function getDeviceToken(): ReturnType<Notifications['getDeviceToken']> {
  try {
    const { data } = await ExpoNotifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  } catch {
    // It rejects on Android without Firebase configuration and on iOS without the push entitlement.
    return null;
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path === 'string') {
      // Otherwise the next subscriber would receive this tap as the one that launched the app.
      ExpoNotifications.clearLastNotificationResponse();
      listener(path);
    }
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSwitch = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  return {
    ...createPermissionGate(ExpoNotifications.getPermissionsAsync, async () => {
      // Android 13 shows its dialog only once a channel exists.
      await createChannels();
      return ExpoNotifications.requestPermissionsAsync();
    }),
    dismissNotifications,
    getDeviceToken,
    openExactAlarmSettings: hasExactAlarmSwitch
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
    presentNotification,
    replaceScheduledNotifications,
    subscribeToTaps,
  };
}

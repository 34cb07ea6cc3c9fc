import type { PermissionGate } from './permission';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends NotificationContent {
  fireAt: Date;
}

export interface Notifications extends PermissionGate {
  /** Returns null when the build has no push configuration. */
  getDeviceToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  presentNotification: (content: NotificationContent) => Promise<void>;
  /** Makes `notifications` the complete set of pending notifications. */
  replaceScheduledNotifications: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes `listener`. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}

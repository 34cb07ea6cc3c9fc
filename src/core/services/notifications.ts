import type { PermissionGate } from './permission';

/** An Android channel. On iOS, `medication` is time-sensitive and passes a Focus. */
export type NotificationChannel = 'medication' | 'tasks' | 'pack';

export interface NotificationContent {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** Lists the notification without a sound. */
  isSilent?: boolean;
}

export interface ScheduledNotification extends NotificationContent {
  fireAt: Date;
}

export interface Notifications extends PermissionGate {
  /** Removes the delivered notifications whose id passes `shouldDismiss` from the system's list. */
  dismissNotifications: (shouldDismiss: (id: string) => boolean) => Promise<void>;
  /** Returns null when the build has no push configuration. */
  getDeviceToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  /** Opens the system switch without which reminders can be an hour late. Null where there is no such switch. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  presentNotification: (content: NotificationContent) => Promise<void>;
  /**
   * Makes `notifications` the complete set of pending notifications. One whose `fireAt` has passed is not
   * scheduled, but stays if it is still pending, since Android can deliver late.
   */
  replaceScheduledNotifications: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes `listener`. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}

import type { NotificationContent } from '@/core/services';
import type { SyncNotification } from '@/core/sync';

import { getPushPath } from './notification-paths';
import { isQuietAt } from './quiet-hours';
import type { ReminderSettings } from './reminder-settings';

/** Returns null for a notification that the user has turned off. No setting mutes a possible double dose. */
export function getPushContent(
  notification: SyncNotification,
  settings: ReminderSettings,
  now: Date,
): NotificationContent | null {
  const { id, kind, title, body } = notification;
  const content = { id, title, body, path: getPushPath(notification) };
  if (kind === 'task_double_dose') {
    return { ...content, channel: 'medication' };
  }
  if (kind === 'task_done' && !settings.isTaskDoneEnabled) {
    return null;
  }
  // An undone dose is due again, and its reminders may have passed.
  const channel = kind === 'task_dose_undone' ? 'medication' : 'pack';
  return { ...content, channel, isSilent: isQuietAt(now, channel, settings.quietHours) };
}

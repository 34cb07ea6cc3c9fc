import type { Notifications } from '@/core/services';
import { selectPreference, selectRecord, type SyncNotification, type SyncState } from '@/core/sync';

import { getPushContent } from './push-content';
import { REMINDER_SETTINGS } from './reminder-settings';

export async function presentPush(
  notification: SyncNotification,
  state: SyncState,
  notifications: Notifications,
): Promise<void> {
  const task = selectRecord(state, 'tasks', notification.dog_id, notification.record_id);
  const content = getPushContent(notification, selectPreference(state, REMINDER_SETTINGS), new Date(), task);
  // iOS rejects a request without the permission, and the server would repeat it with every pull.
  if (content && (await notifications.getPermission()) === 'granted') {
    await notifications.presentNotification(content);
  }
}

import { joinDetails } from '@/core/format';
import type { NotificationContent } from '@/core/services';
import type { SyncNotification } from '@/core/sync';
import { formatDue, type Task } from '@/features/tasks';

import { getPushPath } from './notification-paths';
import { isQuietAt } from './quiet-hours';
import type { ReminderSettings } from './reminder-settings';

const COMPLETION_KINDS = ['task_done', 'task_skipped'];
// These change what the recipient has to give next.
const MEDICATION_KINDS = ['task_dose_undone', 'medication_changed'];

/**
 * Returns null for a notification that the user has turned off. No setting mutes a possible double dose. `task` is
 * the task that it is about: a push can arrive hours late, and last night's dose must not read as this morning's.
 */
export function getPushContent(
  notification: SyncNotification,
  settings: ReminderSettings,
  now: Date,
  task?: Task,
): NotificationContent | null {
  const { id, kind, title, dog_id: dogId } = notification;
  const body = joinDetails([task && formatDue(task, now), notification.body]);
  const content = { id, title, body, path: getPushPath(notification) };
  if (kind === 'task_double_dose') {
    return { ...content, channel: 'medication' };
  }
  if (
    settings.mutedDogIds.includes(dogId) ||
    (COMPLETION_KINDS.includes(kind) && !settings.isTaskDoneEnabled)
  ) {
    return null;
  }
  const channel = MEDICATION_KINDS.includes(kind) ? 'medication' : 'pack';
  return { ...content, channel, isSilent: isQuietAt(now, channel, settings.quietHours) };
}

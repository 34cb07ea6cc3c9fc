import { combineDateAndTime, toPlainDate, toPlainTime } from '@/core/format';
import type { NotificationChannel } from '@/core/services';

import type { ReminderSettings } from './reminder-settings';

export type QuietHours = ReminderSettings['quietHours'];

/** `start` is inclusive and `end` exclusive, in the device's zone. */
export function isQuietAt(instant: Date, channel: NotificationChannel, quietHours: QuietHours): boolean {
  const { isEnabled, start, end, isMedicationExempt } = quietHours;
  if (!isEnabled || (channel === 'medication' && isMedicationExempt)) {
    return false;
  }
  const time = toPlainTime(instant);
  return start <= end ? time >= start && time < end : time >= start || time < end;
}

/** Defers `fireAt` to the end of the quiet hours. Returns null when they end on the next day. */
export function applyQuietHours(
  fireAt: Date,
  channel: NotificationChannel,
  quietHours: QuietHours,
): Date | null {
  if (!isQuietAt(fireAt, channel, quietHours)) {
    return fireAt;
  }
  const endAt = combineDateAndTime(toPlainDate(fireAt), quietHours.end);
  return endAt > fireAt ? endAt : null;
}

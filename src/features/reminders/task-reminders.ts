import { combineDateAndTime, HOUR_MS, MINUTE_MS } from '@/core/format';
import type { NotificationChannel } from '@/core/services';
import { isAllDay, type Task } from '@/features/tasks';

import { applyQuietHours } from './quiet-hours';
import type { ReminderSettings } from './reminder-settings';

export interface Reminder {
  kind: 'allDay' | 'appointment' | 'dose' | 'doseFollowUp' | 'task';
  channel: NotificationChannel;
  fireAt: Date;
  task: Task;
}

const ALL_DAY_REMINDER_TIME = '09:00';
const APPOINTMENT_LEAD_MS = HOUR_MS;
const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;

function getReminderTimes(task: Task): Pick<Reminder, 'kind' | 'fireAt'>[] {
  if (isAllDay(task)) {
    return [{ kind: 'allDay', fireAt: combineDateAndTime(task.due_on, ALL_DAY_REMINDER_TIME) }];
  }
  const dueMs = Date.parse(task.due_at);
  switch (task.category) {
    case 'appointment':
      return [{ kind: 'appointment', fireAt: new Date(dueMs - APPOINTMENT_LEAD_MS) }];
    case 'medication':
      return [
        { kind: 'dose', fireAt: new Date(dueMs) },
        { kind: 'doseFollowUp', fireAt: new Date(dueMs + FOLLOW_UP_DELAY_MS) },
      ];
    default:
      return [{ kind: 'task', fireAt: new Date(dueMs) }];
  }
}

export function getTaskReminders(task: Task, settings: ReminderSettings): Reminder[] {
  if (task.state !== 'open' || settings.mutedCategories.includes(task.category)) {
    return [];
  }
  const channel = task.category === 'medication' ? 'medication' : 'tasks';
  const reminders: Reminder[] = [];
  for (const { kind, fireAt: requestedAt } of getReminderTimes(task)) {
    const fireAt = applyQuietHours(requestedAt, channel, settings.quietHours);
    // Quiet hours can defer a dose and its follow-up to the same instant.
    if (fireAt && fireAt.getTime() !== reminders[0]?.fireAt.getTime()) {
      reminders.push({ kind, channel, fireAt, task });
    }
  }
  return reminders;
}

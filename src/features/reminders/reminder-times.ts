import { addDays, combineDateAndTime, HOUR_MS, joinDetails, MINUTE_MS } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { NotificationChannel } from '@/core/services';
import type { RecordOf } from '@/core/sync';
import { getTaskPath, isAllDay, type Task, type TaskCategory } from '@/features/tasks';

import { applyQuietHours } from './quiet-hours';
import type { ReminderSettings } from './reminder-settings';

interface ReminderTime {
  kind: 'allDay' | 'appointment' | 'appointmentTomorrow' | 'dose' | 'doseFollowUp' | 'task';
  fireAt: Date;
}

/** The task or vet visit that a reminder is about. */
interface ReminderSubject {
  id: string;
  category: TaskCategory;
  title: string;
  dueAt: string;
  path: string;
}

export interface Reminder extends ReminderTime {
  channel: NotificationChannel;
  subject: ReminderSubject;
}

const ALL_DAY_REMINDER_TIME = '09:00';
const DAY_BEFORE_REMINDER_TIME = '18:00';
const APPOINTMENT_LEAD_MS = HOUR_MS;
const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;

function getAppointmentTime(dueAt: string): ReminderTime {
  return { kind: 'appointment', fireAt: new Date(Date.parse(dueAt) - APPOINTMENT_LEAD_MS) };
}

function getTaskTimes(task: Task): ReminderTime[] {
  if (isAllDay(task)) {
    return [{ kind: 'allDay', fireAt: combineDateAndTime(task.due_on, ALL_DAY_REMINDER_TIME) }];
  }
  const dueMs = Date.parse(task.due_at);
  switch (task.category) {
    case 'appointment':
      return [getAppointmentTime(task.due_at)];
    case 'medication':
      return [
        { kind: 'dose', fireAt: new Date(dueMs) },
        { kind: 'doseFollowUp', fireAt: new Date(dueMs + FOLLOW_UP_DELAY_MS) },
      ];
    default:
      return [{ kind: 'task', fireAt: new Date(dueMs) }];
  }
}

function buildReminders(
  subject: ReminderSubject,
  times: ReminderTime[],
  settings: ReminderSettings,
): Reminder[] {
  if (settings.mutedCategories.includes(subject.category)) {
    return [];
  }
  const channel = subject.category === 'medication' ? 'medication' : 'tasks';
  const reminders: Reminder[] = [];
  for (const { kind, fireAt: requestedAt } of times) {
    const fireAt = applyQuietHours(requestedAt, channel, settings.quietHours);
    // Quiet hours can defer a dose and its follow-up to the same instant.
    if (fireAt && fireAt.getTime() !== reminders[0]?.fireAt.getTime()) {
      reminders.push({ kind, channel, fireAt, subject });
    }
  }
  return reminders;
}

export function getTaskReminders(task: Task, settings: ReminderSettings): Reminder[] {
  if (task.state !== 'open') {
    return [];
  }
  const subject = {
    id: task.id,
    category: task.category,
    title: joinDetails([task.title, task.dose]),
    dueAt: task.due_at,
    path: getTaskPath(task),
  };
  return buildReminders(subject, getTaskTimes(task), settings);
}

export function getVetVisitReminders(visit: RecordOf<'vet_visits'>, settings: ReminderSettings): Reminder[] {
  const subject: ReminderSubject = {
    id: visit.id,
    category: 'appointment',
    title: joinDetails([getTranslator('reminders')('vetVisit'), visit.clinic_name]),
    dueAt: visit.at,
    path: `/dogs/${visit.dog_id}/health?tab=visits`,
  };
  const dayBeforeAt = combineDateAndTime(addDays(visit.at, -1), DAY_BEFORE_REMINDER_TIME);
  return buildReminders(
    subject,
    [{ kind: 'appointmentTomorrow', fireAt: dayBeforeAt }, getAppointmentTime(visit.at)],
    settings,
  );
}

import { DAY_MS, formatTime, HOUR_MS } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { ScheduledNotification } from '@/core/services';
import type { Dog, RecordOf } from '@/core/sync';

import type { ReminderSettings } from './reminder-settings';
import { getTaskReminders, getVetVisitReminders, type Reminder } from './reminder-times';

export interface DogRecords {
  dog: Pick<Dog, 'id' | 'name'>;
  tasks: readonly RecordOf<'tasks'>[];
  vetVisits: readonly RecordOf<'vet_visits'>[];
}

type DogReminder = Reminder & { dogName: string };

const REMINDER_ID_PREFIX = 'reminder:';
// iOS keeps at most 64 pending notifications.
const MAX_PENDING_COUNT = 64;
// Android delivers an inexact alarm up to an hour late; a plan without it would cancel it.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
// Medication comes first within each window. With no windows, a month of doses would displace tonight's dinner.
const WINDOW_ENDS_MS = [2 * DAY_MS, 7 * DAY_MS];

function compareFireTimes(first: { fireAt: Date }, second: { fireAt: Date }): number {
  return first.fireAt.getTime() - second.fireAt.getTime();
}

function sortByPriority(reminders: DogReminder[], now: Date): DogReminder[] {
  const getWindowIndex = ({ fireAt }: Reminder): number =>
    WINDOW_ENDS_MS.filter((endMs) => fireAt.getTime() - now.getTime() >= endMs).length;
  const getRank = ({ kind, channel }: Reminder): number => {
    if (channel !== 'medication') {
      return 2;
    }
    return kind === 'doseFollowUp' ? 1 : 0;
  };
  return [...reminders].sort(
    (first, second) =>
      getWindowIndex(first) - getWindowIndex(second) ||
      getRank(first) - getRank(second) ||
      compareFireTimes(first, second),
  );
}

/** With `fireAt` in the id, a task that moves loses its pending and its delivered notification. */
function getNotificationId({ subject, fireAt }: Reminder): string {
  return `${REMINDER_ID_PREFIX}${subject.id}:${fireAt.getTime()}`;
}

function toNotification(reminder: DogReminder): ScheduledNotification {
  const { kind, channel, fireAt, subject, dogName } = reminder;
  const t = getTranslator('reminders');
  return {
    id: getNotificationId(reminder),
    channel,
    title: `${dogName}: ${subject.title}`,
    body: t(`bodies.${kind}`, { time: formatTime(subject.dueAt) }),
    path: subject.path,
    fireAt,
  };
}

/** Takes the place of the earliest reminder that does not fit. */
function toOverflowNotification({ channel, fireAt }: Reminder): ScheduledNotification {
  const t = getTranslator('reminders');
  return {
    id: `overflow:${fireAt.getTime()}`,
    channel,
    title: t('overflow.title'),
    body: t('overflow.body'),
    path: '/',
    fireAt,
  };
}

/** Past ones included. */
function listReminders(dogs: DogRecords[], settings: ReminderSettings): DogReminder[] {
  return dogs
    .filter(({ dog }) => !settings.mutedDogIds.includes(dog.id))
    .flatMap(({ dog, tasks, vetVisits }) =>
      [
        ...tasks.flatMap((task) => getTaskReminders(task, settings)),
        ...vetVisits.flatMap((visit) => getVetVisitReminders(visit, settings)),
      ].map((reminder) => ({ ...reminder, dogName: dog.name })),
    );
}

/** True for a reminder whose task was closed, moved or removed. False for a push and for the overflow notice. */
export function isObsoleteReminder(
  notificationId: string,
  dogs: DogRecords[],
  settings: ReminderSettings,
): boolean {
  return (
    notificationId.startsWith(REMINDER_ID_PREFIX) &&
    !listReminders(dogs, settings).some((reminder) => getNotificationId(reminder) === notificationId)
  );
}

/** The notifications that should be pending at `now`, earliest first. */
export function planReminders(
  dogs: DogRecords[],
  settings: ReminderSettings,
  now: Date,
): ScheduledNotification[] {
  const reminders = listReminders(dogs, settings).filter(
    ({ fireAt }) => now.getTime() - fireAt.getTime() < MAX_DELIVERY_DELAY_MS,
  );
  const prioritized = sortByPriority(reminders, now);
  const keptCount = reminders.length > MAX_PENDING_COUNT ? MAX_PENDING_COUNT - 1 : reminders.length;
  const notifications = prioritized.slice(0, keptCount).map(toNotification);
  const firstOmitted = prioritized
    .slice(keptCount)
    .sort(compareFireTimes)
    .find(({ fireAt }) => fireAt > now);
  if (firstOmitted) {
    notifications.push(toOverflowNotification(firstOmitted));
  }
  return notifications.sort(compareFireTimes);
}

import {
  countDaysBetween,
  formatDay,
  formatDayAndTime,
  formatPlainTime,
  formatTime,
  toPlainDate,
  toPlainTime,
  type DateInput,
} from '@/core/format';
import { getTranslator } from '@/core/i18n';

import type { Completion, Task } from './completions';
import { getTaskDate, isAllDay } from './task-schedule';

/** "Dinner 18:00", or the title alone for an all-day task. */
export function formatTaskTitle(task: Task): string {
  return isAllDay(task) ? task.title : `${task.title} ${formatTime(task.due_at)}`;
}

/** "19:00 at home" while the phone's clock differs from the dog's, otherwise null. */
export function formatHomeTime({ due_at, due_time }: Task): string | null {
  return due_time === null || due_time.startsWith(toPlainTime(due_at))
    ? null
    : getTranslator('tasks')('homeTime', { time: formatPlainTime(due_time) });
}

/** "Tomorrow, 18:00" */
export function formatDue(task: Task, now: DateInput): string {
  return isAllDay(task) ? formatDay(task.due_on, now) : formatDayAndTime(task.due_at, now);
}

/** The time of `doneAt`, with its day when that is not the task's. */
export function formatCompletionTime(task: Task, doneAt: string, now: DateInput): string {
  return toPlainDate(doneAt) === getTaskDate(task) ? formatTime(doneAt) : formatDayAndTime(doneAt, now);
}

/** "Done by Anna" */
export function formatCompletedBy(state: Completion['state'], name: string): string {
  return getTranslator('tasks')(state === 'done' ? 'doneBy' : 'skippedBy', { name });
}

/** For the middle of a sentence: "yesterday" or "on Fri, 15 Jan". */
export function formatDayInSentence(value: DateInput, now: DateInput): string {
  const day = formatDay(value, now);
  const isNearDay = Math.abs(countDaysBetween(now, value)) <= 1;
  return isNearDay ? day.toLowerCase() : getTranslator('tasks')('onDay', { day });
}

/** "yesterday at 09:04" */
export function formatInstantInSentence(instant: string, now: DateInput): string {
  return getTranslator('tasks')('dayAtTime', {
    day: formatDayInSentence(instant, now),
    time: formatTime(instant),
  });
}

import { toPlainDate } from '@/core/format';

import type { Task } from './completions';
import { DOSE_WINDOW_MS, findConflictingDose } from './doses/dose-conflicts';
import { getTaskDate, isAllDay } from './task-schedule';

/** Negative before `task` is due, and 0 for an all-day task. */
function getDelayMs(task: Task, now: Date): number {
  return isAllDay(task) ? 0 : now.getTime() - Date.parse(task.due_at);
}

/** A task of a later day, or a dose hours ahead: a stray tap on the evening's dose would withdraw its reminders. */
export function isTooEarly(task: Task, now: Date): boolean {
  return (
    getTaskDate(task) > toPlainDate(now) ||
    (task.category === 'medication' && getDelayMs(task, now) < -DOSE_WINDOW_MS)
  );
}

/**
 * Whether to ask when `task` was done. A meal or dose that is marked hours late would otherwise read as just given,
 * and the next one would be left out. A dose that may repeat another shows its warning in the same step.
 */
export function requiresDoneTime(task: Task, siblingTasks: readonly Task[], now: Date): boolean {
  const isLate = getDelayMs(task, now) > DOSE_WINDOW_MS;
  if (task.category === 'medication') {
    return isLate || findConflictingDose(siblingTasks, task, now) !== undefined;
  }
  return task.category === 'feeding' && isLate;
}

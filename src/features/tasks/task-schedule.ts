import { compareInstants, MINUTE_MS, toPlainDate, type PlainDate } from '@/core/format';

import type { Task } from './completions';

export type TaskStatus = Task['state'] | 'due' | 'overdue' | 'missed';

/** A member who follows a reminder is not late. */
const GRACE_PERIOD_MS = 30 * MINUTE_MS;

export function isAllDay(task: Task): boolean {
  return task.due_time === null;
}

/** The day on which this phone shows the task. An all-day task keeps its date in every zone. */
export function getTaskDate(task: Task): PlainDate {
  return isAllDay(task) ? task.due_on : toPlainDate(task.due_at);
}

/** An open task of these categories is still to be done after its day; any other is missed. */
function hasCarriedOverCategory(task: Task): boolean {
  return task.category === 'prevention' || task.category === 'appointment';
}

export function getTaskStatus(task: Task, now: Date): TaskStatus {
  if (task.state !== 'open') {
    return task.state;
  }
  if (getTaskDate(task) < toPlainDate(now)) {
    return hasCarriedOverCategory(task) ? 'overdue' : 'missed';
  }
  const delayMs = now.getTime() - Date.parse(task.due_at);
  if (isAllDay(task) || delayMs < 0) {
    return 'open';
  }
  return delayMs < GRACE_PERIOD_MS ? 'due' : 'overdue';
}

/** By day, all-day tasks first, then by time and title. */
function compareTasks(first: Task, second: Task): number {
  return (
    getTaskDate(first).localeCompare(getTaskDate(second)) ||
    Number(isAllDay(second)) - Number(isAllDay(first)) ||
    compareInstants(first.due_at, second.due_at) ||
    first.title.localeCompare(second.title)
  );
}

/** The tasks of `today`, and the carried-over ones that are open or were closed today, in order. */
export function selectTodayTasks(tasks: readonly Task[], today: PlainDate): Task[] {
  return tasks
    .filter((task) => {
      const date = getTaskDate(task);
      const isCarriedOver =
        date < today &&
        hasCarriedOverCategory(task) &&
        (!task.done_at || toPlainDate(task.done_at) === today);
      return date === today || isCarriedOver;
    })
    .sort(compareTasks);
}

/** The timed task that is due nearest to `time`, at most `maxDistanceMs` before or after it. */
export function findNearestTask(tasks: readonly Task[], time: Date, maxDistanceMs: number): Task | undefined {
  const getDistanceMs = (task: Task): number => Math.abs(Date.parse(task.due_at) - time.getTime());
  return tasks
    .filter((task) => !isAllDay(task) && getDistanceMs(task) <= maxDistanceMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second) || compareTasks(first, second))[0];
}

/** The first of `tasks` that is still to be done: overdue or upcoming, but not missed. */
export function findNextTask(tasks: readonly Task[], now: Date): Task | undefined {
  return tasks
    .filter((task) => task.state === 'open' && getTaskStatus(task, now) !== 'missed')
    .sort(compareTasks)[0];
}

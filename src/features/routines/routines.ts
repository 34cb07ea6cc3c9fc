import { toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { findNextTask, getTaskDate, getTaskStatus, type Task } from '@/features/tasks';

export type Routine = RecordOf<'routines'>;
export type RoutineFields = Pick<Routine, 'title' | 'category' | 'rrule' | 'time' | 'starts_on' | 'active'>;

export interface NextDue {
  date: PlainDate;
  isOverdue: boolean;
}

/**
 * The first of `tasks` that is still to be done, or else the routine's date beyond the generated tasks. Null
 * when neither is known.
 */
export function getNextDue(routine: Routine, tasks: readonly Task[], now: Date): NextDue | null {
  const routineTasks = tasks.filter((task) => task.routine_id === routine.id);
  const task = findNextTask(routineTasks, now);
  if (task) {
    return { date: getTaskDate(task), isOverdue: getTaskStatus(task, now) === 'overdue' };
  }
  // `next_due_on` advances only after its day, even when that day's task was done early.
  const date = routine.next_due_on;
  const isUpcoming = date !== null && date >= toPlainDate(now);
  return isUpcoming && !routineTasks.some((item) => item.due_on === date) ? { date, isOverdue: false } : null;
}

/** Omits the routines of finished and stopped medications. */
export function selectListedRoutines(routines: readonly Routine[]): Routine[] {
  return routines
    .filter((routine) => routine.medication_id === null || routine.next_due_on !== null)
    .sort(
      (first, second) =>
        first.time.localeCompare(second.time) ||
        first.title.localeCompare(second.title) ||
        first.starts_on.localeCompare(second.starts_on),
    );
}

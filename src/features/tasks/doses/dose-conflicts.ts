import { compareInstants, HOUR_MS } from '@/core/format';

import type { Completion, Task } from '../completions';

/** A dose belongs to a task that is due at most this long before or after it. */
export const DOSE_WINDOW_MS = 4 * HOUR_MS;

/** The done completions of `tasks`, from the oldest to the newest. */
export function listGivenDoses(tasks: readonly Task[]): Completion[] {
  return tasks
    .flatMap((task) => task.completions)
    .filter(({ state }) => state === 'done')
    .sort((first, second) => compareInstants(first.done_at, second.done_at));
}

/**
 * The recorded dose that a dose at `time` may repeat. `courseTasks` are those of one medication with all its steps,
 * and `task` is the one that the new dose completes, if any.
 */
export function findConflictingDose(
  courseTasks: readonly Task[],
  task: Task | undefined,
  time: Date,
): Completion | undefined {
  const conflictingTasks = courseTasks.filter((other) =>
    listGivenDoses([other]).some(({ done_at }) => {
      const ageMs = time.getTime() - Date.parse(done_at);
      return Math.abs(ageMs) <= getConflictWindowMs(other, task) || (ageMs > 0 && canReplace(other, task));
    }),
  );
  return listGivenDoses(task ? [task] : []).at(-1) ?? listGivenDoses(conflictingTasks).at(-1);
}

/** At most half the scheduled gap, so that drops every 3 hours do not warn at each dose. */
function getConflictWindowMs(other: Task, task: Task | undefined): number {
  if (other.origin !== 'routine' || other.medication_id !== task?.medication_id) {
    return DOSE_WINDOW_MS;
  }
  return Math.min(DOSE_WINDOW_MS, Math.abs(compareInstants(other.due_at, task.due_at)) / 2);
}

/** A dose that is given after `DOSE_WINDOW_MS` is recorded as an extra dose and leaves its task open. */
function canReplace(other: Task, task: Task | undefined): boolean {
  return (
    other.origin === 'extra_dose' && task !== undefined && compareInstants(other.due_at, task.due_at) > 0
  );
}

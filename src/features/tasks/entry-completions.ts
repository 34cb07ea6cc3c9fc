// A meal or an activity can complete a task. The completion has the entry's id, and the server keeps it in step.
import { toPlainDate } from '@/core/format';
import { selectRecords, type Effect, type SyncState } from '@/core/sync';

import { buildReopenEffects, type Task } from './completions';
import { getTaskDate } from './task-schedule';

interface LogEntry {
  id: string;
  dog_id: string;
}

export function selectCompletedTask(state: SyncState, entry: LogEntry): Task | undefined {
  return selectRecords(state, 'tasks', entry.dog_id).find(({ completions }) =>
    completions.some(({ id }) => id === entry.id),
  );
}

/** Predicts that the server removes the completion of `entry`, if it has one. */
export function buildWithdrawalEffects(state: SyncState, entry: LogEntry): Effect[] {
  const task = selectCompletedTask(state, entry);
  return task ? buildReopenEffects(task, [entry.id]) : [];
}

/** Whether an entry that moves from `previousTime` to `time` still completes `task`. */
export function isOnTaskDate(task: Task, previousTime: string, time: string): boolean {
  return [toPlainDate(previousTime), getTaskDate(task)].includes(toPlainDate(time));
}

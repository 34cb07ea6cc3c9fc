import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  selectRecord,
  type Effect,
  type SyncState,
  type WriteInput,
} from '@/core/sync';
import { buildMealCompletion } from '@/features/meals';
import { buildCompletionEffects, buildReopenEffects, type Task } from '@/features/tasks';

import { formatFeedingTitle } from './feeding-text';
import type { Feeding } from './feedings';

/** The task that `feeding` has completed. The completion has the feeding's id. */
export function findCompletedTask(state: SyncState, feeding: Feeding): Task | undefined {
  const task = selectRecord(state, 'tasks', feeding.dog_id, feeding.task_id);
  return task?.completions.some(({ id }) => id === feeding.id) ? task : undefined;
}

export function buildCreateFeedingWrite(state: SyncState, feeding: Feeding): WriteInput {
  const task = selectRecord(state, 'tasks', feeding.dog_id, feeding.task_id);
  return buildCreateWrite({
    collection: 'feedings',
    record: feeding,
    label: formatFeedingTitle(feeding),
    effects: task && buildTaskEffects(task, feeding),
  });
}

export function buildUpdateFeedingWrite(
  state: SyncState,
  feeding: Feeding,
  changes: Partial<Feeding>,
): WriteInput | null {
  const task = findCompletedTask(state, feeding);
  const changedFeeding = { ...feeding, ...changes };
  return buildUpdateWrite({
    collection: 'feedings',
    record: feeding,
    changes,
    label: formatFeedingTitle(changedFeeding),
    effects: task && buildTaskEffects(task, changedFeeding),
  });
}

export function buildDeleteFeedingWrite(state: SyncState, feeding: Feeding): WriteInput {
  const task = findCompletedTask(state, feeding);
  return buildDeleteWrite({
    collection: 'feedings',
    record: feeding,
    label: formatFeedingTitle(feeding),
    effects: task && buildReopenEffects(task, [feeding.id]),
  });
}

function buildTaskEffects(task: Task, feeding: Feeding): Effect[] {
  return feeding.kind === 'meal'
    ? buildCompletionEffects(task, buildMealCompletion(feeding))
    : buildReopenEffects(task, [feeding.id]);
}

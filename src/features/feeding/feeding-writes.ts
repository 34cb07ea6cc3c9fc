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
import {
  buildCompletionEffects,
  buildWithdrawalEffects,
  isOnTaskDate,
  selectCompletedTask,
} from '@/features/tasks';

import { formatFeedingTitle } from './feeding-text';
import type { Feeding } from './feedings';

export function buildCreateFeedingWrite(state: SyncState, feeding: Feeding): WriteInput {
  const task = selectRecord(state, 'tasks', feeding.dog_id, feeding.task_id);
  return buildCreateWrite({
    collection: 'feedings',
    record: feeding,
    label: formatFeedingTitle(feeding),
    effects: task && buildCompletionEffects(task, buildMealCompletion(feeding)),
  });
}

export function buildUpdateFeedingWrite(
  state: SyncState,
  feeding: Feeding,
  changes: Partial<Feeding>,
): WriteInput | null {
  const changedFeeding = { ...feeding, ...changes };
  return buildUpdateWrite({
    collection: 'feedings',
    record: feeding,
    changes,
    label: formatFeedingTitle(changedFeeding),
    effects: buildEditEffects(state, feeding, changedFeeding),
  });
}

export function buildDeleteFeedingWrite(state: SyncState, feeding: Feeding): WriteInput {
  return buildDeleteWrite({
    collection: 'feedings',
    record: feeding,
    label: formatFeedingTitle(feeding),
    effects: buildWithdrawalEffects(state, feeding),
  });
}

function buildEditEffects(state: SyncState, feeding: Feeding, changedFeeding: Feeding): Effect[] {
  const task = selectCompletedTask(state, feeding);
  return task && changedFeeding.kind === 'meal' && isOnTaskDate(task, feeding.at, changedFeeding.at)
    ? buildCompletionEffects(task, buildMealCompletion(changedFeeding))
    : buildWithdrawalEffects(state, feeding);
}

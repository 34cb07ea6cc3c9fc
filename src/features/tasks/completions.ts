// The sync simulation loads this module in Node, so it must not import React Native or a native module.
import { compareInstants } from '@/core/format/dates';
import type { Effect, RecordOf, SyncState, WriteInput } from '@/core/sync';
import { selectRecord } from '@/core/sync/selectors';

export type Task = RecordOf<'tasks'>;
export type Completion = Task['completions'][number];

/** `task` as the store has it now, for a write that is built after a dialog or a toast. */
export function selectLatestTask(state: SyncState, task: Task): Task {
  return selectRecord(state, 'tasks', task.dog_id, task.id) ?? task;
}

/** Predicts the task's state until the server, which decides it, has been pulled. */
export function summarizeCompletions(
  completions: Completion[],
): Pick<Task, 'state' | 'done_by_id' | 'done_at'> {
  const sorted = [...completions].sort((first, second) => compareInstants(first.done_at, second.done_at));
  const effectiveCompletion = sorted.find(({ state }) => state === 'done') ?? sorted[0];
  return {
    state: effectiveCompletion?.state ?? 'open',
    done_by_id: effectiveCompletion?.user_id ?? null,
    done_at: effectiveCompletion?.done_at ?? null,
  };
}

/** Adds `completion` to the task on screen, in place of one with the same id. */
export function buildCompletionEffects(task: Task, completion: Completion): Effect[] {
  const target = { collection: 'tasks', id: task.id } as const;
  const otherCompletions = task.completions.filter(({ id }) => id !== completion.id);
  return [
    { ...target, type: 'removeFromList', field: 'completions', keys: [completion.id] },
    { ...target, type: 'addToList', field: 'completions', items: [completion] },
    { ...target, type: 'patch', changes: summarizeCompletions([...otherCompletions, completion]) },
  ];
}

/** `openDose` is the task's dose if no completion remains. */
export function buildReopenEffects(task: Task, completionIds: string[], openDose = task.dose): Effect[] {
  const target = { collection: 'tasks', id: task.id } as const;
  const remainingCompletions = task.completions.filter(({ id }) => !completionIds.includes(id));
  // An extra dose exists only as its completion.
  if (task.origin === 'extra_dose' && remainingCompletions.length === 0) {
    return [{ ...target, type: 'remove' }];
  }
  const dose = remainingCompletions.length === 0 ? openDose : task.dose;
  return [
    { ...target, type: 'removeFromList', field: 'completions', keys: completionIds },
    { ...target, type: 'patch', changes: { ...summarizeCompletions(remainingCompletions), dose } },
  ];
}

/** Marks `task` as done or skipped, according to `completion.state`. */
export function buildCompletionWrite(task: Task, completion: Completion): WriteInput {
  const { id, state, done_at, dose } = completion;
  // Every screen warns before a second dose, so "Already done" would only replace the toast with Undo.
  const isRepeat = task.category === 'medication' && task.state === 'done';
  return {
    dogId: task.dog_id,
    label: task.title,
    method: 'post',
    path: `/dogs/${task.dog_id}/tasks/${task.id}/${state === 'done' ? 'complete' : 'skip'}`,
    body: state === 'done' ? { id, done_at, dose, is_repeat: isRepeat } : { id, done_at },
    effects: buildCompletionEffects(task, completion),
  };
}

/** Names the completion that it removes, so that it never erases one that this phone has not seen. */
export function buildReopenWrite(state: SyncState, task: Task, completionId: string): WriteInput {
  // A done task has the dose that was given, which may be a one-off.
  const medication = selectRecord(state, 'medications', task.dog_id, task.medication_id);
  return {
    dogId: task.dog_id,
    label: task.title,
    method: 'post',
    path: `/dogs/${task.dog_id}/tasks/${task.id}/reopen`,
    body: { completion_ids: [completionId] },
    effects: buildReopenEffects(selectLatestTask(state, task), [completionId], medication?.dose),
  };
}

export function countDoneCompletions(task: Task): number {
  return task.completions.filter(({ state }) => state === 'done').length;
}

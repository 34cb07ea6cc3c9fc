import { createId } from '@/core/id';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  type Effect,
  type WriteInput,
} from '@/core/sync';
import type { Task } from '@/features/tasks';

import type { Routine, RoutineFields } from './routines';

export function buildCreateRoutineWrite(dogId: string, fields: RoutineFields): WriteInput {
  return buildCreateWrite({
    collection: 'routines',
    record: { id: createId(), dog_id: dogId, medication_id: null, next_due_on: null, ...fields },
    label: fields.title,
  });
}

/** `tasks` are the routine's own. */
export function buildUpdateRoutineWrite(
  routine: Routine,
  changes: RoutineFields,
  tasks: readonly Task[],
): WriteInput | null {
  return buildUpdateWrite({
    collection: 'routines',
    record: routine,
    changes,
    label: changes.title,
    effects: changes.active ? [] : buildTaskRemovalEffects(selectFutureOpenTasks(tasks)),
  });
}

export function buildDeleteRoutineWrite(routine: Routine, tasks: readonly Task[]): WriteInput {
  return buildDeleteWrite({
    collection: 'routines',
    record: routine,
    label: routine.title,
    effects: buildTaskRemovalEffects(selectFutureOpenTasks(tasks)),
  });
}

export function selectFutureOpenTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter((task) => task.state === 'open' && Date.parse(task.due_at) >= Date.now());
}

/** Hides `tasks` at once, so that an offline phone stops reminding of them. */
export function buildTaskRemovalEffects(tasks: readonly Task[]): Effect[] {
  return tasks.map(({ id }) => ({ type: 'remove', collection: 'tasks', id }));
}

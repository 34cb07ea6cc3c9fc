import { toPlainDate, toPlainTime } from '@/core/format';
import type { WriteInput } from '@/core/sync';
import type { Completion, Task } from '@/features/tasks';

import type { Medication } from './courses';

/** The done task that stands for a dose outside the schedule. It has the id of its completion. */
export function buildExtraDoseTask(medication: Medication, completion: Completion): Task {
  return {
    id: completion.id,
    dog_id: medication.dog_id,
    origin: 'extra_dose',
    routine_id: null,
    medication_id: medication.id,
    category: 'medication',
    title: medication.name,
    dose: completion.dose,
    due_at: completion.done_at,
    due_on: toPlainDate(completion.done_at),
    due_time: `${toPlainTime(completion.done_at)}:00`,
    completions: [completion],
    state: 'done',
    done_by_id: completion.user_id,
    done_at: completion.done_at,
  };
}

export function buildExtraDoseWrite(task: Task): WriteInput {
  return {
    dogId: task.dog_id,
    label: task.title,
    method: 'post',
    path: `/dogs/${task.dog_id}/medications/${task.medication_id}/doses`,
    body: { id: task.id, done_at: task.done_at, dose: task.dose },
    effects: [{ type: 'insert', collection: 'tasks', record: task }],
  };
}

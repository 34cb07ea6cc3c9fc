import { useMemo } from 'react';

import { compareInstants } from '@/core/format';
import { useRecords, type RecordOf } from '@/core/sync';

import type { Task } from './completions';

type MedicationStep = Pick<RecordOf<'medications'>, 'id' | 'course_id'>;

/** The tasks of the same medication, across the steps of its taper, or else those of the same routine. */
export function selectSiblingTasks(
  task: Task,
  dogTasks: readonly Task[],
  medications: readonly MedicationStep[],
): Task[] {
  if (task.medication_id === null) {
    return dogTasks.filter(({ routine_id }) => routine_id !== null && routine_id === task.routine_id);
  }
  const courseId = medications.find(({ id }) => id === task.medication_id)?.course_id;
  const steps = medications.filter(({ course_id }) => course_id === courseId);
  return dogTasks.filter(({ medication_id }) => steps.some(({ id }) => id === medication_id));
}

export function useSiblingTasks(task: Task): Task[] {
  const dogTasks = useRecords('tasks', task.dog_id);
  const medications = useRecords('medications', task.dog_id);
  return useMemo(() => selectSiblingTasks(task, dogTasks, medications), [task, dogTasks, medications]);
}

export function findLastDoneTask(tasks: readonly Task[]): Task | undefined {
  return tasks
    .filter(({ state }) => state === 'done')
    .sort((first, second) => compareInstants(second.done_at ?? '', first.done_at ?? ''))[0];
}

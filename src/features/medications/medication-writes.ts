import { addDays, type PlainDate } from '@/core/format';
import { createId } from '@/core/id';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  type Effect,
  type WriteInput,
} from '@/core/sync';
import { buildTaskRemovalEffects, selectFutureOpenTasks } from '@/features/routines';
import type { Task } from '@/features/tasks';

import { getMedicationStatus, type Course, type Medication } from './courses';
import type { MedicationFields } from './medication-form';

type Writes = (WriteInput | null)[];

/** Without `courseId`, the medication starts a course of its own. */
export function buildCreateMedicationWrite(
  dogId: string,
  fields: MedicationFields,
  courseId?: string,
): WriteInput {
  const id = createId();
  return buildCreateWrite({
    collection: 'medications',
    record: {
      ...fields,
      id,
      dog_id: dogId,
      course_id: courseId ?? id,
      stopped_at: null,
      is_supply_low: false,
    },
    label: fields.name,
  });
}

/** Applies the new name, dose, end or stop to the future tasks at once: an offline phone must not show an old dose. */
export function buildUpdateMedicationWrite(
  medication: Medication,
  changes: Partial<Medication>,
  dogTasks: readonly Task[],
): WriteInput | null {
  const edited = { ...medication, ...changes };
  const futureTasks = selectFutureOpenTasks(selectOwnTasks(medication, dogTasks));
  const isScheduled = (task: Task): boolean =>
    edited.times.length > 0 && getMedicationStatus(edited, task.due_on) === 'current';
  const patchEffects = futureTasks
    .filter((task) => isScheduled(task) && (task.title !== edited.name || task.dose !== edited.dose))
    .map(({ id }): Effect => {
      return { type: 'patch', collection: 'tasks', id, changes: { title: edited.name, dose: edited.dose } };
    });

  return buildUpdateWrite({
    collection: 'medications',
    record: medication,
    changes,
    label: edited.name,
    effects: [...patchEffects, ...buildTaskRemovalEffects(futureTasks.filter((task) => !isScheduled(task)))],
  });
}

/** A `lastStep` without an end ends on the day before the new step. */
export function buildNextStepWrites(
  lastStep: Medication,
  fields: MedicationFields,
  dogTasks: readonly Task[],
): Writes {
  return [
    isOpenEnded(lastStep)
      ? buildUpdateMedicationWrite(lastStep, { end_date: addDays(fields.start_date, -1) }, dogTasks)
      : null,
    buildCreateMedicationWrite(lastStep.dog_id, fields, lastStep.course_id),
  ];
}

export function isOpenEnded(step: Medication): boolean {
  return step.end_date === null && step.stopped_at === null;
}

/** Stops the later steps of a taper too. */
export function buildStopWrites(course: Course, dogTasks: readonly Task[], today: PlainDate): Writes {
  const changes = { stopped_at: new Date().toISOString() };
  return course.steps
    .filter((step) => getMedicationStatus(step, today) !== 'finished')
    .map((step) => buildUpdateMedicationWrite(step, changes, dogTasks));
}

export function buildDeleteMedicationWrite(medication: Medication, dogTasks: readonly Task[]): WriteInput {
  const openTasks = selectOwnTasks(medication, dogTasks).filter((task) => task.state === 'open');
  return buildDeleteWrite({
    collection: 'medications',
    record: medication,
    label: medication.name,
    effects: buildTaskRemovalEffects(openTasks),
  });
}

function selectOwnTasks(medication: Medication, dogTasks: readonly Task[]): Task[] {
  return dogTasks.filter((task) => task.medication_id === medication.id);
}

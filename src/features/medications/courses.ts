import { toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import type { Task } from '@/features/tasks';

export type Medication = RecordOf<'medications'>;
export type MedicationStatus = 'current' | 'planned' | 'finished';

/** A medication with all steps of its taper. Most courses have one step. */
export interface Course {
  id: string;
  /** By start date. */
  steps: Medication[];
  /** The step in effect today, or else the next one, or else the last one that began. */
  step: Medication;
  status: MedicationStatus;
}

export function getMedicationStatus(medication: Medication, date: PlainDate): MedicationStatus {
  if (medication.stopped_at !== null || (medication.end_date !== null && medication.end_date < date)) {
    return 'finished';
  }
  return medication.start_date > date ? 'planned' : 'current';
}

/** The medications in effect on `today`, by name. A taper contributes one step. */
export function selectCurrentMedications(medications: readonly Medication[], today: PlainDate): Medication[] {
  return medications
    .filter((medication) => getMedicationStatus(medication, today) === 'current')
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** The day on which the medication ends or was stopped, whichever is earlier. */
export function getLastDate({ end_date, stopped_at }: Medication): PlainDate | null {
  const stopDate = stopped_at === null ? null : toPlainDate(stopped_at);
  return stopDate !== null && (end_date === null || stopDate < end_date) ? stopDate : end_date;
}

/** Running courses by name, then finished ones from the newest to the oldest. */
export function groupCourses(medications: readonly Medication[], today: PlainDate): Course[] {
  const stepsByCourseId = new Map<string, Medication[]>();
  for (const step of [...medications].sort((a, b) => a.start_date.localeCompare(b.start_date))) {
    stepsByCourseId.set(step.course_id, [...(stepsByCourseId.get(step.course_id) ?? []), step]);
  }
  const getSortDate = ({ status, step }: Course): string =>
    (status === 'finished' && getLastDate(step)) || '9999';

  return [...stepsByCourseId]
    .map(([id, steps]) => buildCourse(id, steps, today))
    .sort((a, b) => getSortDate(b).localeCompare(getSortDate(a)) || a.step.name.localeCompare(b.step.name));
}

function buildCourse(id: string, steps: Medication[], today: PlainDate): Course {
  const begunSteps = steps.filter((item) => item.start_date <= (getLastDate(item) ?? today));
  const step =
    steps.find((item) => getMedicationStatus(item, today) !== 'finished') ??
    begunSteps.at(-1) ??
    (steps[0] as Medication);
  return { id, steps, step, status: getMedicationStatus(step, today) };
}

export function selectCourseTasks(course: Course, tasks: readonly Task[]): Task[] {
  return tasks.filter((task) => course.steps.some((step) => step.id === task.medication_id));
}

/** The stopped steps that still have days left. */
export function selectResumableSteps(course: Course, today: PlainDate): Medication[] {
  return course.steps.filter((step) => step.stopped_at !== null && (step.end_date ?? today) >= today);
}

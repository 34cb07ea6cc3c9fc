import { addDays, compareInstants, toPlainDate, type DateInput, type PlainDate } from '@/core/format';
import { getNextDue, type Routine } from '@/features/routines';
import {
  DOSE_WINDOW_MS,
  findConflictingDose,
  findNearestTask,
  listGivenDoses,
  type Completion,
  type Task,
} from '@/features/tasks';

import { getMedicationStatus, selectCourseTasks, type Course, type Medication } from './courses';

/** What "Med given" records for one course at one time. */
export interface DosePlan {
  step: Medication;
  /** The scheduled task to complete, whatever its state. Without one, the dose is an extra dose. */
  task: Task | undefined;
  dose: string;
  /** A recorded dose that this one may repeat. */
  conflictingDose: Completion | undefined;
  lastDose: Completion | undefined;
}

export function planDose(course: Course, dogTasks: readonly Task[], time: Date): DosePlan {
  const tasks = selectCourseTasks(course, dogTasks);
  const scheduledTasks = tasks.filter(({ origin }) => origin === 'routine');
  const task = findNearestTask(scheduledTasks, time, DOSE_WINDOW_MS);
  const step =
    course.steps.find(({ id }) => id === task?.medication_id) ?? findStepOn(course, time) ?? course.step;
  return {
    step,
    task,
    // A done task has the dose that was given, which may be a one-off.
    dose: (task?.state !== 'done' && task?.dose) || step.dose,
    conflictingDose: findConflictingDose(tasks, task, time),
    lastDose: listGivenDoses(tasks).at(-1),
  };
}

function findStepOn(course: Course, time: DateInput): Medication | undefined {
  return course.steps.find((step) => getMedicationStatus(step, toPlainDate(time)) === 'current');
}

/** The current courses, then those of yesterday, whose last dose may be entered late. */
export function selectGivableCourses(courses: Course[], today: PlainDate): Course[] {
  return [
    ...courses.filter(({ status }) => status === 'current'),
    ...courses.filter((course) => course.status !== 'current' && findStepOn(course, addDays(today, -1))),
  ];
}

/** The course with the open task nearest to `time`, or else with a closed one, whose warning must show. */
export function suggestCourse(courses: Course[], dogTasks: readonly Task[], time: Date): Course | undefined {
  const tasks = courses.flatMap((course) => selectCourseTasks(course, dogTasks));
  const openTasks = tasks.filter(({ state }) => state === 'open');
  const task =
    findNearestTask(openTasks, time, DOSE_WINDOW_MS) ?? findNearestTask(tasks, time, DOSE_WINDOW_MS);
  return courses.find(({ steps }) => steps.some(({ id }) => id === task?.medication_id)) ?? courses[0];
}

/** The date of the next dose, also when it lies beyond the generated tasks. */
export function findNextDoseDate(
  course: Course,
  dogRoutines: readonly Routine[],
  tasks: readonly Task[],
  now: Date,
): PlainDate | undefined {
  return dogRoutines
    .filter(({ medication_id }) => course.steps.some(({ id }) => id === medication_id))
    .flatMap((routine) => getNextDue(routine, tasks, now)?.date ?? [])
    .sort()[0];
}

/** The doses that are closed or past due, from the newest to the oldest. */
export function selectDoseHistory(tasks: readonly Task[], now: Date): Task[] {
  return tasks
    .filter((task) => task.state !== 'open' || Date.parse(task.due_at) < now.getTime())
    .sort((first, second) => compareInstants(second.due_at, first.due_at));
}

import {
  addDays,
  compareInstants,
  HOUR_MS,
  toPlainDate,
  type DateInput,
  type PlainDate,
} from '@/core/format';
import { findNearestTask, type Completion, type Task } from '@/features/tasks';

import { getMedicationStatus, selectCourseTasks, type Course, type Medication } from './courses';

const MATCH_WINDOW_MS = 4 * HOUR_MS;

/** What "Med given" records for one course at one time. */
export interface DosePlan {
  step: Medication;
  /** The scheduled task to complete, whatever its state. Without one, the dose is an extra dose. */
  task: Task | undefined;
  /** A recorded dose that this one may repeat. */
  conflictingDose: Completion | undefined;
  lastDose: Completion | undefined;
}

/** The done completions of `tasks`, from the oldest to the newest. */
export function listGivenDoses(tasks: readonly Task[]): Completion[] {
  return tasks
    .flatMap((task) => task.completions)
    .filter(({ state }) => state === 'done')
    .sort((first, second) => compareInstants(first.done_at, second.done_at));
}

export function planDose(course: Course, dogTasks: readonly Task[], time: Date): DosePlan {
  const tasks = selectCourseTasks(course, dogTasks);
  const scheduledTasks = tasks.filter(({ origin }) => origin === 'routine');
  const task = findNearestTask(scheduledTasks, time, MATCH_WINDOW_MS);
  const givenDoses = listGivenDoses(tasks);
  const closeDoses = givenDoses.filter(
    ({ done_at }) => Math.abs(Date.parse(done_at) - time.getTime()) <= MATCH_WINDOW_MS,
  );
  return {
    step:
      course.steps.find(({ id }) => id === task?.medication_id) ?? findStepOn(course, time) ?? course.step,
    task,
    conflictingDose: listGivenDoses(task ? [task] : []).at(-1) ?? closeDoses.at(-1),
    lastDose: givenDoses.at(-1),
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

/** The course with the open task nearest to `time`, or else the first. */
export function suggestCourse(courses: Course[], dogTasks: readonly Task[], time: Date): Course | undefined {
  const openTasks = courses
    .flatMap((course) => selectCourseTasks(course, dogTasks))
    .filter(({ state }) => state === 'open');
  const task = findNearestTask(openTasks, time, MATCH_WINDOW_MS);
  return courses.find(({ steps }) => steps.some(({ id }) => id === task?.medication_id)) ?? courses[0];
}

/** The doses that are closed or past due, from the newest to the oldest. */
export function selectDoseHistory(tasks: readonly Task[], now: Date): Task[] {
  return tasks
    .filter((task) => task.state !== 'open' || Date.parse(task.due_at) < now.getTime())
    .sort((first, second) => compareInstants(second.due_at, first.due_at));
}

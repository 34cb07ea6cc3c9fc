import { compareInstants } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';
import type { Meal } from '@/features/meals';

import type { Task } from '../completions';
import { getTaskStatus } from '../task-schedule';
import { formatInstantInSentence } from '../task-text';

import { DOSE_WINDOW_MS, listGivenDoses } from './dose-conflicts';

export interface DoseContext {
  /** An open dose. */
  task: Task;
  medication: RecordOf<'medications'> | undefined;
  /** The tasks of the same course. */
  siblingTasks: readonly Task[];
  lastMeal: Meal | undefined;
  now: Date;
}

/** The facts that a member who gives the dose from habit would overlook. They contain no advice. */
export function listDoseNotices(context: DoseContext): string[] {
  // A stop removes only the later doses, so one that was already due stays open.
  if (context.medication?.stopped_at) {
    return [getTranslator('tasks')('doses.stopped')];
  }
  return [describeDoseChange(context), describeUnrecordedDose(context), describeRefusedMeal(context)].filter(
    (notice) => notice !== null,
  );
}

/** An edit changes only the later doses, so one that was already due keeps the previous dose. */
export function hasOutdatedDose({ task, medication }: Pick<DoseContext, 'task' | 'medication'>): boolean {
  return medication !== undefined && medication.dose !== task.dose;
}

function describeDoseChange(context: DoseContext): string | null {
  const t = getTranslator('tasks');
  if (hasOutdatedDose(context)) {
    return t('doses.changedSince', { dose: context.medication?.dose ?? '' });
  }
  const lastDose = listGivenDoses(listEarlierTasks(context)).at(-1)?.dose;
  return lastDose && lastDose !== context.task.dose ? t('doses.differs', { dose: lastDose }) : null;
}

function describeUnrecordedDose(context: DoseContext): string | null {
  const previousTask = listEarlierTasks(context).at(-1);
  if (!previousTask || !['overdue', 'missed'].includes(getTaskStatus(previousTask, context.now))) {
    return null;
  }
  return getTranslator('tasks')('doses.unrecorded', {
    when: formatInstantInSentence(previousTask.due_at, context.now),
  });
}

function describeRefusedMeal({ task, lastMeal, now }: DoseContext): string | null {
  if (!lastMeal?.isRefused || Math.abs(compareInstants(lastMeal.at, task.due_at)) > DOSE_WINDOW_MS) {
    return null;
  }
  return getTranslator('tasks')('doses.mealRefused', { when: formatInstantInSentence(lastMeal.at, now) });
}

/** From the oldest to the newest. */
function listEarlierTasks({ task, siblingTasks }: DoseContext): Task[] {
  return siblingTasks
    .filter(({ due_at }) => compareInstants(due_at, task.due_at) < 0)
    .sort((first, second) => compareInstants(first.due_at, second.due_at));
}

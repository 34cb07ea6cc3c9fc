import { z } from 'zod';

import {
  combineDateAndTime,
  createRequiredTextSchema,
  toPlainDate,
  toPlainTime,
  type PlainDate,
} from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { createId } from '@/core/id';
import { buildCreateWrite, pickChangedFields, type WriteInput } from '@/core/sync';

import { TASK_CATEGORIES } from '../categories';
import type { Task } from '../completions';
import { getTaskDate, isAllDay } from '../task-schedule';

const MAX_TITLE_LENGTH = 80;
const DEFAULT_TIME = '09:00';
// The server's range of years.
const MIN_DATE = '1980-01-01';
const MAX_DATE = '2100-12-30';

export const taskSchema = z.object({
  dogId: z.string(),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  category: z.enum(TASK_CATEGORIES),
  date: z.string().refine((date) => date >= MIN_DATE && date <= MAX_DATE, {
    error: () => getTranslator('tasks')('form.invalidDate'),
  }),
  isAllDay: z.boolean(),
  time: z.string(),
});

export type TaskValues = z.output<typeof taskSchema>;
type DueFields = Pick<Task, 'due_at' | 'due_on' | 'due_time'>;

/** A task for today starts at the next full hour, so that it is not overdue when it is saved. */
export function getNewTaskValues(dogId: string, date: PlainDate, now: Date): TaskValues {
  const nextHour = new Date(now);
  nextHour.setHours(now.getHours() + 1, 0);
  const timeToday = toPlainDate(nextHour) === date ? toPlainTime(nextHour) : '23:59';
  const time = date === toPlainDate(now) ? timeToday : DEFAULT_TIME;
  return { dogId, title: '', category: 'appointment', date, isAllDay: false, time };
}

export function getTaskValues(task: Task): TaskValues {
  return {
    dogId: task.dog_id,
    title: task.title,
    category: task.category,
    date: getTaskDate(task),
    isAllDay: isAllDay(task),
    time: isAllDay(task) ? DEFAULT_TIME : toPlainTime(task.due_at),
  };
}

/** Uses the device's zone; the server's values, in the dog's zone, arrive with the next pull. */
function predictDueFields({ date, time, isAllDay: hasNoTime }: TaskValues): DueFields {
  return {
    due_at: combineDateAndTime(date, hasNoTime ? '00:00' : time).toISOString(),
    due_on: date,
    due_time: hasNoTime ? null : `${time}:00`,
  };
}

/** The server takes `due_on` for an all-day task and `due_at` for a timed one. */
function buildDueBody({ due_at, due_on, due_time }: DueFields): Partial<DueFields> {
  return due_time === null ? { due_on } : { due_at };
}

export function buildOneOffTask(values: TaskValues): Task {
  return {
    id: createId(),
    dog_id: values.dogId,
    origin: 'manual',
    routine_id: null,
    medication_id: null,
    title: values.title,
    category: values.category,
    dose: null,
    ...predictDueFields(values),
    state: 'open',
    done_by_id: null,
    done_at: null,
    completions: [],
  };
}

export function buildAddTaskWrite(task: Task): WriteInput {
  const { id, title, category } = task;
  const body = { id, title, category, ...buildDueBody(task) };
  return buildCreateWrite({ collection: 'tasks', record: task, label: title, body });
}

/** Sends only what differs from `task`; null when nothing does. */
export function buildEditTaskWrite(task: Task, values: TaskValues): WriteInput | null {
  const changes = pickChangedFields(task, { title: values.title, category: values.category });
  const due = predictDueFields(values);
  const isMoved = Object.keys(pickChangedFields(predictDueFields(getTaskValues(task)), due)).length > 0;
  if (!isMoved && Object.keys(changes).length === 0) {
    return null;
  }
  return {
    dogId: task.dog_id,
    label: values.title,
    method: 'patch',
    path: `/dogs/${task.dog_id}/tasks/${task.id}`,
    body: { ...changes, ...(isMoved && buildDueBody(due)) },
    effects: [
      { type: 'patch', collection: 'tasks', id: task.id, changes: { ...changes, ...(isMoved && due) } },
    ],
  };
}

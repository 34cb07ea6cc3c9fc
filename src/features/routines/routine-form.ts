import { z } from 'zod';

import { addDays, createRequiredTextSchema, type PlainDate } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { TASK_CATEGORIES } from '@/features/tasks';

import {
  getRecurrenceInput,
  parseIntegerField,
  parseRecurrence,
  recurrenceInputSchema,
} from './recurrence-form';
import type { RoutineFields } from './routines';
import { formatRule, getWeekday, parseRule, WEEKDAYS, type Rule } from './rule';

const MAX_TITLE_LENGTH = 80;
const MAX_COUNT = 1000;

export const END_OPTIONS = ['never', 'date', 'count'] as const;

export const routineFormSchema = z
  .object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    category: z.enum(TASK_CATEGORIES),
    recurrence: recurrenceInputSchema,
    time: z.string(),
    startsOn: z.string(),
    end: z.enum(END_OPTIONS),
    until: z.string(),
    count: z.string(),
    isPaused: z.boolean(),
  })
  .transform(({ title, category, time, startsOn, end, ...input }, context): RoutineFields => {
    const recurrence = parseRecurrence(input.recurrence, context);
    const until = end === 'date' ? input.until : null;
    const count = end === 'count' ? parseIntegerField(input.count, MAX_COUNT, ['count'], context) : null;
    if (until !== null && until < getFirstDate(recurrence, startsOn)) {
      const message = getTranslator('routines')('errors.end_before_start');
      context.addIssue({ code: 'custom', path: ['until'], message });
    }
    return {
      title,
      category,
      rrule: formatRule({ ...recurrence, count, until }),
      time: toApiTime(time),
      starts_on: startsOn,
      active: !input.isPaused,
    };
  });

export function getRoutineFormValues(
  fields: RoutineFields,
  today: PlainDate,
): z.input<typeof routineFormSchema> {
  const { count, until } = parseRule(fields.rrule);
  const endWithoutDate = count === null ? 'never' : 'count';
  return {
    title: fields.title,
    category: fields.category,
    recurrence: getRecurrenceInput(fields.rrule, fields.starts_on),
    time: fields.time.slice(0, 5),
    startsOn: fields.starts_on,
    end: until === null ? endWithoutDate : 'date',
    until: until ?? addDays(today, 30),
    count: String(count ?? 10),
    isPaused: !fields.active,
  };
}

/** The server returns times with seconds, and an unchanged time must compare equal. */
export function toApiTime(plainTime: string): string {
  return `${plainTime.slice(0, 5)}:00`;
}

function getFirstDate({ weekdays, interval }: Rule, startsOn: PlainDate): PlainDate {
  const startIndex = WEEKDAYS.indexOf(getWeekday(startsOn));
  const dayOffsets = weekdays
    .map((weekday) => WEEKDAYS.indexOf(weekday) - startIndex)
    .map((offset) => (offset < 0 ? offset + 7 * interval : offset));
  return dayOffsets.length > 0 ? addDays(startsOn, Math.min(...dayOffsets)) : startsOn;
}

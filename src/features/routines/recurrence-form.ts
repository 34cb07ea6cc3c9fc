import { z } from 'zod';

import { createNumberSchema, type PlainDate } from '@/core/format';
import { getTranslator } from '@/core/i18n';

import { FREQUENCIES, getWeekday, parseRule, WEEKDAYS, type Frequency, type Rule } from './rule';

const MAX_INTERVALS: Record<Frequency, number> = { DAILY: 365, WEEKLY: 104, MONTHLY: 60, YEARLY: 10 };

export const REPEAT_OPTIONS = [...FREQUENCIES, 'CUSTOM'] as const;

export const recurrenceInputSchema = z.object({
  repeat: z.enum(REPEAT_OPTIONS),
  // `interval` and `unit` apply only while `repeat` is CUSTOM.
  interval: z.string(),
  unit: z.enum(FREQUENCIES),
  weekdays: z.array(z.enum(WEEKDAYS)),
});

export type RecurrenceInput = z.infer<typeof recurrenceInputSchema>;

export function getFrequency({ repeat, unit }: RecurrenceInput): Frequency {
  return repeat === 'CUSTOM' ? unit : repeat;
}

/** Gives a rule without an end, and reports errors under the form's `recurrence` field. */
export function parseRecurrence(input: RecurrenceInput, context: z.RefinementCtx): Rule {
  const frequency = getFrequency(input);
  const interval =
    input.repeat === 'CUSTOM'
      ? parseIntegerField(input.interval, MAX_INTERVALS[frequency], ['recurrence', 'interval'], context)
      : 1;
  const weekdays = frequency === 'WEEKLY' ? input.weekdays : [];
  if (frequency === 'WEEKLY' && weekdays.length === 0) {
    const message = getTranslator('routines')('validation.noWeekday');
    context.addIssue({ code: 'custom', path: ['recurrence', 'weekdays'], message });
  }
  return { frequency, interval, weekdays, count: null, until: null };
}

/** Parses a number field that is shown for some choices only, and so cannot have a schema of its own. */
export function parseIntegerField(
  text: string,
  max: number,
  path: string[],
  context: z.RefinementCtx,
): number {
  const result = createNumberSchema({ min: 1, max, isInteger: true }).safeParse(text);
  if (!result.success) {
    context.addIssue({ code: 'custom', path, message: result.error.issues[0]?.message });
    return z.NEVER;
  }
  return result.data;
}

export function getRecurrenceInput(rrule: string, startsOn: PlainDate): RecurrenceInput {
  const { frequency, interval, weekdays } = parseRule(rrule);
  return {
    repeat: interval === 1 ? frequency : 'CUSTOM',
    interval: String(Math.max(interval, 2)),
    unit: frequency,
    weekdays: weekdays.length > 0 ? weekdays : [getWeekday(startsOn)],
  };
}

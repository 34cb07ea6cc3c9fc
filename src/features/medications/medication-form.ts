import { z } from 'zod';

import {
  addDays,
  countDaysBetween,
  createOptionalNumberSchema,
  createRequiredTextSchema,
  noteSchema,
  padTwoDigits,
  type PlainDate,
} from '@/core/format';
import { getTranslator } from '@/core/i18n';
import {
  formatRule,
  getRecurrenceInput,
  parseRecurrence,
  recurrenceInputSchema,
  toApiTime,
} from '@/features/routines';
import { MAX_DOSE_LENGTH, MEDICATION_FORMS } from '@/features/tasks';

import { getLastDate, type Medication } from './courses';

export const MAX_TIME_COUNT = 12;
const MAX_NAME_LENGTH = 80;
const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_RULE = 'FREQ=DAILY';
const DEFAULT_TIME = '08:00';

export type MedicationFields = Pick<
  Medication,
  'name' | 'dose' | 'form' | 'note' | 'rrule' | 'times' | 'start_date' | 'end_date' | 'supply_count'
>;

export const supplyCountSchema = createOptionalNumberSchema({ min: 0, max: 9999, isInteger: true });

const inputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  dose: createRequiredTextSchema(MAX_DOSE_LENGTH),
  form: z.enum(MEDICATION_FORMS),
  isAsNeeded: z.boolean(),
  recurrence: recurrenceInputSchema,
  times: z.array(z.object({ time: z.string() })),
  startDate: z.string(),
  endDate: z.string().nullable(),
  supplyCount: supplyCountSchema,
  note: noteSchema,
});

export type MedicationFormValues = z.input<typeof inputSchema>;

/** `otherSteps` are the steps of the same course that the period must not overlap. */
export function createMedicationFormSchema(
  otherSteps: Medication[],
): z.ZodType<MedicationFields, MedicationFormValues> {
  return inputSchema.transform((input, context) => {
    const t = getTranslator('medications');
    const addError = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const { startDate, endDate } = input;

    const times = input.isAsNeeded ? [] : input.times.map(({ time }) => toApiTime(time));
    const repeatedIndex = times.findIndex((time, index) => times.indexOf(time) < index);
    if (repeatedIndex >= 0) {
      addError(['times', repeatedIndex, 'time'], t('validation.repeatedTime'));
    }

    const overlappedStep = otherSteps.find((step) => overlapsPeriod(step, startDate, endDate));
    if (endDate !== null && endDate < startDate) {
      addError(['endDate'], t('validation.endBeforeStart'));
    } else if (overlappedStep) {
      addError([overlappedStep.start_date > startDate ? 'endDate' : 'startDate'], t('errors.overlaps_step'));
    }

    return {
      name: input.name,
      dose: input.dose,
      form: input.form,
      note: input.note || null,
      rrule: input.isAsNeeded ? DEFAULT_RULE : formatRule(parseRecurrence(input.recurrence, context)),
      times: times.sort(),
      start_date: startDate,
      end_date: endDate,
      supply_count: input.supplyCount,
    };
  });
}

function overlapsPeriod(step: Medication, startDate: PlainDate, endDate: PlainDate | null): boolean {
  return (
    step.stopped_at === null &&
    (step.end_date === null || step.end_date >= startDate) &&
    (endDate === null || step.start_date <= endDate)
  );
}

export function getMedicationFormValues(fields: MedicationFields): MedicationFormValues {
  const times = fields.times.length > 0 ? fields.times : [DEFAULT_TIME];
  return {
    name: fields.name,
    dose: fields.dose,
    form: fields.form,
    isAsNeeded: fields.times.length === 0,
    recurrence: getRecurrenceInput(fields.rrule, fields.start_date),
    times: times.map((time) => ({ time: time.slice(0, 5) })),
    startDate: fields.start_date,
    endDate: fields.end_date,
    supplyCount: fields.supply_count?.toString() ?? '',
    note: fields.note ?? '',
  };
}

export function getNewMedicationFields(today: PlainDate): MedicationFields {
  return {
    name: '',
    dose: '',
    form: 'tablet',
    note: null,
    rrule: DEFAULT_RULE,
    times: [DEFAULT_TIME],
    start_date: today,
    end_date: null,
    supply_count: null,
  };
}

/** Follows `lastStep` for as many days. The dose is left empty, because the user must take it from the vet. */
export function getNextStepFields(lastStep: Medication, today: PlainDate): MedicationFields {
  const { start_date, end_date } = lastStep;
  const followingDate = addDays(getLastDate(lastStep) ?? getLaterDate(start_date, today), 1);
  const startDate = getLaterDate(followingDate, today);
  return {
    ...lastStep,
    dose: '',
    start_date: startDate,
    end_date: end_date === null ? null : addDays(startDate, countDaysBetween(start_date, end_date)),
    supply_count: null,
  };
}

function getLaterDate(first: PlainDate, second: PlainDate): PlainDate {
  return first > second ? first : second;
}

/** 12 hours after a single time, and otherwise the middle of the longest gap between `times` (`HH:mm`). */
export function suggestNextTime(times: string[]): string {
  const minutes = times.map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)));
  const [first = 0, ...rest] = minutes.sort((a, b) => a - b);
  const gapEnds = rest.length > 0 ? rest : [first + MINUTES_PER_DAY];
  const gaps = gapEnds.map((end, index) => ({ end, length: end - (minutes[index] ?? first) }));
  const longestGap = gaps.reduce((longest, gap) => (gap.length > longest.length ? gap : longest));
  const minute = Math.round(longestGap.end - longestGap.length / 2) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minute / 60))}:${padTwoDigits(minute % 60)}`;
}

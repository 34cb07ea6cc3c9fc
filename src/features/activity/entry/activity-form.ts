import { z } from 'zod';

import {
  convertFromKm,
  convertToKm,
  createNumberSchema,
  createOptionalNumberSchema,
  formatNumberInput,
  logTimeSchema,
  noteSchema,
  roundTo,
} from '@/core/format';
import { getTranslator } from '@/core/i18n';

import {
  ACTIVITY_KINDS,
  getNoteText,
  isPossibleSpeed,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MIN_DISTANCE_KM,
  type Activity,
  type ActivityKind,
} from '../activity';

/** One dog's part of an activity, as typed. `distance` is in the region's unit. */
export interface AmountInput {
  dogId: string;
  duration: string;
  distance: string;
}

export interface ActivityFormInput {
  kind: ActivityKind;
  amounts: AmountInput[];
  startAt: Date;
  note: string;
}

export interface ActivityFormValues extends Omit<ActivityFormInput, 'amounts'> {
  amounts: Pick<Activity, 'dog_id' | 'duration_min' | 'distance_km'>[];
}

export function createActivitySchema(): z.ZodType<ActivityFormValues, ActivityFormInput> {
  const maxDistance = Math.floor(convertFromKm(MAX_DISTANCE_KM));
  const amountSchema = z
    .object({
      dogId: z.string(),
      duration: createNumberSchema({ min: 1, max: MAX_DURATION_MIN, isInteger: true }),
      distance: createOptionalNumberSchema({ min: MIN_DISTANCE_KM, max: maxDistance }),
    })
    .transform(({ dogId, duration, distance }) => ({
      dog_id: dogId,
      duration_min: duration,
      distance_km: distance === null ? null : roundTo(convertToKm(distance), 2),
    }))
    .refine(({ distance_km, duration_min }) => isPossibleSpeed(distance_km ?? 0, duration_min), {
      path: ['distance'],
      error: () => getTranslator('activity')('errors.too_fast'),
    });
  return z.object({
    kind: z.enum(ACTIVITY_KINDS),
    amounts: z.array(amountSchema),
    startAt: logTimeSchema,
    note: noteSchema,
  });
}

export function toFormInput(activity: Activity): ActivityFormInput {
  const { dog_id, kind, start_at, duration_min, distance_km } = activity;
  const distance = formatNumberInput(distance_km === null ? null : convertFromKm(distance_km));
  return {
    kind,
    amounts: [{ dogId: dog_id, duration: String(duration_min), distance }],
    startAt: new Date(start_at),
    note: getNoteText(activity),
  };
}

/** Keeps the amounts of the dogs that stay selected; a new dog starts with those of the first. */
export function selectDogs(amounts: AmountInput[], dogIds: string[]): AmountInput[] {
  return dogIds.map((dogId) => ({
    duration: '',
    distance: '',
    ...(amounts.find((amount) => amount.dogId === dogId) ?? amounts[0]),
    dogId,
  }));
}

/** Sets one dog's `field`. Dogs that had the same text as the first dog follow a change of the first. */
export function editAmount(
  amounts: AmountInput[],
  { dogId, field, text }: { dogId: string; field: 'duration' | 'distance'; text: string },
): AmountInput[] {
  const [firstAmount] = amounts;
  const followsFirst = (amount: AmountInput): boolean =>
    dogId === firstAmount?.dogId && amount[field] === firstAmount[field];
  return amounts.map((amount) =>
    amount.dogId === dogId || followsFirst(amount) ? { ...amount, [field]: text } : amount,
  );
}

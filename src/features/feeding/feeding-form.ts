import { z } from 'zod';

import {
  createOptionalNumberSchema,
  createTextSchema,
  formatNumberInput,
  logTimeSchema,
  roundTo,
} from '@/core/format';
import { isRefused } from '@/features/meals';

import { findLastFeeding, type Feeding, type FeedingKind } from './feedings';

export const FEEDING_KINDS = ['meal', 'snack', 'water'] as const satisfies FeedingKind[];
export const FEEDING_UNITS = ['g', 'ml', 'cup', 'piece'] as const satisfies Feeding['unit'][];

const DEFAULT_UNITS: Record<FeedingKind, Feeding['unit']> = { meal: 'g', snack: 'piece', water: 'ml' };

const amountSchema = createOptionalNumberSchema({ min: 0, max: 99_999 });

export const feedingFormSchema = z.object({
  kind: z.enum(FEEDING_KINDS),
  label: createTextSchema(80),
  portions: z.array(z.object({ dogId: z.string(), amount: amountSchema })),
  unit: z.enum(FEEDING_UNITS),
  at: logTimeSchema,
  completesTasks: z.boolean(),
});

export type FeedingFormInput = z.input<typeof feedingFormSchema>;
export type FeedingFormValues = z.output<typeof feedingFormSchema>;

/** Repeats the first dog's last entry of `kind`. Another dog gets its own last amount, if in the same unit. */
export function getRepeatedValues(
  kind: FeedingKind,
  dogIds: string[],
  getFeedings: (dogId: string) => readonly Feeding[],
): Pick<FeedingFormInput, 'label' | 'portions' | 'unit'> {
  const [lastFeeding] = dogIds.map((dogId) => findLastFeeding(getFeedings(dogId), kind));
  const unit = lastFeeding?.unit ?? DEFAULT_UNITS[kind];
  return {
    label: lastFeeding?.label ?? '',
    unit,
    portions: dogIds.map((dogId) => ({ dogId, amount: getRepeatedAmount(getFeedings(dogId), kind, unit) })),
  };
}

export function getRepeatedAmount(
  feedings: readonly Feeding[],
  kind: FeedingKind,
  unit: Feeding['unit'],
): string {
  const lastFeeding = findLastFeeding(feedings, kind);
  return formatNumberInput(lastFeeding?.unit === unit ? lastFeeding.amount : null);
}

export function listRefusingDogIds(portions: FeedingFormInput['portions']): string[] {
  return portions
    .filter(({ amount }) => isRefused({ amount: amountSchema.safeParse(amount).data ?? null }))
    .map(({ dogId }) => dogId);
}

export function toFormInput({ dog_id, kind, label, amount, unit, at }: Feeding): FeedingFormInput {
  const portions = [{ dogId: dog_id, amount: formatNumberInput(amount) }];
  return { kind, label: label ?? '', portions, unit, at: new Date(at), completesTasks: false };
}

export function toFeedingFields(
  { kind, label, unit, at }: FeedingFormValues,
  amount: number | null,
): Pick<Feeding, 'kind' | 'label' | 'amount' | 'unit' | 'at'> {
  return {
    kind,
    label: kind === 'water' ? null : label || null,
    amount: amount && roundTo(amount, 2),
    unit,
    at: at.toISOString(),
  };
}

import { z } from 'zod';

import {
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  formatNumberInput,
  getDeviceTimeZone,
  pastDateSchema,
} from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { LocalFile } from '@/core/services';
import type { Dog } from '@/core/sync';

import { formatChipNumber } from '../dog-description';

import { mergeDraft } from './text-list';

const DEFAULT_GOAL_MIN = 60;
const MAX_ITEM_COUNT = 50;
const MAX_ITEM_LENGTH = 100;

const emptyToNull = (text: string): string | null => text || null;

const chipNumberSchema = z
  .string()
  .transform((text) => text.replace(/[\s.\-\u2010-\u2015]/g, ''))
  .refine((digits) => /^(\d{15})?$/.test(digits), {
    error: () => getTranslator('dogs')('form.chipNumberInvalid'),
  })
  .transform(emptyToNull);

const textListSchema = z
  .object({ items: z.array(z.string()), draft: z.string() })
  .transform(mergeDraft)
  .refine((items) => items.length <= MAX_ITEM_COUNT, {
    error: () => getTranslator('dogs')('form.tooManyItems', { max: MAX_ITEM_COUNT }),
  })
  .refine((items) => items.every((item) => [...item].length <= MAX_ITEM_LENGTH), {
    error: () => getTranslator('common')('validation.tooLong', { max: MAX_ITEM_LENGTH }),
  });

export const dogFormSchema = z.object({
  photo: z.custom<LocalFile | 'unchanged' | 'removed'>(),
  name: createRequiredTextSchema(40),
  sex: z
    .string()
    .nullable()
    .pipe(z.enum(['male', 'female'], { error: () => getTranslator('dogs')('form.sexRequired') })),
  breed: createTextSchema(80).transform(emptyToNull),
  birth_date: pastDateSchema.nullable(),
  neutered: z.boolean(),
  daily_activity_goal_min: createNumberSchema({ min: 10, max: 300, isInteger: true }),
  time_zone: z.string(),
  chip_number: chipNumberSchema,
  allergies: textListSchema,
  conditions: textListSchema,
  emergency_contact: createTextSchema(200).transform(emptyToNull),
});

export type DogFormInput = z.input<typeof dogFormSchema>;
export type DogFormValues = z.output<typeof dogFormSchema>;

/** Without `dog`, the values of a new profile. */
export function getDogFormDefaults(dog?: Dog): DogFormInput {
  return {
    photo: 'unchanged',
    name: dog?.name ?? '',
    sex: dog?.sex ?? null,
    breed: dog?.breed ?? '',
    birth_date: dog?.birth_date ?? null,
    neutered: dog?.neutered ?? false,
    daily_activity_goal_min: formatNumberInput(dog?.daily_activity_goal_min ?? DEFAULT_GOAL_MIN),
    time_zone: dog?.time_zone ?? getDeviceTimeZone(),
    chip_number: formatChipNumber(dog?.chip_number ?? ''),
    allergies: { items: dog?.allergies ?? [], draft: '' },
    conditions: { items: dog?.conditions ?? [], draft: '' },
    emergency_contact: dog?.emergency_contact ?? '',
  };
}

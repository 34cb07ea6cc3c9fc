import { z } from 'zod';

import { getTranslator } from '@/core/i18n';

import { toPlainDate } from './dates';
import { formatNumber, parseDecimal } from './numbers';

const MAX_NOTE_LENGTH = 2000;

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** Trims the text and allows it to be empty. `maxLength` counts code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, {
      error: () => getTranslator('common')('validation.tooLong', { max: formatNumber(maxLength) }),
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, { error: () => getTranslator('common')('validation.required') });
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** Parses the text of a number field; empty text gives null. */
export function createOptionalNumberSchema(range: NumberRange): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseNumberField(text, range, context) : null));
}

export function createNumberSchema(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumberField(text, range, context));
}

const laterDayError = { error: (): string => getTranslator('common')('validation.laterDay') };

/** The time of a log entry: any time today, and no later day. */
export const logTimeSchema = z.date().refine(isTodayOrEarlier, laterDayError);

/** A plain date that is today or earlier. */
export const pastDateSchema = z.string().refine(isTodayOrEarlier, laterDayError);

function isTodayOrEarlier(value: Date | string): boolean {
  return toPlainDate(value) <= toPlainDate(new Date());
}

function parseNumberField(text: string, range: NumberRange, context: z.RefinementCtx): number {
  const t = getTranslator('common');
  const value = parseDecimal(text);
  let message: string;
  if (!text.trim()) {
    message = t('validation.required');
  } else if (range.isInteger && !Number.isInteger(value)) {
    message = t('validation.notInteger');
  } else if (value === null) {
    message = t('validation.notNumber', { example: formatNumber(8.4) });
  } else if (value < range.min || value > range.max) {
    message = t('validation.outOfRange', { min: formatNumber(range.min), max: formatNumber(range.max) });
  } else {
    return value;
  }
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

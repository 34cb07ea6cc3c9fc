import { formatNumber, formatTime, joinDetails } from '@/core/format';
import { getLanguage, getTranslator, type Language } from '@/core/i18n';

import type { Feeding } from './feedings';

/** "Meal 08:00" */
export function formatFeedingTitle({ kind, at }: Feeding): string {
  return `${getTranslator('feeding')(`kinds.${kind}`)} ${formatTime(at)}`;
}

/** "180 g Kibble"; empty without an amount and a food. */
export function formatPortion(
  { amount, unit, label }: Pick<Feeding, 'amount' | 'unit' | 'label'>,
  language: Language = getLanguage(),
): string {
  const t = getTranslator('feeding', language);
  const amountText = amount !== null && t(`amounts.${unit}`, { amount: formatNumber(amount), count: amount });
  return [amountText, label].filter(Boolean).join(' ');
}

/** "2 meals · 360 g". The total is left out unless every meal has an amount in one unit. */
export function summarizeMeals(feedings: Feeding[]): string | undefined {
  const meals = feedings.filter(({ kind }) => kind === 'meal');
  const unit = meals[0]?.unit;
  if (!unit) {
    return undefined;
  }
  const hasTotal = meals.every((meal) => meal.unit === unit && meal.amount !== null);
  const amount = meals.reduce((total, meal) => total + (meal.amount ?? 0), 0);
  return joinDetails([
    getTranslator('feeding')('mealCount', { count: meals.length }),
    hasTotal && formatPortion({ amount, unit, label: null }),
  ]);
}

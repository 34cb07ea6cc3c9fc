import { formatTime, joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { formatPortion, isRefused } from '@/features/meals';

import type { Feeding } from './feedings';

/** "Meal 08:00" */
export function formatFeedingTitle({ kind, at }: Feeding): string {
  return `${getTranslator('feeding')(`kinds.${kind}`)} ${formatTime(at)}`;
}

/** "2 meals · 360 g · 1 refused". The total is left out unless every eaten meal has an amount in one unit. */
export function summarizeMeals(feedings: Feeding[]): string | undefined {
  const t = getTranslator('feeding');
  const meals = feedings.filter(({ kind }) => kind === 'meal');
  const eatenMeals = meals.filter((meal) => !isRefused(meal));
  const refusedCount = meals.length - eatenMeals.length;
  const unit = eatenMeals[0]?.unit;
  const hasTotal = eatenMeals.every((meal) => meal.unit === unit && meal.amount !== null);
  const amount = eatenMeals.reduce((total, meal) => total + (meal.amount ?? 0), 0);
  const summary = joinDetails([
    unit && t('mealCount', { count: eatenMeals.length }),
    unit && hasTotal && formatPortion({ amount, unit, label: null }),
    refusedCount > 0 && t('refusedCount', { count: refusedCount }),
  ]);
  return summary || undefined;
}

import { useMemo } from 'react';

import { countDaysBetween, formatTime, MINUTE_MS, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames, useRecords } from '@/core/sync';

import { findLastMealBefore, listMeals, type Meal } from './feedings';

export function useMeals(dogId: string): Meal[] {
  const feedings = useRecords('feedings', dogId);
  const tasks = useRecords('tasks', dogId);
  return useMemo(() => listMeals(feedings, tasks), [feedings, tasks]);
}

/** "Fed 08:00 by Anna", or null without a meal today or yesterday. */
export function useLastMealText(dogId: string): string | null {
  const { t } = useTranslation('feeding');
  const now = useNow();
  const getMemberName = useMemberNames(dogId);
  const meal = findLastMealBefore(useMeals(dogId), now.getTime() + MINUTE_MS);
  const key = meal && (['lastMealToday', 'lastMealYesterday'] as const)[countDaysBetween(meal.at, now)];
  return key ? t(key, { time: formatTime(meal.at), name: getMemberName(meal.userId) }) : null;
}

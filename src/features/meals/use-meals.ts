import { useMemo } from 'react';

import { MINUTE_MS, useNow } from '@/core/format';
import { useRecords } from '@/core/sync';

import { listMeals, type Meal } from './meals';

export function useMeals(dogId: string): Meal[] {
  const feedings = useRecords('feedings', dogId);
  const tasks = useRecords('tasks', dogId);
  return useMemo(() => listMeals(feedings, tasks), [feedings, tasks]);
}

/** Ignores a meal that was logged for later today. */
export function useLastMeal(dogId: string): Meal | undefined {
  // `useNow` advances once a minute.
  const endMs = useNow().getTime() + MINUTE_MS;
  return useMeals(dogId)
    .filter(({ at }) => Date.parse(at) < endMs)
    .at(-1);
}

import { countDaysBetween, formatTime, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import { useLastMeal } from '@/features/meals';

/** "Fed 08:00 by Anna", or null without a meal today or yesterday. */
export function useLastMealText(dogId: string): string | null {
  const { t } = useTranslation('feeding');
  const now = useNow();
  const getMemberName = useMemberNames(dogId);
  const meal = useLastMeal(dogId);
  const day = meal && (['today', 'yesterday'] as const)[countDaysBetween(meal.at, now)];
  if (!meal || !day) {
    return null;
  }
  return t(`${meal.isRefused ? 'lastMealRefused' : 'lastMeal'}.${day}`, {
    time: formatTime(meal.at),
    name: getMemberName(meal.userId),
  });
}

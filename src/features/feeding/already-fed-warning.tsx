import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatTime, formatTimeAgo, MINUTE_MS, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDog, useMemberNames } from '@/core/sync';
import { useMeals } from '@/features/meals';
import { RepeatWarning } from '@/features/tasks';

import { findCloseMeal } from './feedings';

interface AlreadyFedWarningProps {
  dogId: string;
  /** The time of the meal that is being logged. */
  time: Date;
  /** Without a known meal, still says how old the records are while the phone cannot sync. */
  showsOfflineNote: boolean;
}

export function AlreadyFedWarning({
  dogId,
  time,
  showsOfflineNote,
}: AlreadyFedWarningProps): ReactElement | null {
  const { t } = useTranslation('feeding');
  const now = useNow();
  const user = useCurrentUser();
  const dog = useDog(dogId);
  const getMemberName = useMemberNames(dogId);
  const meal = findCloseMeal(useMeals(dogId), time);
  if (!meal || !dog) {
    return showsOfflineNote ? <RepeatWarning /> : null;
  }

  const values = { member: getMemberName(meal.userId), dog: dog.name, time: formatTime(meal.at) };
  const isPast = Date.parse(meal.at) < now.getTime() + MINUTE_MS;
  const actor = meal.userId === user.id ? 'self' : 'other';
  const warning = isPast
    ? t(`alreadyFed.${actor}`, { ...values, timeAgo: formatTimeAgo(meal.at, now) })
    : t(`alreadyFedAt.${actor}`, values);
  return <RepeatWarning message={warning} />;
}

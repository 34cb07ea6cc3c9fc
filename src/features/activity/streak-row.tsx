import { router } from 'expo-router';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Row } from '@/ui';

import { useRunningStreak } from './use-activity-summary';

/** The running streak, and the way to the challenges and badges. */
export function StreakRow({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation(['activity', 'achievements']);
  const streakDays = useRunningStreak(dogId)?.day_count ?? 0;
  const hasStreak = streakDays > 0;
  return (
    <Row
      icon={hasStreak ? FireIcon : TrophyIcon}
      tone="feeding"
      title={hasStreak ? t('streak.days', { count: streakDays }) : t('achievements:title')}
      subtitle={hasStreak ? t('achievements:title') : t('streak.none')}
      onPress={() => router.push(`/dogs/${dogId}/achievements`)}
    />
  );
}

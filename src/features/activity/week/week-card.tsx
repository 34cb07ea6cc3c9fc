import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Card, Section } from '@/ui';

import { useWeeklyProgress } from './use-weekly-progress';
import { WeekChart } from './week-chart';
import { WeekTotal } from './week-total';

/** The Dashboard's section on the current week. */
export function WeekCard({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('activity');
  const progress = useWeeklyProgress(dogId);
  return (
    <Section
      title={t('week.current')}
      action={{ label: t('title'), onPress: () => router.push(`/dogs/${dogId}/activity`) }}
    >
      <Card>
        <WeekTotal progress={progress} />
        <WeekChart days={progress.days} plotHeight={68} />
      </Card>
    </Section>
  );
}

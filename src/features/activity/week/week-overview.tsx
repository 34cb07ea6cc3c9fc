import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/core/api';
import type { PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Card, ErrorState, radii, Skeleton } from '@/ui';

import { WeekSteps } from '../health/week-steps';

import { MemberShares } from './member-shares';
import type { WeekQuery } from './use-weekly-progress';
import { WeekChart } from './week-chart';
import { WeekPager } from './week-pager';
import { WeekTotal } from './week-total';

const PLOT_HEIGHT = 104;
const SKELETON_HEIGHT = 190;

interface WeekOverviewProps {
  dogId: string;
  weekStart: PlainDate;
  week: WeekQuery;
  onStep: (weekCount: number) => void;
}

export function WeekOverview({ dogId, weekStart, week, onStep }: WeekOverviewProps): ReactElement {
  const { t } = useTranslation('ui');
  const { progress, isLoading, error, retry } = week;
  return (
    <Card>
      <WeekPager weekStart={weekStart} onStep={onStep} />
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('loading')}>
          <Skeleton height={SKELETON_HEIGHT} radius={radii.field} />
        </View>
      )}
      {!isLoading && error && <ErrorState message={getErrorMessage(error)} onRetry={retry} />}
      {!isLoading && !error && (
        <>
          <WeekTotal progress={progress} />
          <WeekChart days={progress.days} plotHeight={PLOT_HEIGHT} />
          <WeekSteps weekStart={weekStart} dates={progress.days.map((day) => day.date)} />
          <MemberShares dogId={dogId} progress={progress} />
        </>
      )}
    </Card>
  );
}

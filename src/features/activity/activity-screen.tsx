import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import {
  addDays,
  DAYS_PER_WEEK,
  getDeviceTimeZone,
  getWeekStart,
  useToday,
  type DateInput,
  type PlainDate,
} from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { ArchivedBanner, DogGuard, DogScreen } from '@/features/dogs';
import { Button, IconButton, RowGroup, Text } from '@/ui';

import { WalkSheet } from './entry/walk-sheet';
import { useHealthConnection } from './health/use-health-connection';
import { WorkoutsRow } from './health/workouts-row';
import { StreakRow } from './streak-row';
import { WalkTimerCard } from './timer/walk-timer-card';
import { useWeek } from './week/use-weekly-progress';
import { WeekLog } from './week/week-log';
import { WeekOverview } from './week/week-overview';

export function ActivityScreen(): ReactElement {
  return <DogGuard>{(dog) => <DogActivity dog={dog} />}</DogGuard>;
}

export function DogActivity({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('activity');
  const currentWeekStart = getWeekStart(useToday());
  // Null follows the current week, also over Sunday midnight.
  const [chosenWeekStart, setChosenWeekStart] = useState<PlainDate | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const weekStart = chosenWeekStart ?? currentWeekStart;
  const week = useWeek(dog.id, weekStart);
  const healthConnection = useHealthConnection();
  const isActive = dog.archived_at === null;

  function showWeekOf(date: DateInput): void {
    const start = getWeekStart(date);
    setChosenWeekStart(start < currentWeekStart ? start : null);
  }

  return (
    <DogScreen
      dog={dog}
      title={t('title')}
      actions={
        isActive && (
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t('entry.addTitle')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {isActive ? <WalkTimerCard dog={dog} /> : <ArchivedBanner dog={dog} />}
      <WeekOverview
        dogId={dog.id}
        weekStart={weekStart}
        week={week}
        onStep={(weekCount) => showWeekOf(addDays(weekStart, weekCount * DAYS_PER_WEEK))}
      />
      <RowGroup>
        <StreakRow dogId={dog.id} />
        {isActive && healthConnection.status !== 'unavailable' && (
          <WorkoutsRow dogId={dog.id} connection={healthConnection} />
        )}
      </RowGroup>
      {dog.time_zone !== getDeviceTimeZone() && (
        <Text variant="caption" color="muted">
          {t('streak.homeZoneHint', { name: dog.name })}
        </Text>
      )}
      {!week.isLoading && !week.error && <WeekLog days={week.progress.days} />}
      {isActive && (
        <Button variant="plain" label={t('changeGoal')} onPress={() => router.push(`/dogs/${dog.id}/edit`)} />
      )}
      {isAdding && (
        <WalkSheet
          dogId={dog.id}
          offersTimer={false}
          onSaved={showWeekOf}
          onClose={() => setIsAdding(false)}
        />
      )}
    </DogScreen>
  );
}

import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import {
  brandColors,
  Button,
  PressableScale,
  radii,
  requestConfirmation,
  sizes,
  spacing,
  Text,
  useScaledWidth,
} from '@/ui';

import { useLastWalk } from '../use-last-walk';
import { useWeeklyProgress } from '../week/use-weekly-progress';

import { DogToggles } from './dog-toggles';
import { ElapsedTime } from './elapsed-time';
import { FinishWalkButton } from './finish-walk-button';
import { StartIcon } from './timer-icons';
import { useWalkTimer, type RunningWalk } from './use-walk-timer';

export function WalkTimerCard({ dog }: { dog: Dog }): ReactElement {
  const { walk } = useWalkTimer();
  return <View style={styles.card}>{walk ? <RunningTimer walk={walk} /> : <IdleTimer dog={dog} />}</View>;
}

function IdleTimer({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('activity');
  const { startWalk } = useWalkTimer();
  const lastWalk = useLastWalk(dog.id);
  const [dogIds, setDogIds] = useState(lastWalk.dogIds);
  const today = useToday();
  const todayMinutes = useWeeklyProgress(dog.id).days.find((day) => day.date === today)?.minutes ?? 0;
  const isNarrow = useScaledWidth() < 360;
  const remainingMin = dog.daily_activity_goal_min - todayMinutes;
  return (
    <>
      <TimerHeader overline={t('timer.dailyGoal')} dogIds={dogIds} onDogsChange={setDogIds}>
        <Text variant={isNarrow ? 'subtitle' : 'figure'} style={styles.headline}>
          {remainingMin > 0 ? t('timer.remaining', { minutes: remainingMin }) : t('timer.goalMet')}
        </Text>
      </TimerHeader>
      <Button variant="onBrand" icon={StartIcon} label={t('timer.start')} onPress={() => startWalk(dogIds)} />
    </>
  );
}

function RunningTimer({ walk }: { walk: RunningWalk }): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const { setDogs, discardWalk } = useWalkTimer();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('timer.confirmDiscard.title'),
      message: t('timer.confirmDiscard.message'),
      confirmLabel: t('common:discard'),
      cancelLabel: t('timer.confirmDiscard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardWalk();
    }
  }

  return (
    <>
      <TimerHeader
        overline={t('timer.since', { time: formatTime(walk.startAt) })}
        dogIds={walk.dogs.map((dog) => dog.id)}
        onDogsChange={setDogs}
      >
        <ElapsedTime variant="title" startAt={walk.startAt} style={styles.elapsedTime} />
      </TimerHeader>
      <View style={styles.actions}>
        <FinishWalkButton startAt={walk.startAt} style={styles.finishButton} />
        <PressableScale
          aria-label={t('timer.discard')}
          onPress={() => void confirmDiscard()}
          style={styles.discardButton}
        >
          <TrashIcon color={brandColors.onForest} size={20} weight="bold" />
        </PressableScale>
      </View>
    </>
  );
}

interface TimerHeaderProps {
  overline: string;
  dogIds: string[];
  onDogsChange: (dogIds: string[]) => void;
  children: ReactNode;
}

function TimerHeader({ overline, dogIds, onDogsChange, children }: TimerHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="overline" style={styles.overline}>
          {overline}
        </Text>
        {children}
      </View>
      <DogToggles dogIds={dogIds} onChange={onDogsChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: brandColors.forest,
  },
  // The height of the running timer, so that starting it does not move the screen.
  header: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
  overline: { color: brandColors.onForestMuted },
  headline: { marginTop: 2, color: brandColors.onForest },
  elapsedTime: { fontSize: 44, lineHeight: 52 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  finishButton: { flex: 1 },
  discardButton: {
    width: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: brandColors.forestLight,
  },
});

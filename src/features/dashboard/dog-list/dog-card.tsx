import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatPercent, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { useWeeklyProgress } from '@/features/activity';
import { describeDog } from '@/features/dogs';
import { useLastMealText } from '@/features/feeding';
import { useTodayTasks } from '@/features/tasks';
import { FadeInView, ProgressRing, RowGroup, spacing } from '@/ui';

import { CoverTitle } from '../cover-title';
import { DogCover } from '../dog-cover';
import { PassButton } from '../pass-button';

import { OpenTasks } from './open-tasks';

export const COVER_HEIGHT = 158;

export function DogCard({ dog, maxTaskCount }: { dog: Dog; maxTaskCount: number }): ReactElement {
  const tasks = useTodayTasks(dog.id);
  return (
    <FadeInView role="group" aria-label={dog.name}>
      <RowGroup>
        <CardCover dog={dog} />
        {tasks.length > 0 && <OpenTasks tasks={tasks} maxRowCount={maxTaskCount} />}
      </RowGroup>
    </FadeInView>
  );
}

function CardCover({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const { ratio } = useWeeklyProgress(dog.id);
  const lastMealText = useLastMealText(dog.id);
  const { width } = useWindowDimensions();
  return (
    <View style={styles.cover}>
      <Pressable
        role="button"
        aria-label={t('list.openDog', { name: dog.name })}
        onPress={() => router.push(`/dogs/${dog.id}`)}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      >
        <DogCover dog={dog} drawing={{ size: Math.min(width * 0.33, 132), right: 56, bottom: 0 }} />
      </Pressable>
      <View style={styles.passButton}>
        <PassButton dog={dog} />
      </View>
      <View style={styles.summary}>
        <CoverTitle dog={dog} headingLevel={2} caption={lastMealText ?? describeDog(dog, today)} />
        <ProgressRing
          isOnDark
          size={54}
          progress={ratio}
          label={formatPercent(ratio)}
          accessibilityLabel={t('list.weeklyGoal', { name: dog.name })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: COVER_HEIGHT, justifyContent: 'space-between' },
  pressed: { opacity: 0.85 },
  passButton: { alignSelf: 'flex-end', margin: 10 },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 14,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});

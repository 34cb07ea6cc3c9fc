import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, ProgressBar, sizes, spacing, Text, useIsLargeText, useScaledWidth } from '@/ui';

import type { ChallengeState } from './challenge-state';
import { describeChallengeState, getChallengeTitle, METRIC_SYMBOLS } from './challenge-text';

export function ChallengeProgress({ state }: { state: ChallengeState }): ReactElement {
  const { attempt, status, value } = state;
  const title = getChallengeTitle(attempt);
  const isNarrow = useScaledWidth() < 360;
  const isLargeText = useIsLargeText();
  const isCompleted = status === 'completed';
  const symbol = isCompleted ? { icon: TrophyIcon } : METRIC_SYMBOLS[attempt.metric];
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile {...symbol} />}
      <View style={styles.details}>
        <View style={!isNarrow && styles.labels}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant={isCompleted ? 'captionStrong' : 'caption'} color={isCompleted ? 'primary' : 'muted'}>
            {describeChallengeState(state)}
          </Text>
        </View>
        <ProgressBar
          progress={value / attempt.target}
          tone={status === 'expired' ? 'other' : 'primary'}
          accessibilityLabel={title}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatPercent } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { ProgressRing, spacing, Text } from '@/ui';

import type { WeeklyProgress } from './weekly-progress';

export function WeekTotal({ progress }: { progress: WeeklyProgress }): ReactElement {
  const { t } = useTranslation('activity');
  return (
    <View style={styles.total}>
      <Text variant="figure" style={styles.figure}>
        {formatNumber(progress.minutes)}{' '}
        <Text variant="caption" color="muted" style={styles.goal}>
          {t('week.ofGoal', { goalMin: formatNumber(progress.goalMin) })}
        </Text>
      </Text>
      <ProgressRing
        progress={progress.ratio}
        label={formatPercent(progress.ratio)}
        accessibilityLabel={t('week.goal')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figure: { flex: 1 },
  goal: { letterSpacing: 0 },
});

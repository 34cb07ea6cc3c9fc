import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, formatDate, formatWeight, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Card, spacing, Tag, Text } from '@/ui';

import { WeightChart } from './weight-chart';
import { formatWeightChange, type Weight } from './weights';

// Beyond this age a day and month alone would be ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 300;

interface WeightSummaryProps {
  /** Newest first, not empty. */
  weights: readonly Weight[];
  chartHeight: number;
  children?: ReactNode;
}

/** The latest weight, its change from the entry before, and the chart. */
export function WeightSummary({ weights, chartHeight, children }: WeightSummaryProps): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const [latest, previous] = weights as [Weight, Weight | undefined];
  const weightText = formatWeight(latest.kg);
  const unitIndex = weightText.search(/\s\D+$/);

  function formatEntryDate({ on }: Weight): string {
    return formatDate(on, countDaysBetween(on, today) > MAX_DAYS_WITHOUT_YEAR ? 'medium' : 'dayMonthShort');
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="figure">
          {weightText.slice(0, unitIndex)}
          <Text color="muted">{weightText.slice(unitIndex)}</Text>
        </Text>
        <Tag
          label={
            previous
              ? t('weight.change', {
                  change: formatWeightChange(previous, latest),
                  date: formatEntryDate(previous),
                })
              : formatEntryDate(latest)
          }
        />
      </View>
      {previous ? (
        <WeightChart weights={weights} height={chartHeight} />
      ) : (
        <Text variant="caption" color="muted">
          {t('weight.singleEntry')}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

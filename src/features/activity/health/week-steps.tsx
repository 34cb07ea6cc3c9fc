import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatNumber, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { radii, spacing, Text, useTheme } from '@/ui';

import { AXIS_WIDTH } from '../week/week-chart';

import { useDailySteps } from './use-health-connection';

/** The user's own steps, in the columns of the week chart above. They never count as the dog's minutes. */
export function WeekSteps({
  weekStart,
  dates,
}: {
  weekStart: PlainDate;
  dates: PlainDate[];
}): ReactElement | null {
  const { t } = useTranslation('activity');
  const { strong, soft } = useTheme().tones.prevention;
  const dailySteps = useDailySteps(weekStart);
  if (dailySteps.length === 0) {
    return null;
  }
  const total = t('health.steps', {
    total: formatNumber(dailySteps.reduce((sum, day) => sum + day.stepCount, 0)),
  });
  const dayTexts = dailySteps.map(
    (day) => `${formatDate(day.date, 'weekday')} ${formatNumber(day.stepCount)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[total, ...dayTexts].join(', ')}
      style={[styles.steps, { backgroundColor: soft }]}
    >
      <View style={styles.columns}>
        {dates.map((date) => {
          const stepCount = dailySteps.find((day) => day.date === date)?.stepCount;
          return (
            <Text
              key={date}
              variant="small"
              color="prevention"
              align="center"
              allowFontScaling={false}
              style={styles.column}
            >
              {stepCount ? `${formatNumber(stepCount / 1000, stepCount < 10_000 ? 1 : 0)}k` : '–'}
            </Text>
          );
        })}
      </View>
      <View style={styles.total}>
        <FootprintsIcon color={strong} size={16} weight="fill" />
        <Text variant="captionStrong" color="prevention" style={styles.column}>
          {total}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.xs, paddingVertical: spacing.sm, borderRadius: radii.tile },
  columns: { flexDirection: 'row', paddingRight: AXIS_WIDTH },
  column: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
});

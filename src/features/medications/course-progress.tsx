import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, formatDate, joinDetails, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { ProgressBar, spacing, Text } from '@/ui';

import type { Course } from './courses';

/** The days of the current step, which ends on `endDate`. */
export function CourseProgress({ course, endDate }: { course: Course; endDate: string }): ReactElement {
  const { t } = useTranslation('medications');
  const { step, steps } = course;
  const day = countDaysBetween(step.start_date, useToday()) + 1;
  const dayCount = countDaysBetween(step.start_date, endDate) + 1;
  const label = joinDetails([
    steps.length > 1 && t('steps.number', { number: steps.indexOf(step) + 1 }),
    t('progress.day', { day, dayCount }),
  ]);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {t('progress.ends', { date: formatDate(endDate, 'dayMonth') })}
        </Text>
      </View>
      <ProgressBar progress={day / dayCount} accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});

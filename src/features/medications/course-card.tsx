import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { FORM_ICONS } from '@/features/tasks';
import { Row, RowGroup, spacing, Tag, useIsLargeText } from '@/ui';

import { CourseProgress } from './course-progress';
import type { Course } from './courses';
import { DoseStatus } from './dose-status';
import { describeDoseAndSchedule } from './medication-text';

/** A current or planned course in the list. */
export function CourseCard({ course, onPress }: { course: Course; onPress: () => void }): ReactElement {
  const { t } = useTranslation('medications');
  const isLargeText = useIsLargeText();
  const { step } = course;
  return (
    <RowGroup>
      <Row
        icon={FORM_ICONS[step.form]}
        tone="medication"
        title={step.name}
        subtitle={describeDoseAndSchedule(step)}
        onPress={onPress}
      />
      <View style={styles.details}>
        {course.status === 'current' && step.end_date !== null && (
          <CourseProgress course={course} endDate={step.end_date} />
        )}
        <View style={isLargeText ? styles.stackedStatus : styles.status}>
          <View style={!isLargeText && styles.doseStatus}>
            <DoseStatus course={course} />
          </View>
          {step.supply_count !== null && (
            <Tag
              label={t('supply.left', { count: step.supply_count })}
              tone={step.is_supply_low ? 'warning' : 'other'}
              icon={step.is_supply_low ? WarningIcon : undefined}
            />
          )}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedStatus: { alignItems: 'flex-start', gap: spacing.sm },
  doseStatus: { flex: 1 },
});

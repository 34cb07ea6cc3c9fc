import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames } from '@/core/sync';
import { Row, RowGroup, spacing, Tag, Text } from '@/ui';

import { CourseProgress } from './course-progress';
import type { Course } from './courses';
import { listGivenDoses } from './doses';
import { FORM_ICONS } from './medication-icons';
import { describeDoseAndSchedule, formatDayInSentence, formatInstantInSentence } from './medication-text';
import { useCourseTasks } from './use-courses';

/** A current or planned course in the list. */
export function CourseCard({ course, onPress }: { course: Course; onPress: () => void }): ReactElement {
  const { t } = useTranslation('medications');
  const { step } = course;
  const statusText = useStatusText(course);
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
        <View style={styles.status}>
          <Text variant="caption" color="muted" style={styles.statusText}>
            {statusText}
          </Text>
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

function useStatusText(course: Course): string {
  const { t } = useTranslation(['medications', 'common']);
  const { step } = course;
  const now = useNow();
  const getMemberName = useMemberNames(step.dog_id);
  const isPending = useIsPending(step.id);
  const lastDose = listGivenDoses(useCourseTasks(course)).at(-1);

  if (isPending) {
    return t('common:pending');
  }
  if (course.status === 'planned') {
    return t('starts', { day: formatDayInSentence(step.start_date, now) });
  }
  return lastDose
    ? t('lastGiven', {
        when: formatInstantInSentence(lastDose.done_at, now),
        name: getMemberName(lastDose.user_id),
      })
    : t('noRecentDose');
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});

import { router } from 'expo-router';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { DoseReminderBanner } from '@/features/reminders';
import { FORM_ICONS } from '@/features/tasks';
import { EmptyState, GroupedList, Row, ScreenScrollView, Section, spacing } from '@/ui';

import { CourseCard } from './course-card';
import { getLastDate, type Course } from './courses';
import { formatPeriod } from './medication-text';
import { useCourses } from './use-courses';

/** The scrolling body of the Health screen's Meds tab. */
export function MedicationsTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('medications');
  const courses = useCourses(dogId);
  const selectCourses = (status: Course['status']): Course[] =>
    courses.filter((course) => course.status === status);
  const runningStatuses = (['current', 'planned'] as const).filter(
    (status) => selectCourses(status).length > 0,
  );
  const hasScheduledDoses = courses.some(
    ({ status, step }) => status !== 'finished' && step.times.length > 0,
  );

  if (courses.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState icon={PillIcon} tone="medication" title={t('empty.title')} message={t('empty.message')} />
      </ScreenScrollView>
    );
  }
  return (
    <GroupedList
      ListHeaderComponent={
        runningStatuses.length > 0 ? (
          <View style={styles.sections}>
            {hasScheduledDoses && <DoseReminderBanner dogId={dogId} />}
            {runningStatuses.map((status) => (
              <Section key={status} title={t(`statuses.${status}`)}>
                {selectCourses(status).map((course) => (
                  <CourseCard key={course.id} course={course} onPress={() => openCourse(course)} />
                ))}
              </Section>
            ))}
          </View>
        ) : null
      }
      sections={[{ key: 'finished', title: t('statuses.finished'), items: selectCourses('finished') }]}
      renderRow={(course) => <FinishedCourseRow course={course} />}
    />
  );
}

function FinishedCourseRow({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { step, steps } = course;
  return (
    <Row
      icon={FORM_ICONS[step.form]}
      tone="other"
      title={step.name}
      subtitle={joinDetails([
        steps.length > 1 ? t('steps.count', { count: steps.length }) : step.dose,
        formatPeriod((steps[0] ?? step).start_date, getLastDate(step), today),
      ])}
      onPress={() => openCourse(course)}
    />
  );
}

function openCourse({ id, step }: Course): void {
  router.push(`/dogs/${step.dog_id}/medications/${id}`);
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });

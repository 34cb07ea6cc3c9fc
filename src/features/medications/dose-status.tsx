import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames, useRecords } from '@/core/sync';
import { useIsSchedulePending } from '@/features/routines';
import {
  findNextTask,
  formatDayInSentence,
  formatInstantInSentence,
  getTaskStatus,
  listGivenDoses,
} from '@/features/tasks';
import { Text, type TextColor } from '@/ui';

import type { Course } from './courses';
import { findNextDoseDate } from './doses';
import { useCourseTasks } from './use-courses';

/** The last and the next dose of a current or planned course. */
export function DoseStatus({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('medications');
  const now = useNow();
  const { step } = course;
  const getMemberName = useMemberNames(step.dog_id);
  const isPending = useIsSchedulePending(step.id);
  const routines = useRecords('routines', step.dog_id);
  const tasks = useCourseTasks(course);

  function describeLastDose(): string {
    const dose = listGivenDoses(tasks).at(-1);
    if (dose) {
      const when = formatInstantInSentence(dose.done_at, now);
      return t('lastGiven', { when, name: getMemberName(dose.user_id) });
    }
    return course.status === 'planned'
      ? t('starts', { day: formatDayInSentence(step.start_date, now) })
      : t('noRecentDose');
  }

  function describeNextDose(): { text: string; color: TextColor } | null {
    if (isPending) {
      return { text: t('pending'), color: 'warning' };
    }
    const task = findNextTask(tasks, now);
    if (task) {
      const when = formatInstantInSentence(task.due_at, now);
      return getTaskStatus(task, now) === 'overdue'
        ? { text: t('openDose', { when }), color: 'danger' }
        : { text: t('nextDose', { when }), color: 'text' };
    }
    const date = findNextDoseDate(course, routines, tasks, now);
    return date ? { text: t('nextDose', { when: formatDayInSentence(date, now) }), color: 'text' } : null;
  }

  const nextDose = describeNextDose();
  return (
    <View style={styles.container}>
      <Text variant="caption" color="muted">
        {describeLastDose()}
      </Text>
      {nextDose && (
        <Text variant="captionStrong" color={nextDose.color}>
          {nextDose.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 2 } });

import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PrescriptionIcon } from 'phosphor-react-native/src/icons/Prescription';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayAndTime, joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames, useRecord, useRecords } from '@/core/sync';
import { findUsualMeal, formatPortion, useLastMeal } from '@/features/meals';
import { IconTile, Row, RowGroup, spacing, Tag, Text, useScaledWidth } from '@/ui';

import type { Task } from './completions';
import { findLastDoneTask, useSiblingTasks } from './sibling-tasks';
import { STATUS_TONES } from './status-tones';
import { getTaskStatus, isAllDay } from './task-schedule';
import { formatDue, formatHomeTime } from './task-text';
import { useTaskIcon } from './use-task-icon';

export function TaskSummary({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const now = useNow();
  const isPending = useIsPending(task.id);
  const status = getTaskStatus(task, now);
  const getMemberName = useMemberNames(task.dog_id);
  const siblingTasks = useSiblingTasks(task);
  const lastDoneTask = findLastDoneTask(siblingTasks);
  const usualMeal = findUsualMeal(useRecords('feedings', task.dog_id), siblingTasks);
  const usualPortion = usualMeal ? formatPortion(usualMeal) : '';
  const note = useRecord('medications', task.dog_id, task.medication_id)?.note;
  const lastMeal = useLastMeal(task.dog_id);
  const isNarrow = useScaledWidth() < 360;
  const icon = useTaskIcon(task);
  return (
    <>
      <View style={styles.header}>
        {!isNarrow && <IconTile icon={icon} tone={task.category} size={64} />}
        <View style={styles.headerTexts}>
          <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
            {task.title}
          </Text>
          <Tag
            label={joinDetails([t(`statuses.${status}`), isPending && t('common:pending')])}
            tone={STATUS_TONES[status]}
          />
        </View>
      </View>
      <RowGroup>
        <Row
          icon={ClockIcon}
          tone="other"
          title={formatDue(task, now)}
          subtitle={joinDetails([t('due'), isAllDay(task) && t('allDay'), formatHomeTime(task)])}
        />
        {task.state === 'open' && task.category === 'feeding' && usualPortion !== '' && (
          <Row icon={BowlFoodIcon} tone="other" title={usualPortion} subtitle={t('lastPortion')} />
        )}
        {task.dose !== null && (
          <Row
            icon={PrescriptionIcon}
            tone="other"
            title={task.dose}
            subtitle={joinDetails([t('dose'), note])}
          />
        )}
        {task.state === 'open' && lastDoneTask?.done_at && (
          <Row
            icon={ClockCounterClockwiseIcon}
            tone="other"
            title={formatDayAndTime(lastDoneTask.done_at, now)}
            subtitle={t('lastDoneBy', { name: getMemberName(lastDoneTask.done_by_id) })}
          />
        )}
        {task.state === 'open' && task.category === 'medication' && lastMeal && (
          <Row
            icon={BowlFoodIcon}
            tone="other"
            title={formatDayAndTime(lastMeal.at, now)}
            subtitle={t(lastMeal.isRefused ? 'lastMealRefused' : 'lastMealBy', {
              name: getMemberName(lastMeal.userId),
            })}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headerTexts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  title: { maxWidth: '100%' },
});

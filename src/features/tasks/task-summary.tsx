import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayAndTime, joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending, useMemberNames, useRecord } from '@/core/sync';
import { IconTile, Row, RowGroup, spacing, Tag, Text, type Tone } from '@/ui';

import { CATEGORY_ICONS } from './categories';
import type { Task } from './completions';
import { findLastDoneTask, useSiblingTasks } from './sibling-tasks';
import { getTaskStatus, isAllDay, type TaskStatus } from './task-schedule';
import { formatDue, formatHomeTime } from './task-text';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'other',
  overdue: 'danger',
  missed: 'other',
  done: 'primary',
  skipped: 'other',
};

export function TaskSummary({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const now = useNow();
  const isPending = useIsPending(task.id);
  const status = getTaskStatus(task, now);
  const getMemberName = useMemberNames(task.dog_id);
  const lastDoneTask = findLastDoneTask(useSiblingTasks(task));
  const note = useRecord('medications', task.dog_id, task.medication_id)?.note;
  return (
    <>
      <View style={styles.header}>
        <IconTile icon={CATEGORY_ICONS[task.category]} tone={task.category} size={72} />
        <Text role="heading" aria-level={2} variant="subtitle" align="center">
          {task.title}
        </Text>
        <Tag
          label={joinDetails([t(`statuses.${status}`), isPending && t('common:pending')])}
          tone={STATUS_TONES[status]}
        />
      </View>
      <RowGroup>
        <Row
          icon={ClockIcon}
          tone="other"
          title={formatDue(task, now)}
          subtitle={joinDetails([t('due'), isAllDay(task) && t('allDay'), formatHomeTime(task)])}
        />
        {task.dose !== null && (
          <Row
            icon={EyedropperIcon}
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
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});

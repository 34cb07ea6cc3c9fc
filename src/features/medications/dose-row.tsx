import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames } from '@/core/sync';
import {
  countDoneCompletions,
  formatCompletedBy,
  formatCompletionTime,
  formatDue,
  getTaskPath,
  getTaskStatus,
  type Task,
} from '@/features/tasks';
import { CheckCircle, Row, Text } from '@/ui';

/** One scheduled or extra dose in a medication's history, with everyone who marked it. */
export function DoseRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const getMemberName = useMemberNames(task.dog_id);
  const doneCount = countDoneCompletions(task);
  const status = getTaskStatus(task, now);
  const isExtra = task.origin === 'extra_dose';

  return (
    <Row
      leading={<CheckCircle state={task.state} />}
      title={formatDue(task, now)}
      onPress={() => router.push(getTaskPath(task))}
    >
      {task.state === 'open' && (
        <Text variant="captionStrong" color={status === 'due' ? 'warning' : 'danger'}>
          {t(`statuses.${status}`)}
        </Text>
      )}
      {doneCount > 1 && (
        <Text variant="captionStrong" color="danger">
          {t('doseCount', { count: doneCount })}
        </Text>
      )}
      {task.completions.map(({ id, state, user_id, done_at, dose }) => (
        <Text key={id} variant="caption" color="muted">
          {joinDetails([
            state === 'done' ? getMemberName(user_id) : formatCompletedBy(state, getMemberName(user_id)),
            isExtra ? t('doses.extra') : formatCompletionTime(task, done_at, now),
            state === 'done' && dose,
          ])}
        </Text>
      ))}
    </Row>
  );
}

import type { ReactElement } from 'react';

import { formatDay, joinDetails, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDog, useRecord } from '@/core/sync';
import { CATEGORY_ICONS, FORM_ICONS, type Task } from '@/features/tasks';
import { Row, Text, type Tone } from '@/ui';

import { useIsSchedulePending } from './pending-schedules';
import { getNextDue, type Routine } from './routines';
import { describeRoutineSchedule } from './rule-text';

interface RoutineRowProps {
  routine: Routine;
  tasks: readonly Task[];
  onPress: () => void;
}

export function RoutineRow({ routine, tasks, onPress }: RoutineRowProps): ReactElement {
  const status = useRoutineStatus(routine, tasks);
  const medication = useRecord('medications', routine.dog_id, routine.medication_id);
  return (
    <Row
      icon={medication ? FORM_ICONS[medication.form] : CATEGORY_ICONS[routine.category]}
      tone={routine.active ? routine.category : 'other'}
      // The steps of a taper share a name.
      title={joinDetails([routine.title, medication?.dose])}
      subtitle={describeRoutineSchedule(routine)}
      onPress={onPress}
    >
      {status && (
        <Text variant="captionStrong" color={status.color}>
          {status.text}
        </Text>
      )}
    </Row>
  );
}

function useRoutineStatus(
  routine: Routine,
  tasks: readonly Task[],
): { text: string; color: Tone | 'muted' } | null {
  const { t } = useTranslation(['routines', 'tasks']);
  const now = useNow();
  const isPending = useIsSchedulePending(routine.medication_id ?? routine.id);
  // The routines of an archived dog have no next date, but continue when it is restored.
  const isArchived = Boolean(useDog(routine.dog_id)?.archived_at);
  const nextDue = getNextDue(routine, tasks, now);

  if (!routine.active || isArchived) {
    return { text: t('paused'), color: 'muted' };
  }
  if (isPending) {
    return { text: t('pending.status'), color: 'warning' };
  }
  if (nextDue) {
    const day = formatDay(nextDue.date, now);
    return nextDue.isOverdue
      ? { text: joinDetails([t('tasks:statuses.overdue'), day]), color: 'danger' }
      : { text: t('nextDue', { day }), color: 'primary' };
  }
  return routine.next_due_on === null ? { text: t('ended'), color: 'muted' } : null;
}

import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import { formatDate, formatTime, joinDetails, toPlainDate, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDog, useIsPending, useMemberNames } from '@/core/sync';
import { CheckButton, Row, Text, type Tone } from '@/ui';

import { countDoneCompletions, type Task } from './completions';
import { DoneTimeSheet } from './done-time-sheet';
import { listGivenDoses } from './doses/dose-conflicts';
import { OpenDoseCaption } from './doses/open-dose-notices';
import { STATUS_TONES } from './status-tones';
import { getTaskPath } from './task-path';
import { getTaskDate, getTaskStatus, isAllDay } from './task-schedule';
import { formatCompletedBy, formatCompletionTime, formatHomeTime, formatTaskTitle } from './task-text';
import { useTaskActions } from './use-task-actions';
import { useTaskIcon } from './use-task-icon';

export interface TaskRowProps {
  task: Task;
  /** `timeline` has the time in the title; `compact` has it in the caption. */
  variant?: 'timeline' | 'compact';
  /** Starts the caption, in a list of several dogs. */
  dogName?: string;
  /** Shown before the check button. */
  dogAvatar?: ReactElement;
  /** Appended to the caption. */
  detail?: string;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { task, variant = 'timeline', dogAvatar } = props;
  const dog = useDog(task.dog_id);
  const icon = useTaskIcon(task);
  // The task and not a flag, because a list reuses a row for other tasks.
  const [sheetTask, setSheetTask] = useState<Task | null>(null);
  const { completeTask, undoCompletion } = useTaskActions(task, () => setSheetTask(task));

  function openTask(): void {
    router.push(getTaskPath(task));
  }

  function toggleTask(): void {
    const [completion, ...otherCompletions] = task.completions;
    if (!completion) {
      void completeTask();
    } else if (otherCompletions.length === 0) {
      void undoCompletion(completion);
    } else {
      openTask();
    }
  }

  return (
    <>
      <Row
        icon={icon}
        tone={task.category}
        title={variant === 'compact' ? task.title : formatTaskTitle(task)}
        subtitle={<TaskCaption {...props} />}
        onPress={openTask}
        trailing={
          <>
            {dogAvatar}
            <CheckButton
              state={task.state}
              accessibilityLabel={joinDetails([formatTaskTitle(task), dog?.name])}
              onPress={toggleTask}
            />
          </>
        }
      >
        {task.category === 'medication' && task.state === 'open' && <OpenDoseCaption task={task} />}
      </Row>
      {sheetTask && <DoneTimeSheet task={sheetTask} onClose={() => setSheetTask(null)} />}
    </>
  );
});

function TaskCaption({ task, variant, detail, dogName }: TaskRowProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const now = useNow();
  const getMemberName = useMemberNames(task.dog_id);
  const isPending = useIsPending(task.id);
  const status = getTaskStatus(task, now);

  function describeAlert(): { text: string; tone: Tone } | null {
    const count = countDoneCompletions(task);
    if (count > 1 && task.category === 'medication') {
      return { text: t('doseCount', { count }), tone: 'danger' };
    }
    return status === task.state ? null : { text: t(`statuses.${status}`), tone: STATUS_TONES[status] };
  }

  function describeTiming(): string | null {
    if (task.state !== 'open' && task.done_at) {
      const completedBy = formatCompletedBy(task.state, getMemberName(task.done_by_id));
      // The title of an extra dose already has the time at which it was given.
      const isExtraDose = task.origin === 'extra_dose';
      return joinDetails([
        completedBy,
        isExtraDose ? t('doses.extra') : formatCompletionTime(task, task.done_at, now),
      ]);
    }
    if (status === 'overdue' && getTaskDate(task) < toPlainDate(now)) {
      return formatDate(getTaskDate(task), 'dayMonthShort');
    }
    if (isAllDay(task)) {
      return t('allDay');
    }
    return variant === 'compact' ? formatTime(task.due_at) : null;
  }

  const alert = describeAlert();
  const details = joinDetails([
    describeTiming(),
    task.state === 'open' ? task.dose : listGivenDoses([task])[0]?.dose,
    formatHomeTime(task),
    detail,
    isPending && t('common:pending'),
  ]);
  if (!alert) {
    return <>{joinDetails([dogName, details]) || t('statuses.open')}</>;
  }
  return (
    <>
      {dogName && `${dogName} · `}
      <Text variant="captionStrong" color={alert.tone}>
        {alert.text}
      </Text>
      {details && ` · ${details}`}
    </>
  );
}

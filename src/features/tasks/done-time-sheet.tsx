import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useSyncState } from '@/core/sync';
import { Chip, ChipGroup, FormDateTimeField, FormSheet, Row, RowGroup, useZodForm } from '@/ui';

import { completionFormSchema, DifferentDoseField } from './completion-form';
import { selectLatestTask, type Task } from './completions';
import { OpenDoseBanners } from './doses/open-dose-notices';
import { getTaskStatus, isAllDay } from './task-schedule';
import { formatHomeTime, formatInstantInSentence } from './task-text';
import { useAddCompletion } from './use-add-completion';
import { useTaskIcon } from './use-task-icon';

/** Completes a task at a time that the user enters. A missed task starts at its due time, any other at the present. */
export function DoneTimeSheet(props: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tasks');
  const task = useSyncState((state) => selectLatestTask(state, props.task));
  const addCompletion = useAddCompletion(task);
  const icon = useTaskIcon(task);
  const [openedAt] = useState(() => new Date());
  const dueAt = new Date(task.due_at);
  const isPastDue = !isAllDay(task) && dueAt < openedAt;
  const isMissed = isPastDue && getTaskStatus(props.task, openedAt) === 'missed';
  const form = useZodForm(completionFormSchema, { at: isMissed ? dueAt : openedAt, dose: '' });
  const at = useWatch({ control: form.control, name: 'at' });
  const presets = [
    { label: t('doneTime.now'), time: openedAt },
    { label: t('doneTime.onTime'), time: dueAt },
  ];

  return (
    <FormSheet
      title={t('doneTime.title')}
      submitLabel={t('markDone')}
      form={form}
      onSubmit={(values) => addCompletion('done', values.at, values.dose)}
      onClose={props.onClose}
    >
      {task.category === 'medication' && <OpenDoseBanners task={task} time={at} />}
      <RowGroup>
        <Row
          icon={icon}
          tone={task.category}
          title={joinDetails([task.title, task.dose])}
          subtitle={joinDetails([
            !isAllDay(task) && t('doneTime.due', { when: formatInstantInSentence(task.due_at, openedAt) }),
            formatHomeTime(task),
          ])}
        />
      </RowGroup>
      {isPastDue && (
        <ChipGroup role="radiogroup" aria-label={t('doneTime.title')}>
          {presets.map(({ label, time }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={at.getTime() === time.getTime()}
              onPress={() => form.setValue('at', time, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <FormDateTimeField control={form.control} name="at" label={t('doneTime.time')} />
      {task.dose !== null && <DifferentDoseField control={form.control} plannedDose={task.dose} />}
    </FormSheet>
  );
}

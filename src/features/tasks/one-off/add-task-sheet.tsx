import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { useNow, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useSubmitWrites } from '@/core/sync';
import { SingleDogSelector } from '@/features/dogs';
import { FormSheet, showToast, useZodForm } from '@/ui';

import type { Task } from '../completions';

import { TaskFields } from './task-fields';
import {
  buildAddTaskWrite,
  buildOneOffTask,
  getNewTaskValues,
  taskSchema,
  type TaskValues,
} from './task-form';

export interface AddTaskSheetProps {
  dogId: string;
  date: PlainDate;
  onAdded: (task: Task) => void;
  onClose: () => void;
}

export function AddTaskSheet({ dogId, date, onAdded, onClose }: AddTaskSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const submitWrites = useSubmitWrites();
  const form = useZodForm(taskSchema, getNewTaskValues(dogId, date, useNow()));

  async function addTask(values: TaskValues): Promise<void> {
    const task = buildOneOffTask(values);
    await submitWrites(buildAddTaskWrite(task));
    showToast({ message: t('form.added', { title: task.title }) });
    onAdded(task);
  }

  return (
    <FormSheet title={t('form.add')} form={form} onSubmit={addTask} onClose={onClose}>
      <Controller
        control={form.control}
        name="dogId"
        render={({ field }) => <SingleDogSelector value={field.value} onChange={field.onChange} />}
      />
      <TaskFields control={form.control} />
    </FormSheet>
  );
}

import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { buildDeleteWrite, useSubmitWrites } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { FormSheet, IconButton, navigateBack, requestConfirmation, useZodForm } from '@/ui';

import type { Task } from '../completions';

import { TaskFields } from './task-fields';
import { buildEditTaskWrite, getTaskValues, taskSchema } from './task-form';

/** The task screen's action that edits or deletes a one-off task. */
export function EditTaskButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  // The task as it was when editing began, so that saving keeps what another member changed since.
  const [editedTask, setEditedTask] = useState<Task | null>(null);
  return (
    <>
      <IconButton
        icon={PencilSimpleIcon}
        accessibilityLabel={t('form.edit')}
        onPress={() => setEditedTask(task)}
      />
      {editedTask && <EditTaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}

function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();
  const form = useZodForm(taskSchema, getTaskValues(task));
  const { title } = task;

  async function deleteTask(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('form.deleteTitle', { title }),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      navigateBack('/calendar');
      const writes = [buildDeleteWrite({ collection: 'tasks', record: task, label: title })];
      await runWrites({ writes, message: t('form.deleted', { title }) });
    }
  }

  return (
    <FormSheet
      title={t('form.edit')}
      form={form}
      onSubmit={(values) => submitWrites(buildEditTaskWrite(task, values))}
      onClose={onClose}
      onDelete={() => void deleteTask()}
    >
      <TaskFields control={form.control} />
    </FormSheet>
  );
}

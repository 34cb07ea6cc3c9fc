import { useRef } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatDayAndTime, joinDetails, toPlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { selectRecord, useMemberNames, useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation } from '@/ui';

import { buildCompletionWrite, buildReopenWrite, type Completion, type Task } from './completions';
import { getTaskDate } from './task-schedule';
import { formatCompletedBy, formatDue } from './task-text';

export interface TaskActions {
  /** Asks first when the task is due on a later day. */
  completeTask: () => Promise<void>;
  skipTask: () => Promise<void>;
  /** Asks first when the completion is another member's. */
  undoCompletion: (completion: Completion) => Promise<void>;
}

export function useTaskActions(task: Task): TaskActions {
  const { t } = useTranslation(['tasks', 'common']);
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const getMemberName = useMemberNames(task.dog_id);
  const runWrites = useUndoableWrites();
  // A second tap can arrive before the first write is stored, and would record a second dose.
  const isRunningRef = useRef(false);
  const { title } = task;

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await action().finally(() => {
        isRunningRef.current = false;
      });
    }
  }

  function getLatestTask(): Task {
    return selectRecord(store.getState(), 'tasks', task.dog_id, task.id) ?? task;
  }

  async function addCompletion(state: Completion['state']): Promise<void> {
    const completion = {
      id: createId(),
      user_id: user.id,
      state,
      done_at: new Date().toISOString(),
      dose: task.dose,
    };
    await runWrites({
      writes: [buildCompletionWrite(getLatestTask(), completion)],
      message: t(`toasts.${state}`, { title }),
      buildUndoWrites: () => [buildReopenWrite(getLatestTask(), [completion.id])],
    });
  }

  async function completeTask(): Promise<void> {
    const now = new Date();
    const isConfirmed =
      getTaskDate(task) <= toPlainDate(now) ||
      (await requestConfirmation({
        title: t('confirmEarly.title'),
        message: t('confirmEarly.message', { title, due: formatDue(task, now) }),
        confirmLabel: t('markDone'),
      }));
    if (isConfirmed) {
      await addCompletion('done');
    }
  }

  function confirmUndo({ user_id, state, done_at }: Completion): Promise<boolean> {
    const name = getMemberName(user_id);
    return requestConfirmation({
      title: t('confirmUndo.title', { name }),
      message: joinDetails([title, formatCompletedBy(state, name), formatDayAndTime(done_at, new Date())]),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
  }

  async function undoCompletion(completion: Completion): Promise<void> {
    // The server records a completion under its sender's name, and deletes an extra dose with its completion.
    const isRestorable = completion.user_id === user.id && task.origin !== 'extra_dose';
    if (isRestorable || (await confirmUndo(completion))) {
      await runWrites({
        writes: [buildReopenWrite(getLatestTask(), [completion.id])],
        message: t('toasts.undone', { title }),
        buildUndoWrites: isRestorable ? () => [buildCompletionWrite(getLatestTask(), completion)] : undefined,
      });
    }
  }

  return {
    completeTask: () => runExclusively(completeTask),
    skipTask: () => runExclusively(() => addCompletion('skipped')),
    undoCompletion: (completion) => runExclusively(() => undoCompletion(completion)),
  };
}

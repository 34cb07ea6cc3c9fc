import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { selectRecord, useSubmitWrites, useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { buildCompletionWrite, buildReopenWrite, type Completion } from '@/features/tasks';
import { showToast } from '@/ui';

import type { DosePlan } from './doses';
import { buildExtraDoseTask, buildExtraDoseWrite } from './extra-dose';

/** Returns the function that saves a dose and offers Undo. It rejects when the phone's storage fails. */
export function useRecordDose(): (plan: DosePlan, givenAt: Date) => Promise<void> {
  const { t } = useTranslation(['medications', 'tasks']);
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();

  return async ({ step, task: scheduledTask }, givenAt) => {
    const completion: Completion = {
      id: createId(),
      user_id: user.id,
      state: 'done',
      // The server clamps a later time in the same way, but only when the write arrives.
      done_at: new Date(Math.min(givenAt.getTime(), Date.now())).toISOString(),
      dose: scheduledTask?.dose ?? step.dose,
    };
    const task = scheduledTask ?? buildExtraDoseTask(step, completion);
    await submitWrites(scheduledTask ? buildCompletionWrite(task, completion) : buildExtraDoseWrite(task));

    function undoDose(): void {
      const latestTask = selectRecord(store.getState(), 'tasks', task.dog_id, task.id) ?? task;
      void runWrites({
        writes: [buildReopenWrite(latestTask, [completion.id])],
        message: t('tasks:toasts.undone', { title: step.name }),
      });
    }
    showToast({ message: t('toasts.given', { name: step.name }), onUndo: undoDose });
  };
}

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useSubmitWrites, useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { buildCompletion, buildCompletionWrite, buildReopenWrite } from '@/features/tasks';
import { showToast } from '@/ui';

import type { DosePlan } from './doses';
import { buildExtraDoseTask, buildExtraDoseWrite } from './extra-dose';

/** Returns the function that saves a dose and offers Undo. It rejects when the phone's storage fails. */
export function useRecordDose(): (plan: DosePlan, givenAt: Date, differentDose: string) => Promise<void> {
  const { t } = useTranslation(['medications', 'tasks']);
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();

  return async ({ step, task: scheduledTask, dose: plannedDose }, givenAt, differentDose) => {
    const dose = differentDose || plannedDose;
    const completion = buildCompletion({ user_id: user.id, state: 'done', dose }, givenAt);
    const task = scheduledTask ?? buildExtraDoseTask(step, completion);
    await submitWrites(scheduledTask ? buildCompletionWrite(task, completion) : buildExtraDoseWrite(task));

    function undoDose(): void {
      void runWrites({
        writes: [buildReopenWrite(store.getState(), task, completion.id)],
        message: t('tasks:toasts.undone', { title: step.name }),
      });
    }
    showToast({ message: t('toasts.given', { name: step.name }), onUndo: undoDose });
  };
}

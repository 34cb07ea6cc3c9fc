import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';

import { buildCompletion } from './build-completion';
import {
  buildCompletionWrite,
  buildReopenWrite,
  selectLatestTask,
  type Completion,
  type Task,
} from './completions';

/** Returns the function that marks `task` as done or skipped by the current user, and offers Undo. */
export function useAddCompletion(
  task: Task,
): (state: Completion['state'], time: Date, differentDose?: string) => Promise<void> {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const runWrites = useUndoableWrites();

  return async (state, time, differentDose) => {
    const completion = buildCompletion({ user_id: user.id, state, dose: differentDose || task.dose }, time);
    await runWrites({
      writes: [buildCompletionWrite(selectLatestTask(store.getState(), task), completion)],
      message: t(`toasts.${state}`, { title: task.title }),
      buildUndoWrites: () => [buildReopenWrite(store.getState(), task, completion.id)],
    });
  };
}

import { useRef } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatDayAndTime, joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { selectRecords, useMemberNames, useSyncClient } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation } from '@/ui';

import { isTooEarly, requiresDoneTime } from './completion-checks';
import {
  buildCompletionWrite,
  buildReopenWrite,
  selectLatestTask,
  type Completion,
  type Task,
} from './completions';
import { hasOutdatedDose } from './doses/dose-notices';
import { selectSiblingTasks } from './sibling-tasks';
import { formatCompletedBy, formatDue } from './task-text';
import { useAddCompletion } from './use-add-completion';

interface TaskActions {
  /** Asks first when the task is not due yet. */
  completeTask: () => Promise<void>;
  skipTask: () => Promise<void>;
  /** Asks first when the completion is another member's, or a given dose. */
  undoCompletion: (completion: Completion) => Promise<void>;
}

/** `onDoneTimeRequired` is called instead of completing the task, and opens `DoneTimeSheet`. */
export function useTaskActions(task: Task, onDoneTimeRequired: () => void): TaskActions {
  const { t } = useTranslation(['tasks', 'common']);
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const getMemberName = useMemberNames(task.dog_id);
  const runWrites = useUndoableWrites();
  const addCompletion = useAddCompletion(task);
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
    return selectLatestTask(store.getState(), task);
  }

  function requiresSheet(): boolean {
    const state = store.getState();
    const latestTask = getLatestTask();
    const medications = selectRecords(state, 'medications', task.dog_id);
    const medication = medications.find(({ id }) => id === task.medication_id);
    const siblingTasks = selectSiblingTasks(task, selectRecords(state, 'tasks', task.dog_id), medications);
    return (
      requiresDoneTime(latestTask, siblingTasks, new Date()) ||
      hasOutdatedDose({ task: latestTask, medication })
    );
  }

  function confirmEarlyCompletion(): Promise<boolean> {
    return requestConfirmation({
      title: t('confirmEarly.title'),
      message: t('confirmEarly.message', { title, due: formatDue(task, new Date()) }),
      confirmLabel: t('markDone'),
    });
  }

  async function completeTask(): Promise<void> {
    if (isTooEarly(task, new Date()) && !(await confirmEarlyCompletion())) {
      return;
    }
    if (requiresSheet()) {
      onDoneTimeRequired();
    } else {
      await addCompletion('done', new Date());
    }
  }

  function confirmUndo({ user_id, state, done_at }: Completion): Promise<boolean> {
    const name = getMemberName(user_id);
    return requestConfirmation({
      title: user_id === user.id ? t('confirmUndo.ownTitle') : t('confirmUndo.title', { name }),
      message: joinDetails([title, formatCompletedBy(state, name), formatDayAndTime(done_at, new Date())]),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
  }

  async function undoCompletion(completion: Completion): Promise<void> {
    // The server records a completion under its sender's name, and deletes an extra dose with its completion.
    const isRestorable = completion.user_id === user.id && task.origin !== 'extra_dose';
    // A dose that a stray tap reopens reminds the other members to give it again.
    const isGivenDose = task.category === 'medication' && completion.state === 'done';
    if ((isRestorable && !isGivenDose) || (await confirmUndo(completion))) {
      await runWrites({
        writes: [buildReopenWrite(store.getState(), task, completion.id)],
        message: t('toasts.undone', { title }),
        buildUndoWrites: isRestorable ? () => [buildCompletionWrite(getLatestTask(), completion)] : undefined,
      });
    }
  }

  return {
    completeTask: () => runExclusively(completeTask),
    skipTask: () => runExclusively(() => addCompletion('skipped', new Date())),
    undoCompletion: (completion) => runExclusively(() => undoCompletion(completion)),
  };
}

import { useCallback } from 'react';

import { useSubmitWrites, type WriteInput } from '@/core/sync';
import { showToast } from '@/ui';

export interface UndoableWrites {
  writes: (WriteInput | null)[];
  message: string;
  /** Called when the user taps Undo. Without it the toast has no Undo. */
  buildUndoWrites?: () => (WriteInput | null)[];
}

/**
 * Returns the function behind a one-tap action: it queues `writes` and confirms them with a toast. It resolves to
 * false when the storage failed, which `WriteNoticeHost` tells the user.
 */
export function useUndoableWrites(): (action: UndoableWrites) => Promise<boolean> {
  const submitWrites = useSubmitWrites();
  return useCallback(
    async ({ writes, message, buildUndoWrites }) => {
      const trySubmit = (inputs: UndoableWrites['writes']): Promise<boolean> =>
        submitWrites(...inputs).then(
          () => true,
          () => false,
        );
      const isStored = await trySubmit(writes);
      if (isStored) {
        showToast({ message, onUndo: buildUndoWrites && (() => void trySubmit(buildUndoWrites())) });
      }
      return isStored;
    },
    [submitWrites],
  );
}

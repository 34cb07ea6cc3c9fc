import { useRef } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useSubmitWrites, useSyncClient } from '@/core/sync';
import { showToast } from '@/ui';

import { buildCreateFeedingWrite, buildDeleteFeedingWrite } from './feeding-writes';
import type { Feeding, FeedingKind } from './feedings';

const REPEATED_TAP_INTERVAL_MS = 1000;

export type FeedingDraft = Omit<Feeding, 'id' | 'user_id' | 'kind'>;

/** Returns the function that logs entries of one kind and offers Undo. It rejects when the storage fails. */
export function useLogFeedings(): (kind: FeedingKind, drafts: FeedingDraft[]) => Promise<void> {
  const { t } = useTranslation('feeding');
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();

  return async (kind, drafts) => {
    const feedings = drafts.map((draft): Feeding => ({ ...draft, kind, id: createId(), user_id: user.id }));
    await submitWrites(...feedings.map((feeding) => buildCreateFeedingWrite(store.getState(), feeding)));
    showToast({
      message: t(`loggedToasts.${kind}`),
      onUndo: () =>
        submitWrites(...feedings.map((feeding) => buildDeleteFeedingWrite(store.getState(), feeding))).catch(
          ignoreStorageError,
        ),
    });
  };
}

export function useLogWater(dogId: string): () => void {
  const logFeedings = useLogFeedings();
  const lastLogTimeRef = useRef(0);
  return () => {
    if (Math.abs(Date.now() - lastLogTimeRef.current) < REPEATED_TAP_INTERVAL_MS) {
      return;
    }
    lastLogTimeRef.current = Date.now();
    const draft = { dog_id: dogId, task_id: null, label: null, amount: null, at: new Date().toISOString() };
    logFeedings('water', [{ ...draft, unit: 'ml' }]).catch(ignoreStorageError);
  };
}

/** `WriteNoticeHost` tells the user. */
function ignoreStorageError(): void {}

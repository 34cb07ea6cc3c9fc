import { useCallback } from 'react';

import { useSession } from '@/core/auth';

import { selectIsQueued, selectWrites } from './selectors';
import { useSyncClient, useSyncState } from './sync-context';
import type { SyncEngine } from './sync-engine';

/** Returns the function that queues writes. Confirm a change to the user only after it has resolved. */
export function useSubmitWrites(): SyncEngine['submitWrites'] {
  const client = useSyncClient();
  return useCallback(async (...inputs) => client.getEngine().submitWrites(...inputs), [client]);
}

/** Returns the function that pulls, for use after an online-only call that changed synced records. */
export function usePull(): SyncEngine['pull'] {
  const client = useSyncClient();
  return useCallback(async () => (await client.findEngine()?.pull()) ?? false, [client]);
}

/** True while a write to the record cannot be sent. A write that goes through at once never shows as pending. */
export function useIsPending(recordId: string): boolean {
  const isSyncBlocked = useIsSyncBlocked();
  return useSyncState((state) => isSyncBlocked && selectIsQueued(state, recordId));
}

/** True while the phone is offline or its token has expired. */
export function useIsSyncBlocked(): boolean {
  const { isTokenExpired } = useSession();
  return useIsOffline() || isTokenExpired;
}

export function useIsOffline(): boolean {
  return useSyncState((state) => state.isOffline);
}

/** Null until the first pull after sign-in. */
export function useLastSyncedAt(): string | null {
  return useSyncState((state) => state.lastPull?.at ?? null);
}

/** False until the first pull after sign-in, while an empty store does not mean that there are no dogs. */
export function useHasSynced(): boolean {
  return useSyncState((state) => state.lastPull !== null);
}

/** The number of writes that signing out would lose. */
export function useUnsentWriteCount(): number {
  return useSyncState((state) => selectWrites(state, 'queued').length + selectWrites(state, 'failed').length);
}

import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/required-context';

import type { SyncClient } from './sync-client';
import type { SyncState } from './sync-store';

export const [SyncContext, useSyncClient] = createRequiredContext<SyncClient>('SyncContext');

/** `selector` must return the same reference for the same state. */
export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useSyncClient().store, selector);
}

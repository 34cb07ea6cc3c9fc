import { ApiError, isUnreachableError } from '@/core/api/api-error';

import type { EngineContext } from './engine-context';
import { mergeChanges, reuseIfShallowEqual } from './merge-changes';
import type { NotificationInbox } from './notification-inbox';
import type { Outbox } from './outbox';
import type { RecordCache } from './record-cache';
import type { SyncResponse } from './records';
import { updateRecords, type SyncState } from './sync-store';

interface PullerParts {
  cache: RecordCache;
  inbox: NotificationInbox;
  outbox: Outbox;
  /** Called after each successful pull, with the state before it. */
  onPulled: (previous: SyncState) => void;
}

/**
 * Returns the function that pulls. One pull runs at a time, and calls during it share one further pull, so the
 * result always reflects a request that started after the call. It is false when that request failed.
 */
export function createPuller(context: EngineContext, parts: PullerParts): () => Promise<boolean> {
  const { api, clock, getToken, reportError, signal, store } = context;
  const { cache, inbox, outbox, onPulled } = parts;
  let lastScheduledPull = Promise.resolve(true);
  let waitingPull: Promise<boolean> | null = null;

  async function fetchChanges(): Promise<SyncResponse | null> {
    const cursors = Object.fromEntries(
      Object.entries(store.getState().serverDogs).flatMap(([dogId, { cursor }]) =>
        cursor ? [[dogId, cursor]] : [],
      ),
    );
    try {
      const body = { cursors, acknowledged_notification_ids: inbox.getPresentedIds() };
      return await api.post('/sync', { body, signal });
    } catch (error) {
      if (!signal.aborted && error instanceof ApiError && error.status !== 401) {
        store.setState({ isOffline: true });
        if (!isUnreachableError(error)) {
          reportError(`Pull failed with status=${error.status} code=${error.code}`);
        }
      }
      return null;
    }
  }

  async function runPull(): Promise<boolean> {
    if (signal.aborted || !getToken()) {
      return false;
    }
    const settledWrites = store.getState().writes.filter((write) => write.status === 'acknowledged');
    const response = await fetchChanges();
    if (!response || signal.aborted) {
      return false;
    }

    const previous = store.getState();
    const serverDogs = reuseIfShallowEqual(
      previous.serverDogs,
      Object.fromEntries(
        response.dogs.map((changes) => [changes.id, mergeChanges(previous.serverDogs[changes.id], changes)]),
      ),
    );
    const lastPull = { at: new Date(clock.getTime()).toISOString(), windowStart: response.window_start };
    const snapshotCount = previous.snapshotCount + response.dogs.filter((dog) => dog.is_snapshot).length;
    updateRecords(store, { serverDogs, lastPull, snapshotCount, isOffline: false });
    onPulled(previous);

    try {
      await cache.save(serverDogs, lastPull);
      await outbox.removeWrites(settledWrites);
    } catch {
      reportError('Writing the record cache failed');
    }
    await inbox.receiveNotifications(response.notifications);
    return true;
  }

  return () => {
    waitingPull ??= lastScheduledPull.then(() => {
      waitingPull = null;
      return runPull().catch(() => {
        reportError('Applying a pull response failed');
        return false;
      });
    });
    lastScheduledPull = waitingPull;
    return waitingPull;
  };
}

import type { ApiTransport } from '@/core/services';

import { createDogFiles, type DogFile } from './dog-files';
import type { EngineContext } from './engine-context';
import { loadHistoryPage, type HistoryPageQuery } from './history';
import type { WindowedCollection } from './history-window';
import { startLiveUpdates, type LiveUpdates } from './live-updates';
import { createNotificationInbox, type NotificationPresenter } from './notification-inbox';
import { createOutbox } from './outbox';
import { loadPreferences, savePreference } from './preferences';
import { createPuller } from './puller';
import { createRecordCache } from './record-cache';
import { updateRecords, type SyncState } from './sync-store';
import type { WriteInput } from './write';
import { createWriteSender } from './write-sender';

/** Keeps one user's records on this phone. It needs neither React nor a native module. */
export interface SyncEngine {
  /** Fills the store from the storage, without a request. */
  load: () => Promise<void>;
  /** Starts or restarts the WebSocket and the polling, or stops them. */
  setLive: (isLive: boolean) => void;
  /** Sends the outbox, pulls and downloads the photos. Resolves to false when the pull failed. */
  synchronize: () => Promise<boolean>;
  /** Resolves once all writes are stored and shown. Rejects, and keeps none, when the storage fails. */
  submitWrites: (...inputs: (WriteInput | null)[]) => Promise<void>;
  /** Resolves to false when the request failed; never rejects. */
  pull: () => Promise<boolean>;
  retryWrite: (writeId: string) => Promise<void>;
  discardWrite: (writeId: string) => Promise<void>;
  dismissNotice: (noticeId: string) => Promise<void>;
  fetchFile: (file: DogFile) => Promise<string>;
  loadHistoryPage: (
    collection: WindowedCollection,
    dogId: string,
    query: HistoryPageQuery,
  ) => Promise<string | null>;
  savePreference: (key: string, value: unknown) => Promise<boolean>;
}

interface SyncEngineOptions {
  transport: ApiTransport;
  presentNotification: NotificationPresenter;
}

export function createSyncEngine(context: EngineContext, options: SyncEngineOptions): SyncEngine {
  const { clock, getToken, reportError, signal, store } = context;
  const cache = createRecordCache(context);
  const dogFiles = createDogFiles(context);
  const inbox = createNotificationInbox(context, options.presentNotification);
  const outbox = createOutbox(context);
  const pull = createPuller(context, { cache, inbox, outbox, onPulled: handlePull });
  const sender = createWriteSender(context, outbox, () => void (liveUpdates?.pull ?? pull)());
  let liveUpdates: LiveUpdates | null = null;
  let refreshingFiles = Promise.resolve();
  signal.addEventListener('abort', () => setLive(false));

  function handlePull(previous: SyncState): void {
    refreshingFiles = dogFiles.refreshFiles(previous.serverDogs);
    if (previous.isOffline) {
      void sender.sendNow();
    }
  }

  function setLive(isLive: boolean): void {
    liveUpdates?.stop();
    liveUpdates = null;
    const token = getToken();
    if (isLive && token) {
      liveUpdates = startLiveUpdates({ clock, transport: options.transport, token, pull });
      void sender.sendNow();
    }
  }

  return {
    pull,
    setLive,
    discardWrite: outbox.discardWrite,
    dismissNotice: outbox.dismissNotice,
    fetchFile: dogFiles.fetchFile,
    loadHistoryPage: (collection, dogId, query) => loadHistoryPage(context, collection, dogId, query),
    savePreference: (key, value) => savePreference(context, key, value),

    async load() {
      try {
        const [cachedState, outboxState, preferences] = await Promise.all([
          cache.load(),
          outbox.load(),
          loadPreferences(context),
          inbox.load(),
        ]);
        updateRecords(store, { ...cachedState, ...outboxState, preferences });
      } catch {
        reportError('Reading the storage failed');
      }
    },

    async synchronize() {
      // The first pull runs beside the sending, so that a slow upload does not hold back other members' changes.
      const [isPulled] = await Promise.all([pull(), sender.sendNow()]);
      const hasUnsettledWrites = store.getState().writes.some((write) => write.status === 'acknowledged');
      const isSettled = !hasUnsettledWrites || (await pull());
      await refreshingFiles;
      return isPulled && isSettled;
    },

    async submitWrites(...inputs) {
      await outbox.addWrites(inputs.filter((input) => input !== null));
      void sender.sendWhenDue();
    },

    async retryWrite(writeId) {
      await outbox.retryWrite(writeId);
      void sender.sendNow();
    },
  };
}

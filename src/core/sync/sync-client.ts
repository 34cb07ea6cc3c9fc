import type { ApiClient } from '@/core/api/api-client';
import type { Services } from '@/core/services';
import { createScopedStorage, type KeyValueStorage } from '@/core/storage';

import type { Clock } from './engine-context';
import type { NotificationPresenter } from './notification-inbox';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import { createSyncStore, type SyncStore } from './sync-store';

/** Lives as long as the app and holds the engine of whoever is signed in. */
export interface SyncClient {
  /** Empty while nobody is signed in. */
  store: SyncStore;
  /** Throws while nobody is signed in. */
  getEngine: () => SyncEngine;
  findEngine: () => SyncEngine | null;
  openUser: (userId: string) => Promise<void>;
  /** Stops the engine and removes everything of `userId` from the phone. */
  removeUser: (userId: string) => Promise<void>;
}

export interface SyncClientOptions {
  api: ApiClient;
  clock: Clock;
  createId: () => string;
  getToken: () => string | null;
  presentNotification: NotificationPresenter;
  services: Pick<Services, 'api' | 'crashReporter' | 'files'>;
  storage: KeyValueStorage;
}

export function createSyncClient(options: SyncClientOptions): SyncClient {
  const { api, clock, createId, getToken, presentNotification, services, storage } = options;
  const store = createSyncStore();
  const reportedMessages = new Set<string>();
  let engine: SyncEngine | null = null;
  let abortController = new AbortController();

  // A failure can repeat with every poll, so each message is reported once a launch.
  function reportError(message: string): void {
    if (!reportedMessages.has(message)) {
      reportedMessages.add(message);
      services.crashReporter.recordError(new Error(message));
    }
  }

  return {
    store,
    findEngine: () => engine,

    getEngine() {
      if (!engine) {
        throw new Error('getEngine was called with no user signed in');
      }
      return engine;
    },

    async openUser(userId) {
      abortController = new AbortController();
      const { signal } = abortController;
      const fileDirectory = getUserDirectory(userId);
      const userStorage = createScopedStorage(storage, `${fileDirectory}/`, signal);
      const { files } = services;
      const newEngine = createSyncEngine(
        {
          api,
          clock,
          createId,
          files,
          fileDirectory,
          getToken,
          reportError,
          signal,
          storage: userStorage,
          store,
        },
        { transport: services.api, presentNotification },
      );
      await newEngine.load();
      engine = newEngine;
    },

    async removeUser(userId) {
      abortController.abort();
      engine = null;
      store.setState(store.getInitialState(), true);
      const userStorage = createScopedStorage(storage, `${getUserDirectory(userId)}/`);
      await userStorage.removeKeys(await userStorage.listKeys(''));
      await services.files.removePath(getUserDirectory(userId));
    },
  };
}

/** The user's directory in the `FileStore`, and the prefix of the user's storage keys. */
function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

import { createApiClient, type ApiClient } from '@/core/api/api-client';
import { createSession, type Session } from '@/core/auth/session';
import type { Services } from '@/core/services';
import { createScopedStorage } from '@/core/storage';
import { createSyncClient, type SyncClient, type SyncClientOptions } from '@/core/sync/sync-client';

/** The app without its screens: what the React tree and the background task share. */
export interface Runtime {
  api: ApiClient;
  session: Session;
  sync: SyncClient;
  /** Resolves once the session and its cache have been read from the storage. */
  ready: Promise<void>;
  /** Keeps the WebSocket open and polls while `isForeground`. */
  setForeground: (isForeground: boolean) => void;
  setConnected: (isConnected: boolean) => void;
  /** Sends the outbox and pulls once, if someone is signed in. */
  synchronize: () => Promise<void>;
}

export interface RuntimeOptions extends Pick<
  SyncClientOptions,
  'clock' | 'createId' | 'presentNotification' | 'storage'
> {
  services: Pick<Services, 'api' | 'crashReporter' | 'files' | 'secureStorage'>;
}

export function createRuntime(options: RuntimeOptions): Runtime {
  const { services, storage } = options;
  const session: Session = createSession({
    secureStorage: services.secureStorage,
    storage: createScopedStorage(storage, 'session/'),
    openUser: (userId) => sync.openUser(userId),
    removeUser: (userId) => sync.removeUser(userId),
  });
  const api = createApiClient({
    transport: services.api,
    getToken: session.getToken,
    onUnauthorized: (error) => void session.handleUnauthorized(error),
  });
  const sync = createSyncClient({ ...options, api, getToken: session.getToken });
  const ready = session.restore();
  let isForeground = false;
  let isConnected = true;
  let liveToken: string | null = null;

  function restartLiveUpdates(): void {
    liveToken = session.getToken();
    // With a connection and a token, the next response decides.
    if (!isConnected || liveToken === null) {
      sync.store.setState({ isOffline: !isConnected });
    }
    sync.findEngine()?.setLive(isForeground);
  }

  session.store.subscribe(() => {
    if (session.getToken() !== liveToken || !isConnected) {
      restartLiveUpdates();
    }
  });

  return {
    api,
    session,
    sync,
    ready,

    setForeground(value) {
      if (value !== isForeground) {
        isForeground = value;
        restartLiveUpdates();
      }
    },

    setConnected(value) {
      if (value !== isConnected) {
        isConnected = value;
        restartLiveUpdates();
      }
    },

    async synchronize() {
      await ready;
      await sync.findEngine()?.synchronize();
    },
  };
}

import type { ApiClient } from '@/core/api/api-client';
import type { FileStore } from '@/core/services';
import type { ScopedStorage } from '@/core/storage';

import type { SyncStore } from './sync-store';

export interface Clock {
  getTime: () => number;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** What the parts of one user's engine share. */
export interface EngineContext {
  api: ApiClient;
  clock: Clock;
  createId: () => string;
  files: FileStore;
  /** The user's directory in `files`. */
  fileDirectory: string;
  /** Null while the token is expired. */
  getToken: () => string | null;
  /** `message` holds no personal data. */
  reportError: (message: string) => void;
  /** Aborts at sign-out. From then on, no part may touch `store`, which the next user gets. */
  signal: AbortSignal;
  storage: ScopedStorage;
  store: SyncStore;
}

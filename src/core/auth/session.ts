import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/core/api/api-error';
import type { Schemas } from '@/core/api/route-types';
import type { SecureStorage } from '@/core/services';
import type { ScopedStorage } from '@/core/storage';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'user';

export type User = Schemas['User'];

const userSchema = z.custom<User>((user) => typeof (user as User | undefined)?.id === 'string');

export interface SessionState {
  /** `loading` lasts until the user's cache has been read; it never waits for a request. */
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  /** The user stays signed in on the phone, with cache and outbox, but nothing syncs until a new sign-in. */
  isTokenExpired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  getToken: () => string | null;
  restore: () => Promise<void>;
  /** Signing in as another user than the current one first removes the current one's data. */
  signIn: (credentials: { token: string; user: User }) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Removes the token and everything of the user from the phone, without a request. */
  clear: () => Promise<void>;
  handleUnauthorized: (error: ApiError) => Promise<void>;
}

interface SessionOptions {
  secureStorage: SecureStorage;
  storage: ScopedStorage;
  openUser: (userId: string) => Promise<void>;
  removeUser: (userId: string) => Promise<void>;
}

const SIGNED_OUT: SessionState = { status: 'signedOut', user: null, isTokenExpired: false };

export function createSession({ secureStorage, storage, openUser, removeUser }: SessionOptions): Session {
  const store = createStore<SessionState>(() => ({ ...SIGNED_OUT, status: 'loading' }));
  let token: string | null = null;
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** Transitions run one after another, so that a sign-out cannot remove what the next sign-in stores. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  async function restore(): Promise<void> {
    // The stored user decides, because the iOS keychain keeps the token through a reinstall.
    const [user] = (await storage.readValues([USER_KEY], userSchema).catch(() => [])).values();
    if (!user) {
      store.setState(SIGNED_OUT);
      return;
    }
    [token] = await Promise.all([secureStorage.getItem(TOKEN_KEY).catch(() => null), openUser(user.id)]);
    store.setState({ status: 'signedIn', user, isTokenExpired: token === null });
  }

  async function clear(): Promise<void> {
    const { user } = store.getState();
    token = null;
    store.setState(SIGNED_OUT);
    // The stored user goes last: after a crash, the session is restored and can be cleared again.
    await Promise.all([user && removeUser(user.id), secureStorage.removeItem(TOKEN_KEY)]);
    await storage.removeKeys([USER_KEY]);
  }

  async function signIn(newToken: string, user: User): Promise<void> {
    const isSameUser = store.getState().user?.id === user.id;
    if (!isSameUser && store.getState().user) {
      await clear();
    }
    await secureStorage.setItem(TOKEN_KEY, newToken);
    await storage.writeValues([[USER_KEY, user]]);
    if (!isSameUser) {
      await openUser(user.id);
    }
    token = newToken;
    store.setState({ status: 'signedIn', user, isTokenExpired: false });
  }

  async function updateUser(user: User): Promise<void> {
    if (store.getState().user?.id === user.id) {
      store.setState({ user });
      await storage.writeValues([[USER_KEY, user]]);
    }
  }

  async function expireToken(): Promise<void> {
    if (token !== null) {
      token = null;
      store.setState({ isTokenExpired: true });
      await secureStorage.removeItem(TOKEN_KEY);
    }
  }

  return {
    store,
    getToken: () => token,
    restore: () => enqueueTransition(restore),
    signIn: (credentials) => enqueueTransition(() => signIn(credentials.token, credentials.user)),
    updateUser: (user) => enqueueTransition(() => updateUser(user)),
    clear: () => enqueueTransition(clear),
    handleUnauthorized: (error) => enqueueTransition(error.code === 'device_revoked' ? clear : expireToken),
  };
}

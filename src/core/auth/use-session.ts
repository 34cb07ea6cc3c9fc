import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useApi } from '@/core/api';
import { createRequiredContext } from '@/core/required-context';

import type { Session, SessionState, User } from './session';

const [SessionContext, useSessionContext] = createRequiredContext<Session>('SessionContext');

export { SessionContext };

export interface SessionActions extends Pick<Session, 'signIn' | 'updateUser'> {
  /** Removes everything of the user from the phone, unsent writes included. Works offline. */
  signOut: () => Promise<void>;
}

export function useSession(): SessionState {
  return useStore(useSessionContext().store);
}

/** For screens behind the sign-in. A screen that is still mounted after sign-out keeps the last user. */
export function useCurrentUser(): User {
  const { user } = useSession();
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) {
    setLastUser(user);
  }
  const currentUser = user ?? lastUser;
  if (!currentUser) {
    throw new Error('useCurrentUser was called with no user signed in');
  }
  return currentUser;
}

export function useSessionActions(): SessionActions {
  const api = useApi();
  const session = useSessionContext();
  return useMemo(
    () => ({
      signIn: session.signIn,
      updateUser: session.updateUser,
      signOut() {
        // Not awaited: without a connection the server's device row expires on its own.
        api.sendRequest({ method: 'post', path: '/auth/sign-out' }).catch(() => undefined);
        return session.clear();
      },
    }),
    [api, session],
  );
}

import { z } from 'zod';

import { isUnreachableError } from '@/core/api';
import type { Runtime } from '@/core/runtime';
import type { Notifications } from '@/core/services';
import { selectPreference, type Preference } from '@/core/sync';

const LAST_REGISTRATION: Preference<string | null> = {
  key: 'push-token-registration',
  schema: z.string().nullable(),
  defaultValue: null,
};

// Enough of the session token's signature to tell two sign-ins apart, and too little to authenticate.
const SESSION_SUFFIX_LENGTH = 8;

/** Registers the device token when it or the sign-in is new, once a pull has reached the server. */
export function startPushTokenRegistration(
  { api, session, sync }: Runtime,
  notifications: Notifications,
): void {
  let checkedSessionToken: string | null = null;

  async function registerToken(): Promise<void> {
    const sessionToken = session.getToken();
    if (sessionToken === null || sessionToken === checkedSessionToken) {
      return;
    }
    checkedSessionToken = sessionToken;
    try {
      const deviceToken = await notifications.getDeviceToken();
      const registration = `${sessionToken.slice(-SESSION_SUFFIX_LENGTH)}:${deviceToken?.token}`;
      if (deviceToken && registration !== selectPreference(sync.store.getState(), LAST_REGISTRATION)) {
        await api.put('/me/push-token', { body: deviceToken });
        await sync.findEngine()?.savePreference(LAST_REGISTRATION.key, registration);
      }
    } catch (error) {
      if (isUnreachableError(error)) {
        checkedSessionToken = null;
      }
    }
  }

  sync.store.subscribe(({ lastPull }, previous) => {
    if (lastPull !== previous.lastPull) {
      void registerToken();
    }
  });
}

import { isUnreachableError } from '@/core/api';
import type { Runtime } from '@/core/runtime';
import type { Notifications } from '@/core/services';

/** Registers the device token once per launch and sign-in, after a pull has shown that the server is reachable. */
export function startPushTokenRegistration(
  { api, session, sync }: Runtime,
  notifications: Notifications,
): void {
  let registeredSessionToken: string | null = null;

  async function registerToken(): Promise<void> {
    const sessionToken = session.getToken();
    if (sessionToken === null || sessionToken === registeredSessionToken) {
      return;
    }
    registeredSessionToken = sessionToken;
    try {
      const deviceToken = await notifications.getDeviceToken();
      if (deviceToken) {
        await api.put('/me/push-token', { body: deviceToken });
      }
    } catch (error) {
      if (isUnreachableError(error)) {
        registeredSessionToken = null;
      }
    }
  }

  sync.store.subscribe(({ lastPull }, previous) => {
    if (lastPull !== previous.lastPull) {
      void registerToken();
    }
  });
}

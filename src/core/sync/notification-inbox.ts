import { z } from 'zod';

import type { EngineContext } from './engine-context';
import type { SyncNotification } from './records';

const KEY = 'presented-notification-ids';

export type NotificationPresenter = (notification: SyncNotification) => Promise<void>;

/** The server repeats a notification until a pull acknowledges it; the inbox presents each one once. */
export interface NotificationInbox {
  load: () => Promise<void>;
  getPresentedIds: () => SyncNotification['id'][];
  receiveNotifications: (notifications: SyncNotification[]) => Promise<void>;
}

export function createNotificationInbox(
  { reportError, signal, storage }: EngineContext,
  presentNotification: NotificationPresenter,
): NotificationInbox {
  let presentedIds: SyncNotification['id'][] = [];

  return {
    getPresentedIds: () => presentedIds,

    async load() {
      [presentedIds = []] = (await storage.readValues([KEY], z.array(z.string()))).values();
    },

    async receiveNotifications(notifications) {
      presentedIds = presentedIds.filter((id) =>
        notifications.some((notification) => notification.id === id),
      );
      for (const notification of notifications) {
        if (signal.aborted || presentedIds.includes(notification.id)) {
          continue;
        }
        try {
          await presentNotification(notification);
          presentedIds = [...presentedIds, notification.id];
          await storage.writeValues([[KEY, presentedIds]]);
        } catch {
          reportError(`Presenting a notification failed with kind=${notification.kind}`);
        }
      }
    },
  };
}

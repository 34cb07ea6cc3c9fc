import type { Notifications } from '@/core/services';

import type { FakeDevice } from '../device';

import { createPermissionGate, getPermissionStatus } from './permission-gate';

export function createFakeNotifications(device: FakeDevice): Notifications {
  return {
    ...createPermissionGate(device, 'notifications'),

    async dismissNotifications(shouldDismiss) {
      const presentedNotifications = device.state.presentedNotifications.filter(
        ({ id }) => !shouldDismiss(id),
      );
      device.store.setState({ presentedNotifications });
    },

    async getDeviceToken() {
      const token = device.state.deviceToken;
      return token === null ? null : { token, platform: 'android' };
    },

    openExactAlarmSettings: device.state.hasExactAlarmSwitch
      ? async () => device.appendToLog('openedSettings', 'alarm')
      : null,

    async presentNotification(content) {
      if (getPermissionStatus(device, 'notifications') === 'granted') {
        device.appendToLog('presentedNotifications', content);
      }
    },

    async replaceScheduledNotifications(notifications) {
      const pendingIds = new Set(device.state.scheduledNotifications.map(({ id }) => id));
      const scheduledNotifications = notifications.filter(
        ({ id, fireAt }) => fireAt > new Date() || pendingIds.has(id),
      );
      device.store.setState({ scheduledNotifications });
    },

    subscribeToTaps(listener) {
      device.tapListeners.add(listener);
      return () => device.tapListeners.delete(listener);
    },
  };
}

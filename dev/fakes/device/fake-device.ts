import { createStore } from 'zustand/vanilla';

import { INITIAL_DEVICE_STATE, type DeviceLog, type DeviceSettings, type DeviceState } from './device-state';

/** The state behind every fake service, and the control surface of tests. */
export class FakeDevice {
  readonly backgroundTasks: (() => Promise<void>)[] = [];
  readonly tapListeners = new Set<(path: string) => void>();
  readonly store = createStore<DeviceState>(() => INITIAL_DEVICE_STATE);

  constructor(settings: Partial<DeviceSettings> = {}) {
    this.configure(settings);
  }

  get state(): DeviceState {
    return this.store.getState();
  }

  configure(settings: Partial<DeviceSettings>): void {
    this.store.setState({ ...settings, permissions: { ...this.state.permissions, ...settings.permissions } });
  }

  appendToLog<Key extends keyof DeviceLog>(key: Key, entry: DeviceLog[Key][number]): void {
    this.store.setState({ [key]: [...this.state[key], entry] });
  }

  tapNotification({ path }: { path: string }): void {
    this.tapListeners.forEach((listener) => listener(path));
  }

  async runBackgroundTask(): Promise<void> {
    await Promise.all(this.backgroundTasks.map((task) => task()));
  }

  /** Presents the scheduled notifications whose `fireAt` has passed, as the operating system does. */
  deliverDueNotifications(): void {
    const now = new Date();
    for (const { fireAt, ...content } of this.state.scheduledNotifications) {
      if (fireAt <= now) {
        const scheduledNotifications = this.state.scheduledNotifications.filter(
          ({ id }) => id !== content.id,
        );
        this.store.setState({ scheduledNotifications });
        this.appendToLog('presentedNotifications', content);
      }
    }
  }
}

declare global {
  interface Window {
    /** Read once, when the dev entry loads in a browser. */
    fakeDeviceSettings?: Partial<DeviceSettings>;
    fakeDevice: FakeDevice;
  }
}

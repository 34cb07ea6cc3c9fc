import type { BrowserContext, Page } from '@playwright/test';

import type { DeviceSettings, DeviceState } from '../../dev/fakes/device';

/** Sets the device of every later page load. Banners and share sheets are hidden unless `settings` shows them. */
export async function presetDevice(target: BrowserContext | Page, settings: Partial<DeviceSettings> = {}) {
  await target.addInitScript((preset) => {
    window.fakeDeviceSettings = { isSystemUiVisible: false, ...window.fakeDeviceSettings, ...preset };
  }, settings);
}

/** Changes the device of the loaded page, until its next load. */
export async function configureDevice(page: Page, settings: Partial<DeviceSettings>) {
  await page.evaluate((changes) => window.fakeDevice.configure(changes), settings);
}

export function readDevice<Key extends keyof DeviceState>(page: Page, key: Key) {
  return page.evaluate((name) => window.fakeDevice.state[name as Key], key) as Promise<DeviceState[Key]>;
}

export async function tapNotification(page: Page, notification: { path: string }) {
  await page.evaluate((path) => window.fakeDevice.tapNotification({ path }), notification.path);
}

/** Simulates the return from another app: React Native Web maps `visibilitychange` to an AppState change. */
export async function returnToForeground(page: Page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Gives the page the status bar and home indicator insets of a phone with a notch. */
export async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

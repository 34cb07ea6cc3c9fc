import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/fakes/device';

import { ApiClient, generateEmail } from './api-client';
import { presetDevice } from './fake-device';
import type { Mailbox } from './mailbox';

export interface PhoneOptions extends BrowserContextOptions {
  device?: Partial<DeviceSettings>;
  /** The phone's clock runs on from this instant. Without it, the phone has the real time. */
  time?: Date;
}

export interface Phone {
  context: BrowserContext;
  page: Page;
}

export interface SignedInPhone extends Phone {
  email: string;
  userId: string;
  /** Uses the phone's own token. */
  api: ApiClient;
}

export interface Account {
  /** The display name of a new account. */
  name?: string;
  /** The address of an existing account. */
  email?: string;
}

/** Opens a fresh install. Its page is blank until the first `goto`. */
export async function openPhone(browser: Browser, options: PhoneOptions): Promise<Phone> {
  const { device, time, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    ...contextOptions,
  });
  await presetDevice(context, { isPasskeySupported: false, ...device });
  if (time) {
    await context.clock.setSystemTime(time);
  }
  return { context, page: await context.newPage() };
}

/** Signs in through the app's own screens, in either language, and waits for the tabs. */
export async function signIn(phone: Phone, mailbox: Mailbox, account: Account): Promise<SignedInPhone> {
  const { page } = phone;
  const { name = 'Anna', email = generateEmail(name) } = account;

  await page.goto('/');
  await page.getByRole('textbox', { name: /mail/i }).fill(email);
  await page.keyboard.press('Enter');
  const verification = page.waitForResponse('**/auth/verify');
  await page.getByRole('textbox', { name: /code/i }).fill(await mailbox.readCode(email));
  const { token, user } = await (await verification).json();
  if (!user.display_name) {
    await page.getByRole('textbox', { name: /name/i }).fill(name);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('tablist').waitFor();

  return { ...phone, email, userId: user.id, api: new ApiClient(new URL(page.url()).origin, token) };
}

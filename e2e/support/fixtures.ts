import { test as base, expect } from '@playwright/test';

import { openPhone, signIn, type Account, type Phone, type PhoneOptions, type SignedInPhone } from './phone';
import { TestServer } from './test-server';

interface TestFixtures {
  /** Options of every phone in the test; the screenshot projects vary them. */
  phoneDefaults: PhoneOptions;
  /** Opens a fresh install whose clock equals the server's. An uncaught error in it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Opens a fresh install and signs in, as a new user unless `email` is given. */
  openSignedInPhone: (options?: PhoneOptions & Account) => Promise<SignedInPhone>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, provide, { parallelIndex }) => {
      const server = new TestServer(parallelIndex);
      await server.setUp();
      await provide(server);
      await server.tearDown();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  phoneDefaults: [{}, { option: true }],

  openPhone: async ({ browser, server, phoneDefaults }, provide) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const phoneOptions = { baseURL: server.url, time: server.getTime(), ...phoneDefaults, ...options };
      const phone = await openPhone(browser, phoneOptions);
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    // A test may have stopped the server.
    await server.start();
    expect(uncaughtErrors).toEqual([]);
  },

  openSignedInPhone: async ({ openPhone, server }, provide) => {
    await provide(async ({ name, email, ...options } = {}) =>
      signIn(await openPhone(options), server.mailbox, { name, email }),
    );
  },
});

export { expect };

import { generateEmail } from '../support/api-client';

import { test } from './fixtures';

test('sign-up', async ({ openPhone, server, capture, localize }) => {
  const { page } = await openPhone({ device: { isPasskeySupported: true } });
  const email = generateEmail('Anna');
  await page.goto('/');
  const emailField = page.getByRole('textbox');
  await emailField.waitFor();
  await capture(page, 'auth-welcome');

  await emailField.fill(email);
  await page.keyboard.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  const code = await server.mailbox.readCode(email);
  await codeField.fill(code.slice(0, 4));
  await capture(page, 'auth-code');

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'auth-code-error');

  await codeField.fill(code);
  const skipButton = page.getByRole('button', { name: localize('Not now', 'Jetzt nicht') });
  await skipButton.waitFor();
  await capture(page, 'auth-passkey-offer');

  await skipButton.click();
  await page.getByRole('textbox').fill('Anna');
  await capture(page, 'auth-name');
});

test('signing in again', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone();
  await page.route('**/api/v1/**', (route) =>
    route.continue({ headers: { authorization: 'Bearer expired' } }),
  );
  await page.reload();
  await page.getByRole('button', { name: /sign in|anmelden/i }).click();
  await page.getByRole('button', { name: localize('Send me a code', 'Code senden') }).waitFor();
  await capture(page, 'auth-sign-in-again');
});

test('an invite link without a connection', async ({ openPhone, capture }) => {
  const { page } = await openPhone();
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.goto('/invite/K7M4QX');
  await page.getByRole('textbox').fill(generateEmail('Mia'));
  await capture(page, 'auth-welcome-invited');

  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
  await capture(page, 'auth-welcome-offline');
});

import type { Page } from '@playwright/test';

import { generateEmail } from './support/api-client';
import { expect, test } from './support/fixtures';
import type { Mailbox } from './support/mailbox';
import { addVirtualAuthenticator } from './support/passkeys';

async function confirmAddress(page: Page, mailbox: Mailbox, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await mailbox.readCode(email));
}

async function enterName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('acceptance 1: a new user confirms the e-mail code and sees the empty Dog List', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone();
  await page.goto('/');

  await confirmAddress(page, server.mailbox, generateEmail('Anna'));
  await enterName(page, 'Anna');

  await expect(page.getByText('Add your first dog')).toBeVisible();
});

test('acceptance 10: a German device shows German labels from the launch on', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone({ locale: 'de-DE' });
  const email = generateEmail('Anna');
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Registrieren oder anmelden' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-Mail-Adresse' }).fill(email);
  await page.getByRole('button', { name: 'Code senden' }).click();
  await page.getByRole('textbox', { name: 'Anmeldecode' }).fill(await server.mailbox.readCode(email));
  await page.getByRole('textbox', { name: 'Dein Name' }).fill('Anna');
  await page.getByRole('button', { name: 'Weiter' }).click();

  await expect(page.getByText(/ersten Hund/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Hunde', 'Kalender', 'Tierärzte', 'Einstellungen']);
  await page.getByRole('tab', { name: 'Einstellungen' }).click();
  await expect(page.getByRole('button', { name: 'Konto löschen' })).toBeVisible();
});

test('an invite link survives the sign-up and a restart during it', async ({ openPhone, server }) => {
  const owner = await server.createUser('Anna');
  const dog = await owner.createDog();
  const { code } = await owner.create<{ code: string }>(`/dogs/${dog.id}/invites`, {});
  const { page } = await openPhone();

  await page.goto(`/invite/${code}`);
  await expect(page.getByText('You’re invited to a pack.')).toBeVisible();
  await page.goto('/');
  await confirmAddress(page, server.mailbox, generateEmail('Ben'));
  await enterName(page, 'Ben');
  await page.getByRole('button', { name: 'Join the pack' }).click();

  await expect(page.getByRole('heading', { name: 'Bruno' }).first()).toBeVisible();
  await expect(page).toHaveURL(`/dogs/${dog.id}`);
});

test('a passkey from the sign-up signs in with one tap, until it is removed', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone({ device: { isPasskeySupported: true } });
  await addVirtualAuthenticator(page);
  const signOut = async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  };
  await page.goto('/');
  await confirmAddress(page, server.mailbox, generateEmail('Anna'));
  await page.getByRole('button', { name: 'Create a passkey' }).click();
  await enterName(page, 'Anna');
  await signOut();

  await page.getByRole('button', { name: 'Use a passkey' }).click();
  await expect(page.getByText('Add your first dog')).toBeVisible();

  await page.goto('/settings/passkeys');
  await page.getByRole('button', { name: /^Remove the passkey/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No passkey yet')).toBeVisible();
  await page.goto('/');
  await signOut();
  await page.getByRole('button', { name: 'Use a passkey' }).click();
  await expect(page.getByText('That passkey was removed from its account.')).toBeVisible();
});

test('after an expired token, a queued entry syncs once the user has signed in again', async ({
  openSignedInPhone,
  server,
}) => {
  const { page, api, email } = await openSignedInPhone();
  const dog = await api.createDog();
  await expect(page.getByText('Bruno')).toBeVisible();
  // The server treats a token that it cannot verify as expired.
  await page.route('**/api/v1/**', (route, request) => {
    const isOldToken = request.headers().authorization === `Bearer ${api.token}`;
    return route.continue(
      isOldToken ? { headers: { ...request.headers(), authorization: 'Bearer expired' } } : {},
    );
  });

  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: 'Water' }).click();
  await page.getByRole('button', { name: /Sign in/ }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await server.mailbox.readCode(email));

  await expect(page).toHaveURL(`/dogs/${dog.id}`);
  await expect.poll(async () => (await api.list(`/dogs/${dog.id}/feedings`)).length).toBe(1);
});

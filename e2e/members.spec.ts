import type { Page } from '@playwright/test';

import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';

async function shareInviteLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Share invite link' }).click();
  const [sharedItem] = await readDevice(page, 'sharedItems');
  return /http\S+/.exec(sharedItem?.kind === 'text' ? sharedItem.text : '')![0];
}

test('acceptance 4: a second user joins by code and becomes a caregiver', async ({ openSignedInPhone }) => {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const dog = await anna.api.createDog();
  await anna.page.goto(`/dogs/${dog.id}/pack`);
  await anna.page.getByRole('button', { name: 'Invite someone' }).click();
  const codeLabel = await anna.page.getByRole('img', { name: /^Invite code/ }).getAttribute('aria-label');

  await ben.page.getByRole('button', { name: 'I have an invite code' }).click();
  await ben.page.getByRole('textbox', { name: 'Invite code' }).fill(codeLabel!.split(':')[1]!.toLowerCase());
  await ben.page.getByRole('button', { name: 'Join the pack' }).click();

  await expect(ben.page.getByRole('heading', { name: 'Bruno' }).first()).toBeVisible();
  await ben.page.getByRole('button', { name: 'Pack', exact: true }).click();
  await expect(ben.page.getByText('Ben (you)').locator('..')).toContainText('Caregiver');
  await expect(anna.page.getByRole('button', { name: 'Ben Caregiver' })).toBeVisible();
  await expect(anna.page.getByRole('button', { name: 'Invite someone' })).toBeVisible();
});

test('one link brings a sitter to both dogs', async ({ openSignedInPhone }) => {
  const [anna, mia] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Mia' })]);
  const dog = await anna.api.createDog();
  await anna.api.createDog({ name: 'Luna' });
  await anna.page.goto(`/dogs/${dog.id}/pack`);
  await anna.page.getByRole('button', { name: 'Invite a sitter' }).click();
  await anna.page.getByRole('switch', { name: 'Also for Luna' }).click();
  await anna.page.getByRole('button', { name: 'Create invite' }).click();

  await mia.page.goto(await shareInviteLink(anna.page));
  await expect(mia.page.getByText('Bruno and Luna')).toBeVisible();
  await mia.page.getByRole('button', { name: 'Join the pack' }).click();

  await expect(mia.page.getByRole('group', { name: 'Bruno' })).toBeVisible();
  await expect(mia.page.getByRole('group', { name: 'Luna' })).toBeVisible();
});

test('a removed member’s phone loses the dog at once', async ({ openSignedInPhone }) => {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  await expect(ben.page.getByText('Bruno')).toBeVisible();

  await anna.page.goto(`/dogs/${dog.id}/pack`);
  await anna.page.getByRole('button', { name: 'Ben Caregiver' }).click();
  await anna.page.getByRole('button', { name: 'Remove from the pack' }).click();
  await anna.page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(ben.page.getByText('Add your first dog')).toBeVisible();
  await expect.poll(() => ben.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bruno');
});

test('the shared link of a sitter’s invite opens a page with its code', async ({
  openSignedInPhone,
  server,
}) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/pack`);
  await page.getByRole('button', { name: 'Invite a sitter' }).click();
  await page.getByRole('button', { name: 'Create invite' }).click();
  await expect(page.getByText('Caregiver until 22 January')).toBeVisible();
  const url = await shareInviteLink(page);

  // Without the proxy, which opens the app for this path as a phone with Rudel does.
  await page.goto(url.replace(server.url, server.apiUrl));

  await expect(page.getByText(url.slice(-6))).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Rudel' })).toBeVisible();
});

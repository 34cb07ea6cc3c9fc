import type { Page } from '@playwright/test';

import type { Schemas } from './support/api-client';
import { configureDevice, returnToForeground } from './support/fake-device';
import { expect, test } from './support/fixtures';

async function openProfileForm(page: Page) {
  await page.getByRole('button', { name: 'Open Bruno' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
}

async function takePhoto(page: Page) {
  await page.getByRole('button', { name: 'Take the photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
}

test('acceptance 2: a new dog’s card shows 0 % for the week', async ({ openSignedInPhone }) => {
  const { page, api } = await openSignedInPhone();

  await page.getByRole('button', { name: 'Add a dog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bruno');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('textbox', { name: 'Daily activity goal' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Choose routines' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('group', { name: 'Bruno' }).getByRole('progressbar')).toHaveText('0%');
  await expect
    .poll(() => api.list('/dogs'))
    .toMatchObject([{ name: 'Bruno', daily_activity_goal_min: 45, time_zone: 'Europe/Berlin' }]);
});

test('acceptance 11: only the owner has the delete option', async ({ openSignedInPhone }) => {
  const owner = await openSignedInPhone({ name: 'Anna' });
  const caregiver = await openSignedInPhone({ name: 'Ben' });
  const dog = await owner.api.createDog();
  await owner.api.shareDog(dog.id, caregiver.api);

  await openProfileForm(owner.page);
  await openProfileForm(caregiver.page);

  await expect(owner.page.getByRole('button', { name: 'Delete Bruno' })).toBeVisible();
  await expect(caregiver.page.getByRole('textbox', { name: 'Name' })).toHaveValue('Bruno');
  await expect(caregiver.page.getByRole('button', { name: /Delete/ })).toHaveCount(0);
});

test('an allergy added offline joins one that another member added', async ({
  openSignedInPhone,
  server,
}) => {
  const { page, context, api } = await openSignedInPhone();
  const caregiverApi = await server.createUser('Ben');
  const dog = await api.createDog();
  await api.shareDog(dog.id, caregiverApi);
  await openProfileForm(page);

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Allergies' }).fill('Penicillin');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await caregiverApi.request('PATCH', `/dogs/${dog.id}`, { add_allergies: ['Chicken'] });
  await context.setOffline(false);

  await expect.poll(() => api.list('/dogs')).toMatchObject([{ allergies: ['Chicken', 'Penicillin'] }]);
});

test('a photo can be taken after the camera is allowed in the system settings', async ({
  openSignedInPhone,
}) => {
  const { page, api } = await openSignedInPhone({ device: { permissions: { camera: 'denied' } } });
  await api.createDog();
  await openProfileForm(page);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).click();

  await configureDevice(page, { permissions: { camera: 'granted' } });
  await returnToForeground(page);
  await takePhoto(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(async () => (await api.list<Schemas['Dog']>('/dogs'))[0].photo_path).not.toBeNull();
});

test('an archived dog is listed apart and can be restored', async ({ openSignedInPhone }) => {
  const { page, api } = await openSignedInPhone();
  await api.createDog();
  await openProfileForm(page);

  await page.getByRole('button', { name: 'Archive Bruno' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect.poll(() => api.list('/dogs')).toMatchObject([{ archived_at: expect.any(String) }]);
  await page.getByRole('button', { name: /Bruno Since 15 Jan 2027/ }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByRole('button', { name: 'Meal', exact: true })).toBeVisible();
  await expect.poll(() => api.list('/dogs')).toMatchObject([{ archived_at: null }]);
});

import type { Page } from '@playwright/test';

import type { ApiClient } from './support/api-client';
import { readDevice, tapNotification } from './support/fake-device';
import { expect, test } from './support/fixtures';

const DINNER = { title: 'Dinner', category: 'feeding', due_at: '2027-01-15T19:00:00+01:00' };

async function createDinner(api: ApiClient) {
  const dog = await api.createDog();
  const task = await api.create(`/dogs/${dog.id}/tasks`, DINNER);
  return { dogId: dog.id, taskPath: `/dogs/${dog.id}/tasks/${task.id}` };
}

async function readReminderTitles(page: Page) {
  return (await readDevice(page, 'scheduledNotifications')).map(({ title }) => title);
}

test("the owner's completion withdraws the reminder on both phones", async ({ openSignedInPhone }) => {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const { dogId, taskPath } = await createDinner(anna.api);
  await anna.api.shareDog(dogId, ben.api);
  await expect.poll(() => readReminderTitles(ben.page)).toEqual(['Bruno: Dinner']);

  await anna.page.goto(taskPath);
  await anna.page.getByRole('button', { name: 'Mark as done' }).click();

  await expect.poll(() => readReminderTitles(ben.page)).toEqual([]);
  expect(await readReminderTitles(anna.page)).toEqual([]);
});

test('a reminder fires without a network, and a tap opens its task', async ({ openSignedInPhone }) => {
  const { api, context, page } = await openSignedInPhone();
  const { taskPath } = await createDinner(api);
  await expect.poll(() => readReminderTitles(page)).toEqual(['Bruno: Dinner']);
  await context.setOffline(true);

  await context.clock.setSystemTime(DINNER.due_at);
  await expect.poll(() => readDevice(page, 'presentedNotifications')).toHaveLength(1);
  const [reminder] = await readDevice(page, 'presentedNotifications');
  await tapNotification(page, reminder!);

  await expect(page).toHaveURL(taskPath);
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeVisible();
});

test('the Dashboard asks for the permission once there is a task', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone({
    device: { permissions: { notifications: 'undetermined' } },
  });
  const { dogId } = await createDinner(api);
  await page.goto(`/dogs/${dogId}`);

  await page.getByRole('button', { name: 'Turn on reminders' }).click();

  await expect.poll(() => readReminderTitles(page)).toEqual(['Bruno: Dinner']);
});

test('a muted category stays muted after a restart', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const { dogId } = await createDinner(api);
  await api.create(`/dogs/${dogId}/tasks`, { ...DINNER, title: 'Brushing', category: 'other' });
  await page.goto('/settings/notifications');

  await page.getByRole('switch', { name: 'Feeding' }).click();
  await page.reload();

  await expect.poll(() => readReminderTitles(page)).toEqual(['Bruno: Brushing']);
});

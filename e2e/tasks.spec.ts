import type { Route } from '@playwright/test';

import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';

const BREAKFAST = { title: 'Breakfast', due_at: '2027-01-15T10:00:00+01:00' };

test("acceptance 5: the owner sees the caregiver's completion and gets a push", async ({
  openSignedInPhone,
}) => {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  await anna.api.createTask(dog.id, BREAKFAST);
  await anna.page.goto(`/dogs/${dog.id}`);
  const ownerCheckbox = anna.page.getByRole('checkbox', { name: /Breakfast/ });
  await expect(ownerCheckbox).not.toBeChecked();

  await ben.page.getByRole('checkbox', { name: /Breakfast/ }).click();

  await expect(anna.page.getByRole('button', { name: /Breakfast 10:00.*Done by Ben/ })).toBeVisible({
    timeout: 10_000,
  });
  await expect(ownerCheckbox).toBeChecked();
  const readPushes = async () =>
    (await readDevice(anna.page, 'presentedNotifications')).filter((push) =>
      JSON.stringify(push).includes('Breakfast'),
    );
  await expect.poll(readPushes).toMatchObject([{ body: expect.stringContaining('Ben') }]);
});

test('an earlier offline completion wins, and the task shows both', async ({ openSignedInPhone }) => {
  const [anna, ben] = await Promise.all([
    openSignedInPhone(),
    openSignedInPhone({ name: 'Ben', time: new Date('2027-01-15T07:02:00+01:00') }),
  ]);
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  const task = await anna.api.createTask(dog.id, BREAKFAST);
  await ben.page.getByRole('checkbox', { name: /Breakfast/ }).waitFor();
  await ben.context.setOffline(true);
  await ben.page.getByRole('checkbox', { name: /Breakfast/ }).click();
  await anna.page.goto(`/dogs/${dog.id}/tasks/${task.id}`);
  await anna.page.getByRole('button', { name: 'Mark as done' }).click();
  const readTask = async () => (await anna.api.pull()).dogs[0].records.tasks![0];
  await expect.poll(async () => (await readTask()).done_by_id).toBe(anna.userId);

  await ben.context.setOffline(false);

  await expect(anna.page.getByText(/^Done by (Anna|Ben)$/)).toHaveText(['Done by Ben', 'Done by Anna']);
  expect((await readTask()).done_by_id).toBe(ben.userId);
});

test('a completed task shows before any response and never flickers', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.createTask(dog.id, BREAKFAST);
  await page.goto(`/dogs/${dog.id}`);
  const checkbox = page.getByRole('checkbox', { name: /Breakfast/ });
  const checkedStates = await checkbox.evaluateHandle((element) => {
    const states: (string | null)[] = [];
    const observer = new MutationObserver(() => states.push(element.getAttribute('aria-checked')));
    observer.observe(element, { attributeFilter: ['aria-checked'] });
    return states;
  });
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/complete', resolve));

  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await (await heldRequest).continue();
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('/outbox/')));

  expect(await checkedStates.jsonValue()).toEqual(['true']);
  await expect(checkbox).toBeChecked();
});

test('a member in New York sees the local time beside the time at home', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone({
    timezoneId: 'America/New_York',
    time: new Date('2027-03-17T12:00:00Z'),
  });
  const dog = await api.createDog();
  await api.createTask(dog.id, { title: 'Dinner', due_at: '2027-03-17T18:00:00Z' });

  await page.goto(`/dogs/${dog.id}`);

  await expect(page.getByRole('button', { name: /Dinner 14:00.*19:00 at home/ })).toBeVisible();
});

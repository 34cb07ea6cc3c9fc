import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function logMealAt(page: Page, time: string) {
  await page.getByRole('button', { name: 'Meal', exact: true }).click();
  await page.getByRole('button', { name: /^Time, / }).click();
  await page.getByTestId('date-picker').fill(time);
  await page.getByRole('button', { name: 'Save meal' }).click();
}

test("acceptance 3: a meal logged at 08:00 shows on the Dashboard with the user's name", async ({
  openSignedInPhone,
}) => {
  const { api, page } = await openSignedInPhone({ name: 'Anna' });
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}`);

  await logMealAt(page, '08:00');

  await expect(page.getByRole('button', { name: /Meal 08:00.*Anna/ })).toBeVisible();
  await expect.poll(() => api.list(`/dogs/${dog.id}/feedings`)).toMatchObject([{ kind: 'meal' }]);
});

test('a meal replaces its feeding task on the Dashboard until it is deleted', async ({
  openSignedInPhone,
}) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.createTask(dog.id, { title: 'Breakfast', due_at: '2027-01-15T07:30:00+01:00' });
  const listTasks = () => api.list(`/dogs/${dog.id}/tasks`);
  const taskCheckbox = page.getByRole('checkbox', { name: /Breakfast/ });
  await page.goto(`/dogs/${dog.id}`);
  await taskCheckbox.waitFor();

  await logMealAt(page, '08:00');
  await expect.poll(listTasks).toMatchObject([{ state: 'done' }]);
  await expect(taskCheckbox).toBeHidden();
  await page.getByRole('button', { name: /Meal 08:00/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(taskCheckbox).not.toBeChecked();
  await expect.poll(listTasks).toMatchObject([{ state: 'open' }]);
});

test('an entry older than the synced window loads and can be edited', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const feedingsPath = `/dogs/${dog.id}/feedings`;
  await api.create(feedingsPath, { kind: 'meal', amount: 150, at: '2026-06-01T08:00:00+02:00' });
  await page.goto(`/dogs/${dog.id}/feeding`);

  await page.getByRole('button', { name: /Meal 08:00/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('162,5');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect.poll(() => api.list(feedingsPath)).toMatchObject([{ amount: 162.5 }]);
  await expect(page.getByText('Anna · 162.5 g')).toBeVisible();
});

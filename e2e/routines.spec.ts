import type { Schemas } from './support/api-client';
import { expect, test } from './support/fixtures';

test('a routine saved offline shows as pending and gets its tasks after sync', async ({
  openSignedInPhone,
}) => {
  const { api, context, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/routines`);
  await page.getByRole('button', { name: 'Add routine' }).click();
  await context.setOffline(true);

  await page.getByRole('textbox', { name: 'Name' }).fill('Lunch');
  await page.getByRole('button', { name: 'Time, 08:00' }).click();
  await page.getByTestId('date-picker').fill('12:30');
  await page.getByRole('button', { name: 'Save' }).click();
  const row = page.getByRole('button', { name: /Lunch/ });
  await expect(row).toContainText('Takes effect after the next sync');
  await context.setOffline(false);

  await expect(row).toContainText('Next: Today');
  expect(await api.list(`/dogs/${dog.id}/tasks`)).toHaveLength(31);
});

test('templates become routines with their tasks', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/routines`);
  await page.getByRole('button', { name: 'Choose from templates' }).click();

  await page.getByRole('checkbox', { name: 'Deworming' }).click();
  await page.getByRole('button', { name: 'Add 3 routines' }).click();

  await expect(page.getByRole('button', { name: /Dinner/ })).toContainText('Next: Today');
  await expect(page.getByRole('button', { name: /Deworming/ })).toContainText('Next: Tomorrow');
});

test('pausing removes the tasks, and resuming brings them back', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const fields = { title: 'Dinner', category: 'feeding', rrule: 'FREQ=DAILY', time: '18:00' };
  await api.create<Schemas['Routine']>(`/dogs/${dog.id}/routines`, fields);
  await page.goto(`/dogs/${dog.id}/routines`);

  for (const expectedTaskCount of [0, 31]) {
    await page.getByRole('button', { name: /Dinner/ }).click();
    await page.getByRole('switch', { name: /Paused/ }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect.poll(() => api.list(`/dogs/${dog.id}/tasks`)).toHaveLength(expectedTaskCount);
  }
});

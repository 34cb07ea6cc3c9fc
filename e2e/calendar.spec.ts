import type { Schemas } from './support/api-client';
import { expect, test } from './support/fixtures';

test('a one-off task is added, moved and deleted', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const listTasks = () => api.list<Schemas['Task']>(`/dogs/${dog.id}/tasks`);
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('radio', { name: /20 January/ }).click();
  await pressButton('Add a task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Grooming');
  await pressButton('Save');
  await expect
    .poll(listTasks)
    .toMatchObject([{ title: 'Grooming', due_on: '2027-01-20', due_time: '09:00:00' }]);

  await pressButton(/^Grooming 09:00/);
  await pressButton('Edit task');
  await page.getByRole('switch', { name: 'All day' }).click();
  await pressButton('Save');
  await expect.poll(listTasks).toMatchObject([{ due_on: '2027-01-20', due_time: null }]);

  await pressButton('Edit task');
  await pressButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect.poll(listTasks).toEqual([]);
});

test('a tap marks a task done, and Undo reopens it', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone({ name: 'Anna' });
  const path = `/dogs/${(await api.createDog()).id}/tasks`;
  await api.create(path, { title: 'Dinner', category: 'feeding', due_at: '2027-01-15T18:00:00+01:00' });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('checkbox', { name: /^Dinner/ }).click();
  await expect.poll(() => api.list(path)).toMatchObject([{ state: 'done' }]);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('checkbox', { name: /^Dinner/ })).not.toBeChecked();
  await expect.poll(() => api.list(path)).toMatchObject([{ state: 'open' }]);
});

test('due dates beyond the horizon have markers', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.create(`/dogs/${dog.id}/routines`, {
    title: 'Deworming',
    category: 'prevention',
    rrule: 'FREQ=MONTHLY;INTERVAL=3',
    starts_on: '2026-12-10',
    time: '09:00',
  });
  await api.create(`/dogs/${dog.id}/vaccinations`, {
    name: 'Rabies',
    given_on: '2026-03-10',
    due_on: '2027-03-10',
  });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: /10 March, Prevention/ }).click();

  await expect(page.getByRole('button', { name: /Rabies\s*Vaccination due/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Deworming 09:00\s*Next due/ })).toBeVisible();
});

test('a month older than the cache loads from the server', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.create(`/dogs/${dog.id}/feedings`, { kind: 'snack', at: '2026-11-01T15:00:00+01:00' });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByText('Snack 15:00')).toBeVisible();
});

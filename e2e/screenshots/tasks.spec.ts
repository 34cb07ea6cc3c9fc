import { expect, test } from './fixtures';

test('task screen', async ({ openSignedInPhone, server, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const ben = await server.createUser('Ben');
  const dog = await api.createDog();
  await api.shareDog(dog.id, ben);
  const title = localize('Joint tablet', 'Gelenktablette');
  const task = await api.createTask(dog.id, {
    title,
    category: 'medication',
    due_at: '2027-01-15T09:00:00+01:00',
  });
  const taskPath = `/dogs/${dog.id}/tasks/${task.id}`;
  await page.goto(taskPath);
  await page.getByRole('heading', { name: title }).waitFor();
  await capture(page, 'task-overdue');

  const dose = localize('1 tablet', '1 Tablette');
  await api.create(`${taskPath}/complete`, { dose, done_at: '2027-01-15T09:10:00+01:00' });
  await ben.create(`${taskPath}/complete`, { dose, done_at: '2027-01-15T09:02:00+01:00' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'task-double-dose');

  await api.request('DELETE', taskPath);
  await page.getByRole('heading', { name: localize('no longer here', 'nicht mehr') }).waitFor();
  await capture(page, 'task-unavailable');
});

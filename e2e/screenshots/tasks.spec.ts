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

test('dose that may have been given', async ({ openSignedInPhone, server, capture, localize }) => {
  const { api, context, page } = await openSignedInPhone();
  const ben = await server.createUser('Ben-Alexander');
  const dog = await api.createDog();
  await api.shareDog(dog.id, ben);
  const medication = await api.create(`/dogs/${dog.id}/medications`, {
    name: localize('Long-acting insulin 40 IU/ml', 'Verzögerungsinsulin 40 IE/ml'),
    dose: localize('8 IU', '8 IE'),
    note: localize('Right after the meal', 'Direkt nach dem Fressen'),
    times: ['11:30', '23:30'],
  });
  await ben.create(`/dogs/${dog.id}/medications/${medication.id}/doses`, {
    done_at: '2027-01-15T07:20:00+01:00',
  });
  await ben.create(`/dogs/${dog.id}/feedings`, { kind: 'meal', amount: 0, at: '2027-01-15T09:30:00+01:00' });
  await page.goto(`/dogs/${dog.id}`);
  const row = page.getByRole('button', { name: /11:30.*Ben-Alexander/ });
  await row.scrollIntoViewIfNeeded();
  await capture(page, 'task-row-recent-dose');

  await row.click();
  await context.setOffline(true);
  await page.getByRole('alert').getByText(localize('last synced', 'synchronisiert')).waitFor();
  await capture(page, 'task-recent-dose-offline');

  await page.getByRole('button', { name: localize('Other time', 'Andere Zeit') }).click();
  await capture(page, 'task-different-dose');
});

test('time of a missed dose', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const task = await api.createTask(dog.id, {
    title: 'Insulin',
    category: 'medication',
    due_at: '2027-01-14T19:00:00+01:00',
  });
  await page.goto(`/dogs/${dog.id}/tasks/${task.id}`);
  await page.getByRole('button', { name: localize('Mark as done', 'Als erledigt markieren') }).click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'task-done-time');
});

test('meal that is due', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const label = localize('Diabetic kibble', 'Diät-Trockenfutter');
  await api.create(`/dogs/${dog.id}/feedings`, {
    kind: 'meal',
    label,
    amount: 180,
    at: '2027-01-14T09:40:00+01:00',
  });
  const task = await api.createTask(dog.id, {
    title: localize('Breakfast', 'Frühstück'),
    due_at: '2027-01-15T09:40:00+01:00',
  });
  await page.goto(`/dogs/${dog.id}/tasks/${task.id}`);
  await page.getByText(label).waitFor();
  await capture(page, 'task-meal-due');

  await page.getByRole('button', { name: localize('Edit task', 'Aufgabe bearbeiten') }).click();
  await capture(page, 'task-edit');
});

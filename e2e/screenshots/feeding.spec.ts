import { test } from './fixtures';

test('feeding sheet and log', async ({ openSignedInPhone, household, capture, localize }) => {
  const { api, context, page } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list<{ id: string; name: string }>('/dogs')).find(({ name }) => name === 'Bruno')!;
  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: localize('Meal', 'Mahlzeit'), exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'feeding-sheet');

  await api.createTask(dog.id, {
    title: localize('Lunch', 'Mittagessen'),
    due_at: '2027-01-15T11:00:00+01:00',
  });
  await page.getByRole('checkbox', { name: 'Luna' }).check();
  await page.getByRole('switch').waitFor();
  await capture(page, 'feeding-sheet-two-dogs');

  await page.goto(`/dogs/${dog.id}/feeding`);
  const mealRow = page.getByRole('button', { name: /^(Meal|Mahlzeit) \d/ }).first();
  await mealRow.waitFor();
  await capture(page, 'feeding-log');

  await mealRow.click();
  await page.getByRole('textbox', { name: localize('Amount', 'Menge') }).fill('8,4,1');
  await page.getByRole('button', { name: localize('Save', 'Speichern'), exact: true }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'feeding-edit-error');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: localize('Amount', 'Menge') }).fill('0');
  await page.getByRole('button', { name: localize('Save', 'Speichern'), exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'feeding-log-refused-offline');
});

test('older entries that load', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const meal = { kind: 'meal', at: '2027-01-15T08:00:00+01:00', amount: 180, unit: 'g' };
  await api.create(`/dogs/${dog.id}/feedings`, meal);
  // The first page names a second one, whose request stays unanswered.
  await page.route('**/feedings?*', (route) => {
    const url = route.request().url();
    return url.includes('cursor=')
      ? undefined
      : route.fulfill({ json: { next: `${url}&cursor=2`, results: [] } });
  });
  await page.goto(`/dogs/${dog.id}/feeding`);
  await page.getByRole('button', { name: localize('older', 'Ältere') }).click();
  await capture(page, 'feeding-log-loading');
});

test('empty log', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/feeding`);
  await page.getByText(localize('Nothing logged yet', 'Noch nichts eingetragen')).waitFor();
  await capture(page, 'feeding-log-empty');
});

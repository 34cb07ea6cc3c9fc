import type { Schemas } from '../support/api-client';

import { test } from './fixtures';

test('routines', async ({ openSignedInPhone, household, capture, localize }) => {
  const { api, context, page } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list<Schemas['Dog']>('/dogs')).find(({ name }) => name === 'Bruno')!;
  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: localize('Routines', 'Routinen'), exact: true }).click();
  await page.getByRole('button', { name: /Breakfast/ }).waitFor();
  await capture(page, 'routines-list');

  await page.getByRole('button', { name: /Dinner/ }).click();
  await capture(page, 'routines-edit');

  await context.setOffline(true);
  await page.getByRole('radio', { name: localize('Other interval', 'Anderer Abstand') }).click();
  await page.getByRole('radio', { name: localize('Weeks', 'Wochen') }).click();
  await page.getByRole('radio', { name: localize('On a date', 'An einem Datum') }).click();
  await capture(page, 'routines-edit-custom');

  await page.getByRole('button', { name: localize('Save', 'Speichern') }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'routines-offline');

  await page.getByRole('button', { name: localize('Back', 'Zurück') }).click();
  await page.getByRole('alert').filter({ hasText: 'Dinner' }).last().scrollIntoViewIfNeeded();
  await capture(page, 'routines-pending-dashboard');
});

test('routine templates', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/routines`);
  const templatesButton = page.getByRole('button', { name: localize('Choose from', 'Aus Vorlagen') });
  await templatesButton.waitFor();
  await capture(page, 'routines-empty');

  await page.getByRole('button', { name: localize('Add routine', 'Routine hinzufügen') }).click();
  await page.getByRole('button', { name: localize('Save', 'Speichern') }).click();
  await capture(page, 'routines-form-error');
  await page.reload();

  await templatesButton.click();
  await page.getByRole('checkbox', { name: localize('Deworming', 'Wurmkur') }).click();
  await capture(page, 'routines-templates');
});

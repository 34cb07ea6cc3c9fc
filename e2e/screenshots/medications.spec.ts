import type { Schemas } from '../support/api-client';

import { test } from './fixtures';

test('medications', async ({ openSignedInPhone, household, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list<Schemas['Dog']>('/dogs')).find(({ name }) => name === 'Bruno')!;
  const getButton = (english: string, german = english) =>
    page.getByRole('button', { name: localize(english, german) }).last();
  await page.goto(`/dogs/${dog.id}/health?tab=meds`);
  await getButton('Prednisolone').waitFor();
  await capture(page, 'medications-list');

  await getButton('Prednisolone').click();
  await getButton('Add next step', 'Nächste Stufe').waitFor();
  await capture(page, 'medications-taper');
  await getButton('Add next step', 'Nächste Stufe').click();
  await getButton('Add a time', 'Weitere Uhrzeit').click();
  await capture(page, 'medications-form-schedule');

  await page.goto(`/dogs/${dog.id}`);
  await getButton('Med given', 'Medizin').click();
  await capture(page, 'medications-given');
  await getButton('Save dose', 'Gabe speichern').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page.goto(`/dogs/${dog.id}/health?tab=meds`);
  await getButton('Joint tablet').click();
  await getButton('Med given', 'Medikament gegeben').click();
  await capture(page, 'medications-given-warning');
  await getButton('Save as another dose', 'Als weitere Gabe').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'medications-history');
});

test('no medication', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/health?tab=meds`);
  const addButton = page.getByRole('button', { name: localize('Add medication', 'Medikament hinzufügen') });
  await addButton.waitFor();
  await capture(page, 'medications-empty');

  await addButton.click();
  await page.getByRole('button', { name: localize('Save', 'Speichern') }).click();
  await capture(page, 'medications-form-errors');
});

test('medication offline and without reminders', async ({ openSignedInPhone, capture, localize }) => {
  const { api, context, page } = await openSignedInPhone({
    device: { permissions: { notifications: 'denied' } },
  });
  const dog = await api.createDog();
  const name = localize('Milbemycin oxime and praziquantel', 'Milbemycinoxim und Praziquantel');
  const dose = localize('1.5 tablets', '1,5 Tabletten');
  await api.create(`/dogs/${dog.id}/medications`, {
    name,
    dose,
    times: ['08:00'],
    rrule: 'FREQ=MONTHLY;INTERVAL=3',
  });
  await page.goto(`/dogs/${dog.id}/health?tab=meds`);
  await page.getByText(localize('Next dose', 'Nächste Gabe')).waitFor();
  await capture(page, 'medications-list-denied');

  await context.setOffline(true);
  await page.getByRole('button', { name }).click();
  await page.getByText(localize('Older entries', 'Ältere Einträge')).waitFor();
  await capture(page, 'medications-offline');

  await page.getByRole('button', { name: localize('Supply', 'Vorrat') }).click();
  await capture(page, 'medications-supply');
});

test('low supply and deleted medication', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const fields = { name: 'Insulin', dose: localize('8 IU', '8 IE'), form: 'injection', supply_count: 5 };
  const { id } = await api.create(`/dogs/${dog.id}/medications`, { ...fields, times: ['11:30', '23:30'] });
  await page.goto(`/dogs/${dog.id}/medications/${id}`);
  await page.getByRole('alert').waitFor();
  await capture(page, 'medications-low-supply');

  await api.request('DELETE', `/dogs/${dog.id}/medications/${id}`);
  await page.getByRole('heading', { name: localize('was deleted', 'gelöscht') }).waitFor();
  await capture(page, 'medications-unavailable');
});

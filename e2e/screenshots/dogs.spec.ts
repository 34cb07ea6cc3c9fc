import { configureDevice } from '../support/fake-device';
import { signIn } from '../support/phone';

import { expect, test } from './fixtures';

test('the first dog', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone({ device: { permissions: { camera: 'denied' } } });
  const pressButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german), exact: true }).click();

  await expect(page.getByText(localize('Add your first dog', 'Füge deinen ersten Hund hinzu'))).toBeVisible();
  await capture(page, 'dogs-list-empty');

  await pressButton('Add a dog', 'Hund hinzufügen');
  await pressButton('Save', 'Speichern');
  await capture(page, 'dogs-form-errors');

  await pressButton('Add a photo', 'Foto hinzufügen');
  await pressButton('Take a photo', 'Foto aufnehmen');
  await capture(page, 'dogs-photo-denied');

  await pressButton('Close', 'Schließen');
  await configureDevice(page, { permissions: { camera: 'granted' } });
  await pressButton('Add a photo', 'Foto hinzufügen');
  await pressButton('Take a photo', 'Foto aufnehmen');
  await pressButton('Take the photo', 'Auslösen');
  await expect(
    page.getByRole('img', { name: localize('The photo you took', 'Dein aufgenommenes Foto') }),
  ).toBeVisible();
  await capture(page, 'dogs-camera');

  await pressButton('Use photo', 'Verwenden');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Bruno');
  await page.getByRole('radio', { name: localize('Male', 'Rüde'), exact: true }).click();
  await pressButton('Save', 'Speichern');
  await expect(
    page.getByRole('button', { name: localize('Choose routines', 'Routinen wählen') }),
  ).toBeVisible();
  await capture(page, 'dogs-dashboard-new');
});

test('a household', async ({ openSignedInPhone, household, capture, localize }) => {
  const { page, context } = await openSignedInPhone({ email: household.ownerEmail });
  const findButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german), exact: true });

  await expect(page.getByRole('group', { name: 'Luna' })).toBeVisible();
  await capture(page, 'dogs-list');

  await findButton('Add a dog or join a pack', 'Hund hinzufügen oder Rudel beitreten').click();
  await capture(page, 'dogs-add-sheet');

  await findButton('Close', 'Schließen').click();
  await findButton('Open Bruno', 'Bruno öffnen').click();
  await capture(page, 'dogs-dashboard');

  await page.mouse.wheel(0, 900);
  await capture(page, 'dogs-dashboard-scrolled');

  await page.mouse.wheel(0, -2000);
  await context.setOffline(true);
  await capture(page, 'dogs-dashboard-offline');

  await findButton('Edit profile', 'Profil bearbeiten').click();
  await capture(page, 'dogs-form');

  await findButton('Delete Bruno', 'Bruno löschen').scrollIntoViewIfNeeded();
  await capture(page, 'dogs-form-end');

  await findButton('Delete Bruno', 'Bruno löschen').click();
  await capture(page, 'dogs-delete');
});

test('long names, an archived dog and a dog that is gone', async ({
  openSignedInPhone,
  capture,
  localize,
}) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog({
    name: 'Sir Maximilian Wuschel vom Tannenhof',
    breed: 'Nova Scotia Duck Tolling Retriever',
    birth_date: '2026-10-20',
  });
  const archivedDog = await api.createDog({ name: 'Rex' });
  await api.request('POST', `/dogs/${archivedDog.id}/archive`);

  await expect(page.getByText(localize('Archived', 'Archiviert'), { exact: true })).toBeVisible();
  await capture(page, 'dogs-list-long-name');

  await page.goto(`/dogs/${dog.id}`);
  await expect(page.getByRole('heading', { name: dog.name, exact: true })).toBeVisible();
  await capture(page, 'dogs-dashboard-long-name');

  await page.goto(`/dogs/${archivedDog.id}`);
  await expect(page.getByRole('heading', { name: 'Rex' })).toBeVisible();
  await capture(page, 'dogs-dashboard-archived');

  await api.request('DELETE', `/dogs/${archivedDog.id}`);
  await expect(page.getByText(localize('This dog isn’t here', 'Dieser Hund ist nicht hier'))).toBeVisible();
  await capture(page, 'dogs-unavailable');
});

test('the Dog List before the first sync', async ({ openPhone, server, capture, localize }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.route('**/api/v1/sync', () => undefined);
  await signIn(phone, server.mailbox, {});
  await capture(page, 'dogs-list-loading');

  await page.route('**/api/v1/sync', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: localize('Try again', 'Erneut versuchen') }).waitFor();
  await capture(page, 'dogs-list-error');
});

test('a link to no screen', async ({ openSignedInPhone, capture }) => {
  const { page } = await openSignedInPhone();
  await page.goto('/unknown');
  await page.getByRole('heading').waitFor();
  await capture(page, 'not-found');
});

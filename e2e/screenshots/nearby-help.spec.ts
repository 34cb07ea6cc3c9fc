import type { Schemas } from '../support/api-client';

import { test } from './fixtures';

test.beforeAll(async ({ server }) => {
  await server.runCommand(['seed_clinics', '--samples']);
});

test('nearby help', async ({ openSignedInPhone, household, capture, localize, server }) => {
  const { page } = await openSignedInPhone({ email: household.ownerEmail });
  const cards = page.getByTestId('clinic-card');
  const selectFilter = (english: string, german: string) =>
    page.getByRole('radio', { name: localize(english, german), exact: true }).click();
  const searchPlace = async (text: string) => {
    await page.getByRole('button', { name: localize('Search for a place', 'Ort suchen') }).click();
    await page.getByRole('textbox').fill(text);
  };
  await page.goto('/nearby-help');
  await cards.first().waitFor();
  await capture(page, 'nearby-list');

  await cards.getByText('Sample Practice Eimsbüttel').click();
  await page.getByText(localize('Monday', 'Montag')).waitFor();
  await capture(page, 'nearby-clinic');

  await page.getByRole('button', { name: localize('Save as contact', 'Als Kontakt speichern') }).click();
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await capture(page, 'nearby-contact-form');

  await page.reload();
  await selectFilter('Saved', 'Kontakte');
  await capture(page, 'nearby-saved');

  await searchPlace('Mün');
  await page.getByText('München', { exact: true }).waitFor();
  await capture(page, 'nearby-search');

  await page.keyboard.press('Enter');
  await selectFilter('Emergency', 'Notdienst');
  await page.getByRole('alert').waitFor();
  await capture(page, 'nearby-no-emergency');

  await searchPlace('Xqz');
  await page.getByText(localize('No place found', 'Kein Ort gefunden')).waitFor();
  await capture(page, 'nearby-no-place');

  await page.getByRole('textbox').fill('Lisbon');
  await page.keyboard.press('Enter');
  await page.getByText(localize('No data', 'Keine Daten')).waitFor();
  await capture(page, 'nearby-no-data');

  await server.stop();
  await page.reload();
  await page.getByText(localize('No connection', 'Keine Verbindung')).waitFor();
  await capture(page, 'nearby-offline');

  await page.getByText('Sample Practice Schwabing').scrollIntoViewIfNeeded();
  await capture(page, 'nearby-offline-found-earlier');
});

test('nearby help at night and on bad reception', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const name = 'Sample Veterinary Hospital and Emergency Centre Hamburg-Wilhelmsburg';
  await api.create(`/dogs/${dog.id}/contacts`, { kind: 'emergency', name, phone: '+49 40 66969 112' });
  // The server's clock is fixed to a morning, so the statuses are replaced.
  await page.route('**/clinics?*', async (route) => {
    const { results }: { results: Schemas['Clinic'][] } = await (await route.fetch()).json();
    const nightResults = results.map((clinic) => ({
      ...clinic,
      status: clinic.name?.includes('Night') ? 'open' : 'closed',
      next_change_at: '2027-01-16T08:00:00+01:00',
    }));
    await route.fulfill({ json: { results: nightResults } });
  });
  await page.goto('/nearby-help');
  await page.getByTestId('clinic-card').first().waitFor();
  await capture(page, 'nearby-night');

  await page.route('**/hours', (route) => route.abort());
  await page.getByTestId('clinic-card').getByText('Sample Night Clinic').click();
  await page.getByText(localize('Listed as', 'Eingetragen als')).waitFor();
  await capture(page, 'nearby-clinic-offline');

  await page.route('**/clinics?*', () => {});
  await page.reload();
  await page.getByText(name).waitFor();
  await capture(page, 'nearby-loading');

  await page.route('**/clinics?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByText(localize('The search didn’t work', 'Die Suche hat nicht geklappt')).waitFor();
  await capture(page, 'nearby-error');

  await page.goto(`/dogs/${dog.id}/contacts`);
  await page.getByText(name).waitFor();
  await capture(page, 'contacts');
});

test('nearby help without a location', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ device: { permissions: { location: 'denied' } } });
  const dog = await api.createDog();
  await page.goto('/nearby-help');
  await page.getByText(localize('Location is off', 'Standort ist aus')).waitFor();
  await capture(page, 'nearby-denied');

  await page.getByRole('textbox').fill('Hamburg');
  await page.keyboard.press('Enter');
  await page.getByTestId('clinic-card').first().waitFor();
  await page.getByRole('radio', { name: localize('Saved', 'Kontakte') }).click();
  await capture(page, 'nearby-saved-empty');

  await page.reload();
  await page.getByText(localize('Last search', 'Letzte Suche')).waitFor();
  await capture(page, 'nearby-denied-last-search');

  await page.goto(`/dogs/${dog.id}/contacts`);
  await page.getByText(localize('No contacts yet', 'Noch keine Kontakte')).waitFor();
  await capture(page, 'contacts-empty');
});

test('nearby help on first use', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page, context } = await openSignedInPhone({
    device: { permissions: { location: 'undetermined' }, positionMode: 'failing' },
  });
  await api.createDog({ emergency_contact: 'Anna 040 66969 120, Ben +49 (0)40 66969 121' });
  await page.goto('/nearby-help');
  await page.getByText('Anna').last().waitFor();
  await capture(page, 'nearby-permission');

  await page.getByRole('button', { name: localize('Use my location', 'Meinen Standort verwenden') }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'nearby-no-position');

  await context.setOffline(true);
  await page.getByText(localize('No connection', 'Keine Verbindung')).waitFor();
  await capture(page, 'nearby-offline-first-use');
});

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

  await searchPlace('Lisbon');
  await page.keyboard.press('Enter');
  await page.getByText(localize('No data', 'Keine Daten')).waitFor();
  await capture(page, 'nearby-no-data');

  await server.stop();
  await page.reload();
  await page.getByText(localize('No connection', 'Keine Verbindung')).waitFor();
  await capture(page, 'nearby-offline');
});

test('nearby help without a location', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ device: { permissions: { location: 'denied' } } });
  const dog = await api.createDog();
  await page.goto('/nearby-help');
  await page.getByText(localize('Location is off', 'Standort ist aus')).waitFor();
  await capture(page, 'nearby-denied');

  await page.goto(`/dogs/${dog.id}/contacts`);
  await page.getByText(localize('No contacts yet', 'Noch keine Kontakte')).waitFor();
  await capture(page, 'contacts-empty');
});

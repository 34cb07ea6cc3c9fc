import { buildPdf, pickPdf } from '../support/documents';

import { expect, test } from './fixtures';

const TABS = [
  ['vaccines', 'Vaccines', 'Impfungen'],
  ['visits', 'Vet Visits', 'Tierarzt'],
  ['symptoms', 'Symptoms', 'Symptome'],
  ['weight', 'Weight', 'Gewicht'],
  ['documents', 'Documents', 'Dokumente'],
] as const;

test('filled tabs and the document viewer', async ({ openSignedInPhone, household, capture, localize }) => {
  const { page, api, context } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list('/dogs')).at(-1);
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await page.goto(`/dogs/${dog?.id}/health`);

  for (const [tab, english, german] of TABS) {
    await page.getByRole('tab', { name: localize(english, german) }).click();
    await capture(page, `health-${tab}`);
  }

  await pressButton('Sample vaccination record');
  await expect(page.getByRole('img', { name: 'Sample vaccination record' })).toBeVisible();
  await capture(page, 'health-document-photo');

  await pressButton(localize('Back', 'Zurück'));
  await context.setOffline(true);
  await pressButton('Sample blood panel');
  await capture(page, 'health-document-offline');

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: localize('Open PDF', 'PDF öffnen') })).toBeVisible();
  await capture(page, 'health-document-pdf');

  await page.goto(`/dogs/${dog?.id}/health?tab=vaccines`);
  await pressButton(localize('Record booster', 'Auffrischung'));
  await capture(page, 'health-booster-form');
});

test('empty tabs, forms and uploads', async ({ openSignedInPhone, capture, localize }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  const addButton = page.getByRole('button', {
    name: new RegExp(localize('^(Add|Log) ', ' (eintragen|hinzufügen)$')),
  });
  const choosePdfLabel = localize('Choose a PDF', 'PDF auswählen');
  await page.goto(`/dogs/${dog.id}/health`);

  for (const [tab, english, german] of TABS) {
    await page.getByRole('tab', { name: localize(english, german) }).click();
    await capture(page, `health-${tab}-empty`);
    await addButton.click();
    await capture(page, `health-${tab}-form`);
    await page.getByRole('button', { name: localize('Close', 'Schließen') }).click();
  }

  await addButton.click();
  await pickPdf(page, choosePdfLabel, 'scan.pdf', buildPdf(12 * 1024 ** 2));
  await capture(page, 'health-document-too-large');

  await pickPdf(page, choosePdfLabel, 'Blood_panel.pdf', buildPdf(2 * 1024 ** 2));
  await capture(page, 'health-document-title');

  await page.route('**/documents', () => {});
  await page.getByRole('button', { name: localize('Save', 'Speichern') }).click();
  await capture(page, 'health-document-uploading');
});

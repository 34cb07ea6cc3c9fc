import { randomUUID } from 'node:crypto';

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
  const { page, api } = await openSignedInPhone({ email: household.ownerEmail });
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
  await pressButton('Sample blood panel');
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

test('long names, offline and failures', async ({ openSignedInPhone, capture, localize }) => {
  const { page, api, context } = await openSignedInPhone({ device: { permissions: { camera: 'denied' } } });
  const pressButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) }).click();
  const selectTab = (english: string, german: string) =>
    page.getByRole('tab', { name: localize(english, german) }).click();
  const dog = await api.createDog({ name: 'Sir Maximilian vom Tannenhof der Dritte' });
  const dogPath = `/dogs/${dog.id}`;
  const note = 'Paced through the flat for an hour, refused water and calmed down only after a short walk.';
  await api.create(`${dogPath}/vaccinations`, {
    name: 'Combination vaccine against distemper and leptospirosis',
    given_on: '2025-12-01',
    due_on: '2026-12-01',
  });
  await api.create(`${dogPath}/vet-visits`, {
    reason: 'Ultrasound of the abdomen after suspected pancreatitis',
    clinic_name: 'Sample Veterinary Hospital Hamburg-Wilhelmsburg',
    at: '2027-01-20T10:00:00Z',
    notes: note,
  });
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('title', 'Discharge report of the Veterinary Hospital Hamburg-Wilhelmsburg');
  form.append('file', new File([new Uint8Array(buildPdf())], 'report.pdf'));
  await page.route('**/documents/*/file', () => {});
  await api.send('POST', `${dogPath}/documents`, form);

  await page.goto(`${dogPath}/health?tab=vaccines`);
  await page.getByText('Combination vaccine').last().waitFor();
  await capture(page, 'health-vaccines-long');
  await selectTab('Vet Visits', 'Tierarzt');
  await capture(page, 'health-visits-long');
  await selectTab('Documents', 'Dokumente');
  await page.getByRole('button', { name: 'Discharge report' }).click();
  await capture(page, 'health-document-loading');

  await page.route('**/documents/*/file', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: localize('Try again', 'Erneut versuchen') }).waitFor();
  await capture(page, 'health-document-error');

  await page.goto(`${dogPath}/documents/${randomUUID()}`);
  await page.getByText(localize('It was deleted', 'Es wurde gelöscht')).waitFor();
  await capture(page, 'health-document-deleted');

  await page.goto(`${dogPath}/health?tab=symptoms`);
  await pressButton('Log a symptom', 'Symptom eintragen');
  await context.setOffline(true);
  await pressButton('Save', 'Speichern');
  await capture(page, 'health-symptoms-form-error');
  await page
    .getByRole('textbox', { name: 'Symptom' })
    .fill('Restlessness and heavy panting during the night');
  await page.getByRole('textbox', { name: localize('Note', 'Notiz') }).fill(note);
  await pressButton('Save', 'Speichern');
  await page.getByRole('button', { name: localize('Undo', 'Rückgängig') }).waitFor();
  await page.getByRole('button', { name: localize('Undo', 'Rückgängig') }).waitFor({ state: 'hidden' });
  await capture(page, 'health-symptoms-offline');

  await selectTab('Documents', 'Dokumente');
  await pressButton('Add document', 'Dokument hinzufügen');
  await pressButton('Take a photo', 'Foto aufnehmen');
  await capture(page, 'health-document-camera-denied');
});

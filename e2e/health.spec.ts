import { randomUUID } from 'node:crypto';

import type { Schemas } from './support/api-client';
import { buildPdf, pickPdf } from './support/documents';
import { expect, test } from './support/fixtures';

test('acceptance 7: a vaccination due in 10 days appears in the Calendar as a task', async ({
  openSignedInPhone,
}) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/health?tab=vaccines`);

  await page.getByRole('button', { name: 'Add vaccination' }).click();
  await page.getByRole('button', { name: 'Rabies' }).click();
  await page.getByRole('button', { name: /^Next due/ }).click();
  await page.getByTestId('date-picker').fill('2027-01-25');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Due in 10 days')).toBeVisible();

  await page.goto('/calendar');
  await page.getByRole('radio', { name: /25 January/ }).click();
  await expect(page.getByRole('checkbox', { name: /Rabies/ })).not.toBeChecked();
  expect(await api.list(`/dogs/${dog.id}/tasks`)).toMatchObject([
    { category: 'prevention', due_on: '2027-01-25' },
  ]);
});

test('acceptance 12: a 12 MB PDF is refused with "Max 10 MB"', async ({ openSignedInPhone }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  const pdf = buildPdf(12 * 1024 ** 2);
  const uploadUrls: string[] = [];
  page.on('request', (request) => request.url().endsWith('/documents') && uploadUrls.push(request.url()));
  await page.goto(`/dogs/${dog.id}/health?tab=documents`);

  await page.getByRole('button', { name: 'Add document' }).click();
  await pickPdf(page, 'Choose a PDF', 'scan.pdf', pdf);

  await expect(page.getByRole('alert')).toContainText('Max 10 MB');
  expect(uploadUrls).toEqual([]);

  const form = new FormData();
  form.append('id', randomUUID());
  form.append('title', 'Scan');
  form.append('file', new File([new Uint8Array(pdf)], 'scan.pdf'));
  const response = await api.send('POST', `/dogs/${dog.id}/documents`, form);
  expect([response.status, (await response.json()).code]).toEqual([413, 'file_too_large']);
});

test('a photo that is queued offline survives a restart and reaches the other member', async ({
  openSignedInPhone,
  server,
}) => {
  const owner = await openSignedInPhone({ name: 'Anna' });
  const caregiver = await openSignedInPhone({ name: 'Ben' });
  const dog = await owner.api.createDog();
  await owner.api.shareDog(dog.id, caregiver.api);
  const { page } = owner;
  await page.goto(`/dogs/${dog.id}/health?tab=documents`);
  await page.getByRole('button', { name: 'Add document' }).click();
  await server.stop();

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Take the photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('button', { name: 'X-ray' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Waiting to upload/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Waiting to upload/)).toBeVisible();
  await server.start();
  await page.reload();

  await caregiver.page.goto(`/dogs/${dog.id}/health?tab=documents`);
  await caregiver.page.getByRole('button', { name: /X-ray/ }).click();
  await expect(caregiver.page.getByRole('img', { name: 'X-ray' })).not.toHaveJSProperty('naturalWidth', 0);
  expect(await caregiver.api.list<Schemas['Document']>(`/dogs/${dog.id}/documents`)).toHaveLength(1);
});

test('a truncated PDF is rejected with its cause', async ({ openSignedInPhone }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/health?tab=documents`);

  await page.getByRole('button', { name: 'Add document' }).click();
  await pickPdf(page, 'Choose a PDF', 'Invoice.pdf', buildPdf().subarray(0, 1000));
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByText('This file is incomplete or damaged.').last()).toBeVisible();
  expect(await api.list(`/dogs/${dog.id}/documents`)).toEqual([]);
});

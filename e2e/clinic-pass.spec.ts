import type { Page } from '@playwright/test';

import type { ApiClient } from './support/api-client';
import { exportPdfHtml, printPdf } from './support/documents';
import { expect, test } from './support/fixtures';

const OPEN_PASS = { name: /Clinic Pass/ };

async function createPatient(api: ApiClient, page: Page) {
  const dog = await api.createDog({
    breed: 'Golden Retriever',
    birth_date: '2020-09-14',
    chip_number: '276098100123456',
    allergies: ['Penicillin', 'Chicken'],
    conditions: ['Hip dysplasia'],
    emergency_contact: 'Anna 040 66969 120',
  });
  const path = `/dogs/${dog.id}`;
  await api.create(`${path}/weights`, { on: '2027-01-09', kg: 28.4 });
  await api.create(`${path}/vaccinations`, { name: 'Rabies', given_on: '2026-03-12' });
  await api.create(`${path}/contacts`, { kind: 'vet', name: 'Sample Practice', phone: '040 66969 100' });
  await api.create(`${path}/medications`, {
    name: 'Prednisolone',
    dose: '5 mg',
    times: ['19:00'],
    start_date: '2027-01-11',
  });
  const form = new FormData();
  form.append('file', new File([new Uint8Array(await page.screenshot())], 'photo.png'));
  await api.request('PUT', `${path}/photo`, form);
}

test('acceptance 8: the pass shows every field offline and exports a one-page PDF', async ({
  openSignedInPhone,
  server,
}) => {
  const { page, api } = await openSignedInPhone();
  await createPatient(api, page);
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();

  await server.stop();
  await page.reload();
  await page.getByRole('button', OPEN_PASS).click();

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  for (const text of [
    'Male · 6 years',
    'Penicillin, Chicken',
    '28.4 kg',
    '276 098 100 123 456',
    'Hip dysplasia',
    'Prednisolone, 5 mg',
    'Rabies, 12 Mar 2026',
    'Anna 040 66969 120',
    'Sample Practice',
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(1);
  const html = await exportPdfHtml(page, 'Share as PDF');
  expect(html).toContain('Penicillin, Chicken');
  expect(html).toContain('src="data:image/jpeg;base64,/9j/');
  expect(await printPdf(page, html)).toBe(1);
});

test('with an expired token the pass opens from a cold start, and a queued symptom syncs once after sign-in', async ({
  openSignedInPhone,
  server,
}) => {
  const { page, api, email, userId } = await openSignedInPhone();
  const caregiver = await server.createUser('Ben');
  const dog = await api.createDog({ allergies: ['Penicillin'] });
  await api.shareDog(dog.id, caregiver);
  await page.getByRole('button', { name: 'Open Bruno' }).click();
  await server.runCommand([
    'shell',
    '--command',
    `Device.objects.filter(user_id="${userId}").update(last_seen_at="2026-01-01T00:00:00Z")`,
  ]);
  await page.getByRole('button', { name: 'Symptom', exact: true }).click();
  await page.getByRole('button', { name: 'Vomiting' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Vomiting saved')).toBeVisible();

  // Poor reception: a request is neither answered nor refused.
  await page.route('**/api/**', () => {});
  await page.goto('/');
  await page.getByRole('button', OPEN_PASS).click();
  await expect(page.getByText('Penicillin')).toBeVisible();

  await page.unroute('**/api/**');
  await page.reload();
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await server.mailbox.readCode(email));

  await expect(page.getByText('Penicillin')).toBeVisible();
  await expect.poll(() => caregiver.list(`/dogs/${dog.id}/symptoms`)).toMatchObject([{ kind: 'Vomiting' }]);
});

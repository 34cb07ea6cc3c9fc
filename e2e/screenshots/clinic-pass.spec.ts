import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/directories';
import type { ApiClient } from '../support/api-client';
import { exportPdfHtml, printPdf } from '../support/documents';

import { expect, test as base } from './fixtures';

const test = base.extend<{ savePdf: (page: Page, name: string) => Promise<number> }>({
  // Saves the screen's PDF beside the screenshots, and returns its page count.
  savePdf: async ({ localize }, provide, { project }) => {
    await provide(async (page, name) => {
      const html = await exportPdfHtml(page, localize('Share as PDF', 'Als PDF teilen'));
      return printPdf(
        page,
        html,
        path.join(ROOT_DIRECTORY, 'build', 'screenshots', `${name}.${project.name}.pdf`),
      );
    });
  },
});

async function createDogWithLongLists(api: ApiClient) {
  const listItems = (text: string, count: number) =>
    Array.from({ length: count }, (_, index) => `${text} ${index + 1}`);
  const dog = await api.createDog({
    name: '<b>Sir Maximilian</b> vom Tannenhof',
    breed: 'Nova Scotia Duck Tolling Retriever',
    allergies: listItems('Trimethoprim-sulfamethoxazole', 8),
    conditions: listItems('Exocrine pancreatic insufficiency', 6),
    emergency_contact: 'Annemarie von Hohenstein-Lichtenfels, +49 (0)40 66969 120, weekdays 040 66969 121',
  });
  const dogPath = `/dogs/${dog.id}`;
  for (const name of listItems('Phenobarbital', 12)) {
    const times = ['07:00', '13:00', '19:00'];
    await api.create(`${dogPath}/medications`, {
      name,
      dose: '1½ tablets with food',
      times,
      start_date: '2027-01-01',
    });
    await api.create(`${dogPath}/vaccinations`, {
      name: name.replace('Phenobarbital', 'Combination vaccine'),
      given_on: '2026-03-12',
    });
  }
  for (const kind of listItems('Restlessness', 25)) {
    const note = 'Paced through the flat for an hour.\nCalmed down after a short walk.';
    await api.create(`${dogPath}/symptoms`, { kind, note, severity: 5, at: '2027-01-10T22:00:00Z' });
  }
  return dog;
}

test('a usual dog', async ({ openSignedInPhone, household, capture, localize, savePdf }) => {
  const { page, api, context } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list('/dogs')).at(-1);
  const pressButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) }).click();

  await page.goto(`/dogs/${dog?.id}/pass`);
  await expect(page.getByText('Penicillin, Chicken')).toBeVisible();
  await capture(page, 'clinic-pass');
  expect(await savePdf(page, 'clinic-pass')).toBe(1);

  await context.setOffline(true);
  await capture(page, 'clinic-pass-offline');

  await pressButton('Full screen', 'Vollbild');
  await capture(page, 'clinic-pass-full-screen');

  await pressButton('Exit full screen', 'Vollbild beenden');
  await pressButton('Vet report', 'Bericht für die Praxis');
  await page.getByRole('radio', { name: localize('3 months', '3 Monate') }).click();
  await capture(page, 'clinic-pass-report-offline');

  await context.setOffline(false);
  await page.reload();
  await page.getByRole('radio', { name: localize('3 months', '3 Monate') }).click();
  await capture(page, 'clinic-pass-report');
  await savePdf(page, 'clinic-pass-report');

  await page.getByRole('radio', { name: localize('Choose dates', 'Anderer Zeitraum') }).click();
  await capture(page, 'clinic-pass-report-dates');
});

test('an empty dog and one with long lists', async ({ openSignedInPhone, capture, localize, savePdf }) => {
  const { page, api } = await openSignedInPhone();
  const dogs = { empty: await api.createDog(), long: await createDogWithLongLists(api) };

  for (const [variant, dog] of Object.entries(dogs)) {
    await page.goto(`/dogs/${dog.id}/pass`);
    await expect(page.getByRole('heading', { name: dog.name })).toBeVisible();
    await capture(page, `clinic-pass-${variant}`);
    await savePdf(page, `clinic-pass-${variant}`);
    await page.goto(`/dogs/${dog.id}/report`);
    await savePdf(page, `clinic-pass-report-${variant}`);
  }

  await page.goto(`/dogs/${dogs.long.id}/pass`);
  await page
    .getByRole('button', { name: localize('Find a vet', 'Tierarzt in der Nähe') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'clinic-pass-long-end');
});

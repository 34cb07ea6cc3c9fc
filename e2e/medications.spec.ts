import type { Page } from '@playwright/test';

import type { Schemas } from './support/api-client';
import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';

// A medication gets no task in the past, and the server's clock runs on from 09:41 throughout the suite.
const INSULIN = { name: 'Insulin', dose: '8 IU', times: ['11:30', '23:30'], supply_count: 60 };

async function pickValue(page: Page, field: RegExp, value: string) {
  await page.getByRole('button', { name: field }).click();
  await page.getByTestId('date-picker').fill(value);
  // The picker stays open until its button is pressed again.
  await page.getByRole('button', { name: field }).click();
}

async function fillNewMedication(page: Page, dogId: string, name: string, dose: string) {
  await page.goto(`/dogs/${dogId}/health?tab=meds`);
  await page.getByRole('button', { name: 'Add medication' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill(dose);
  await pickValue(page, /^Time 1,/, '11:30');
}

async function saveSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('insulin every 12 hours: the second member is warned, and the evening dose stays open', async ({
  openSignedInPhone,
}) => {
  const anna = await openSignedInPhone({ name: 'Anna' });
  const ben = await openSignedInPhone({ name: 'Ben' });
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  await fillNewMedication(anna.page, dog.id, 'Insulin', '8 IU');
  await anna.page.getByRole('button', { name: 'Add a time' }).click();
  await saveSheet(anna.page);
  await expect(anna.page.getByText('8 IU · daily at 11:30 and 23:30')).toBeVisible();

  await ben.page.goto(`/dogs/${dog.id}`);
  await ben.page.getByRole('checkbox', { name: /Insulin 11:30/ }).waitFor();
  await ben.page.getByRole('button', { name: 'Med given' }).click();
  await expect(ben.page.getByText('Counts as the dose due today at 11:30')).toBeVisible();
  await saveSheet(ben.page);

  await expect(anna.page.getByText(/Last given today at .* by Ben/)).toBeVisible();
  await anna.page.getByRole('button', { name: /Insulin/ }).click();
  await anna.page.getByRole('button', { name: 'Med given' }).click();
  await expect(anna.page.getByText(/Ben already gave Insulin today/)).toBeVisible();
  await saveSheet(anna.page);

  await expect(anna.page.getByRole('button', { name: /Today, 11:30/ })).toContainText(/Ben · .*Anna · /);
  await expect(ben.page.getByRole('checkbox', { name: /Insulin 23:30/ })).not.toBeChecked();
});

test('two members mark one dose, one of them offline: both are told', async ({ openSignedInPhone }) => {
  const anna = await openSignedInPhone({ name: 'Anna' });
  const ben = await openSignedInPhone({ name: 'Ben' });
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  const { id } = await anna.api.create(`/dogs/${dog.id}/medications`, INSULIN);

  for (const { page } of [ben, anna]) {
    await page.goto(`/dogs/${dog.id}/medications/${id}`);
    await page.getByRole('button', { name: 'Med given' }).click();
    await ben.context.setOffline(true);
    await saveSheet(page);
  }
  await ben.context.setOffline(false);

  for (const { page } of [anna, ben]) {
    await expect
      .poll(async () => (await readDevice(page, 'presentedNotifications')).map(({ title }) => title))
      .toContain('Bruno: possible double dose');
    await expect(page.getByText('58 left')).toBeVisible();
  }
});

test('a taper of three steps gives 13 tasks with the dose of each step', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await fillNewMedication(page, dog.id, 'Prednisolone', '10 mg');
  await pickValue(page, /^First day,/, '2027-01-21');
  await pickValue(page, /^Last day,/, '2027-01-25');
  await saveSheet(page);
  await page.getByRole('button', { name: /Prednisolone/ }).click();

  await page.getByRole('button', { name: 'Add next step' }).click();
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 mg');
  await saveSheet(page);
  await page.getByRole('button', { name: 'Add next step' }).click();
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 mg');
  await page.getByRole('radio', { name: 'Other interval' }).click();
  await pickValue(page, /^First day,/, '2027-02-01');
  await pickValue(page, /^Last day,/, '2027-02-05');
  await saveSheet(page);

  await expect(page.getByText('every 2 days at 11:30')).toBeVisible();
  await expect
    .poll(async () => (await api.list<Schemas['Task']>(`/dogs/${dog.id}/tasks`)).map(({ dose }) => dose))
    .toEqual([...Array(8).fill('5 mg'), ...Array(5).fill('10 mg')]);
});

test('a travelling member sees an extra dose on the next task, and is warned when marking it', async ({
  openSignedInPhone,
  server,
}) => {
  const { api, page } = await openSignedInPhone({
    timezoneId: 'Europe/London',
    time: new Date('2027-01-15T11:00:00+01:00'),
  });
  const ben = await server.createUser('Ben');
  const dog = await api.createDog();
  await api.shareDog(dog.id, ben);
  const { id } = await api.create(`/dogs/${dog.id}/medications`, INSULIN);

  await ben.create(`/dogs/${dog.id}/medications/${id}/doses`, { done_at: '2027-01-15T07:20:00+01:00' });

  await expect(
    page.getByRole('button', { name: /11:30 at home.*Ben gave a dose today at 06:20/ }),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: /Insulin 10:30/ }).click();
  await expect(page.getByRole('dialog').getByText(/Ben already gave Insulin today at 06:20/)).toBeVisible();
});

import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';

test('a device that is signed out from another one loses its data at once', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone();
  await phone.api.createDog();
  const lostPhone = await openSignedInPhone({ email: phone.email });
  await expect(lostPhone.page.getByText('Bruno')).toBeVisible();

  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Devices' }).click();
  await phone.page.getByRole('button', { name: /^Sign out ./ }).click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(lostPhone.page.getByRole('heading', { name: 'Sign up or sign in' })).toBeVisible();
  await expect.poll(() => lostPhone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bruno');
  await expect(phone.page.getByText('You’re signed in nowhere else.')).toBeVisible();
});

test('after an account deletion, the other phone keeps the transferred dog and shows "Former member"', async ({
  openSignedInPhone,
  server,
}) => {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const [bruno, luna] = [await anna.api.createDog(), await anna.api.createDog({ name: 'Luna' })];
  await anna.api.shareDog(bruno.id, ben.api);
  await anna.api.shareDog(luna.id, ben.api);
  await anna.api.create(`/dogs/${bruno.id}/feedings`, { kind: 'meal', at: server.getTime() });
  await expect(ben.page.getByText(/by Anna/)).toBeVisible();

  await anna.page.getByRole('tab', { name: 'Settings' }).click();
  await anna.page.getByRole('button', { name: 'Delete account' }).click();
  await expect(anna.page.getByText('Ben would lose Luna and all records too.')).toBeVisible();
  await anna.page.getByRole('button', { name: 'Hand Bruno over to Ben' }).click();
  await anna.page.getByRole('alertdialog').getByRole('button', { name: 'Make owner' }).click();
  await expect(anna.page.getByText(/Your entries for Bruno stay/)).toBeVisible();
  await anna.page.getByRole('button', { name: 'Delete account' }).click();
  await anna.page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await anna.page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(anna.page.getByRole('heading', { name: 'Sign up or sign in' })).toBeVisible();
  await expect(ben.page.getByText(/Former member/)).toBeVisible();
  await expect(ben.page.getByText('Luna')).toBeHidden();
  await expect.poll(() => ben.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Anna|Luna/);
});

test('the export opens the share sheet with a ZIP', async ({ openSignedInPhone }) => {
  const { page, api } = await openSignedInPhone();
  await api.createDog();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Export my data/ }).click();

  await expect
    .poll(() => readDevice(page, 'sharedItems'))
    .toMatchObject([{ kind: 'file', file: { name: 'Rudel 2027-01-15.zip', mimeType: 'application/zip' } }]);
});

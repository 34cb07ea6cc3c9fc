import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';

test.beforeAll(async ({ server }) => {
  await server.runCommand(['seed_clinics', '--samples']);
});

test('acceptance 9: with location denied, searching "Hamburg" lists vets', async ({ openSignedInPhone }) => {
  const { page } = await openSignedInPhone({ device: { permissions: { location: 'denied' } } });

  await page.getByRole('tab', { name: 'Nearby Help' }).click();
  await expect(page.getByRole('button', { name: /Settings/ })).toBeVisible();
  await page.getByRole('textbox', { name: 'Town or postcode' }).fill('Hamburg');
  await page.keyboard.press('Enter');

  const cards = page.getByTestId('clinic-card');
  await expect(cards).toHaveCount(7);
  await expect(cards.first()).toContainText(/Sample Practice Altstadt.*Open until/);
});

test('the filters keep the open clinics and the emergency clinics', async ({ openSignedInPhone }) => {
  const { page } = await openSignedInPhone();
  const cards = page.getByTestId('clinic-card');
  await page.getByRole('tab', { name: 'Nearby Help' }).click();

  await page.getByRole('radio', { name: 'Open now' }).click();
  await expect(cards).toHaveText([/Altstadt/, /Animal Hospital/, /Wilhelmsburg/]);
  await page.getByRole('radio', { name: 'Emergency' }).click();

  await expect(cards).toHaveText([/Animal Hospital.*Open 24 hours/, /Night Clinic.*Closed until/]);
});

test('a town without an emergency clinic offers a practice to call', async ({ openSignedInPhone }) => {
  const { page } = await openSignedInPhone();
  await page.getByRole('tab', { name: 'Nearby Help' }).click();
  await page.getByRole('radio', { name: 'Emergency' }).click();

  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByRole('textbox', { name: 'Town or postcode' }).fill('muenchen');
  await page
    .getByRole('button', { name: /^München/ })
    .first()
    .click();
  await expect(page.getByText(/No open emergency clinic is listed/)).toBeVisible();
  await page.getByRole('button', { name: 'Call Sample Practice Schwabing' }).click();

  await expect.poll(() => readDevice(page, 'openedUrls')).toEqual(['tel:08999998101']);
});

test('a saved clinic can be called by another member without a network', async ({
  openSignedInPhone,
  server,
}) => {
  const owner = await openSignedInPhone({ name: 'Anna' });
  const caregiver = await openSignedInPhone({ name: 'Ben' });
  const dog = await owner.api.createDog();
  await owner.api.shareDog(dog.id, caregiver.api);
  await owner.page.getByRole('tab', { name: 'Nearby Help' }).click();
  await owner.page.getByTestId('clinic-card').getByText('Sample Animal Hospital').click();
  await owner.page.getByRole('button', { name: 'Save as contact' }).click();
  await owner.page.getByRole('button', { name: 'Save', exact: true }).click();
  await caregiver.page.goto(`/dogs/${dog.id}/contacts`);
  await expect(caregiver.page.getByText('Sample Animal Hospital')).toBeVisible();

  await server.stop();
  await caregiver.page.goto('/nearby-help');
  await expect(caregiver.page.getByText('No connection')).toBeVisible();
  await caregiver.page.getByRole('button', { name: 'Call Sample Animal Hospital' }).click();

  await expect.poll(() => readDevice(caregiver.page, 'openedUrls')).toEqual(['tel:04066969112']);
});

test('the clinics found earlier can be called after a cold start without a network', async ({
  openSignedInPhone,
  server,
}) => {
  const { page } = await openSignedInPhone();
  await page.getByRole('tab', { name: 'Nearby Help' }).click();
  await expect(page.getByText('Open 24 hours')).toBeVisible();

  await server.stop();
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await page
    .getByRole('button', { name: /^Call / })
    .first()
    .click();

  await expect.poll(() => readDevice(page, 'openedUrls')).toEqual(['tel:04066969112']);
});

test('with location denied, the last searched town opens with one tap', async ({ openSignedInPhone }) => {
  const { page } = await openSignedInPhone({ device: { permissions: { location: 'denied' } } });
  await page.getByRole('tab', { name: 'Nearby Help' }).click();
  await page.getByRole('textbox', { name: 'Town or postcode' }).fill('Hamburg');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('clinic-card')).toHaveCount(7);

  await page.reload();
  await page.getByRole('button', { name: 'Hamburg Last search' }).click();

  await expect(page.getByTestId('clinic-card')).toHaveCount(7);
});

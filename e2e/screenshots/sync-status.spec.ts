import { test } from './fixtures';

test('offline, failed and expired', async ({ openSignedInPhone, capture, localize }) => {
  const { api, context, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/feeding`);
  const logButton = page.getByRole('button', { name: localize('Log a meal', 'Mahlzeit eintragen') });
  await logButton.waitFor();
  await context.setOffline(true);
  await logButton.click();
  await page.getByRole('button', { name: localize('Save meal', 'Mahlzeit speichern') }).click();
  await page.getByRole('status').filter({ hasText: 'Offline · 1' }).waitFor();
  await capture(page, 'sync-offline');

  const invalidJson = { code: 'invalid', field_errors: { at: ['in_future'] } };
  await page.route('**/feedings', (route) => route.fulfill({ status: 400, json: invalidJson }));
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await context.setOffline(false);
  const reviewButton = page.getByRole('button', { name: localize('Review', 'Ansehen') });
  await reviewButton.waitFor();
  await page.route('**/sync', (route) => route.fulfill({ status: 401, json: { code: 'token_expired' } }));
  await page.reload();
  await page.getByRole('button', { name: localize('Sign in again', 'Neu anmelden') }).waitFor();
  await capture(page, 'sync-expired-and-failed');

  await reviewButton.click();
  await page.getByRole('button', { name: localize('Discard', 'verwerfen') }).waitFor();
  await capture(page, 'sync-failed-writes');

  await page.getByRole('button', { name: localize('Discard', 'verwerfen') }).click();
  await capture(page, 'sync-discard');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: localize('Discard', 'Verwerfen') })
    .click();
  await page.getByText(localize('Everything is saved', 'Alles gespeichert')).waitFor();
  await capture(page, 'sync-failed-writes-empty');
});

import { configureDevice } from '../support/fake-device';
import { addVirtualAuthenticator } from '../support/passkeys';

import { test } from './fixtures';

test('Settings', async ({ openSignedInPhone, server, household, capture, localize }) => {
  const { page, email } = await openSignedInPhone({ email: household.ownerEmail });
  await server.signIn(email);
  await addVirtualAuthenticator(page);
  await configureDevice(page, { isPasskeySupported: true });
  const pressButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) }).click();
  const goBack = () => page.getByRole('button', { name: localize('Back', 'Zurück'), exact: true }).click();

  await page.getByRole('tab').last().click();
  await capture(page, 'settings');
  await page.getByText(/^Rudel \d/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
  await pressButton('Sign out', 'Abmelden');
  await capture(page, 'settings-sign-out');
  await pressButton('Cancel', 'Abbrechen');

  await pressButton('Passkeys', 'Passkeys');
  await page.getByText(localize('No passkey yet', 'Noch kein Passkey')).waitFor();
  await capture(page, 'settings-passkeys-empty');
  await pressButton('Create a passkey', 'Passkey erstellen');
  await page.getByText(localize('Remove', 'Entfernen')).waitFor();
  await capture(page, 'settings-passkeys');
  await goBack();

  await pressButton('Devices', 'Geräte');
  await page.getByText(localize('Other devices', 'Andere Geräte')).waitFor();
  await capture(page, 'settings-devices');
  await goBack();

  await pressButton('Plan', 'Tarif');
  await capture(page, 'settings-plan');
  await pressButton('Support Rudel', 'Rudel unterstützen');
  await page.getByRole('heading', { name: localize('Supporter', 'Förderabo') }).waitFor();
  await capture(page, 'settings-plan-supporter');
  await configureDevice(page, { billingMode: 'unreachable' });
  await pressButton('Restore purchases', 'Käufe wiederherstellen');
  await capture(page, 'settings-plan-unavailable');
  await goBack();

  await pressButton('Licences', 'Lizenzen');
  await capture(page, 'settings-licences');
  await page.getByRole('button', { name: /^GeoNames/ }).click();
  await capture(page, 'settings-licence-text');
  await pressButton('Close', 'Schließen');
  await goBack();

  await pressButton('Privacy', 'Datenschutz');
  await capture(page, 'settings-privacy');
  await page
    .getByRole('heading', { name: localize('Export and deletion', 'Export und Löschung') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'settings-privacy-end');
  await goBack();

  await pressButton('Delete account', 'Konto löschen');
  await capture(page, 'settings-delete-account');
  await pressButton('Delete account', 'Konto löschen');
  await capture(page, 'settings-delete-confirmation');
});

test('Settings without a connection', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone({ name: 'Maximiliane von Hohenberg-Tannenhof' });
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name: /^Maximiliane/ }).click();
  await capture(page, 'settings-name');

  await configureDevice(page, { isPasskeySupported: false });
  await page.goto('/settings/passkeys');
  await page.getByText(localize('No passkeys', 'Keine Passkeys'), { exact: true }).waitFor();
  await capture(page, 'settings-passkeys-unsupported');

  await page.route('**/me/devices', () => undefined);
  await page.goto('/settings/devices');
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'settings-devices-loading');

  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: localize('Try again', 'Erneut versuchen') }).waitFor();
  await capture(page, 'settings-devices-error');

  await page.goto('/settings');
  await page.getByText('Offline', { exact: true }).waitFor();
  await capture(page, 'settings-offline');

  await page.goto('/settings/delete-account');
  await page.getByRole('status').getByText('Offline').waitFor();
  await capture(page, 'settings-delete-offline');
});

import { act, screen } from '@testing-library/react-native';

import { buildCreateWrite } from '@/core/sync';

import { ANNA, buildFeeding } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { renderElement } from '../../../test/render';

import { DeleteAccountScreen } from './delete-account-screen';
import { DevicesScreen } from './devices-screen';
import { PasskeysScreen } from './passkeys-screen';
import { SettingsScreen } from './settings-screen';

test('a new display name shows at once', async () => {
  await renderElement(<SettingsScreen />);

  await pressControl(/anna@example.com/);
  await typeText('Your name', 'Anni');
  await pressControl('Save');

  expect(screen.getByText('Anni')).toBeOnTheScreen();
});

test('a display name that another device has set is loaded', async () => {
  await renderElement(<SettingsScreen />, {
    configureApi: (api) => (api.user = { ...ANNA, display_name: 'Anni' }),
  });

  expect(screen.getByText('Anni')).toBeOnTheScreen();
});

test('signing out warns about an unsent change', async () => {
  const { runtime, setOnline } = await renderElement(<SettingsScreen />);
  await setOnline(false);
  const write = buildCreateWrite({ collection: 'feedings', record: buildFeeding(), label: 'Meal' });
  await act(() => runtime.sync.getEngine().submitWrites(write));

  await pressControl('Sign out');

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
  expect(runtime.session.store.getState().status).toBe('signedIn');
});

test('an export without a connection says so and shares nothing', async () => {
  const { device, setOnline } = await renderElement(<SettingsScreen />);
  await setOnline(false);

  await pressControl(/Export my data/);

  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  expect(device.state.sharedItems).toEqual([]);
});

test('a device list that failed loads on Retry', async () => {
  const { api } = await renderElement(<DevicesScreen />, {
    configureApi: (fakeApi) => (fakeApi.isReachable = false),
  });
  api.isReachable = true;

  await pressControl('Try again');

  expect(screen.getByText('You’re signed in nowhere else.')).toBeOnTheScreen();
});

test('a phone without passkeys says so and offers to create none', async () => {
  await renderElement(<PasskeysScreen />, { device: { isPasskeySupported: false } });

  expect(screen.getByText(/doesn’t support passkeys/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create a passkey' })).toBeNull();
});

test('deleting the account needs the typed word', async () => {
  await renderElement(<DeleteAccountScreen />);
  await pressControl('Delete account');

  await typeText('Type DELETE to confirm', 'delet');

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

test('a failed deletion leaves the user signed in', async () => {
  const { api, runtime } = await renderElement(<DeleteAccountScreen />);
  await pressControl('Delete account');
  await typeText('Type DELETE to confirm', ' delete ');
  api.isReachable = false;

  await pressControl('Delete for good');

  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  expect(runtime.session.store.getState().status).toBe('signedIn');
});

test('the deletion waits for a current list of dogs', async () => {
  await renderElement(<DeleteAccountScreen />, { configureApi: (fakeApi) => (fakeApi.isReachable = false) });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  expect(screen.getByText(/once this phone is syncing again/)).toBeOnTheScreen();
});

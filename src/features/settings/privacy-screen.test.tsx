import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/interactions';
import { renderApp, renderElement } from '../../../test/render';

import { PrivacyScreen } from './privacy-screen';

test('Settings leads to the statement', async () => {
  await renderApp('/settings');

  await pressControl('Privacy');

  expect(screen.getByRole('heading', { name: 'Your steps and workouts' })).toBeOnTheScreen();
});

test('Welcome leads to the statement', async () => {
  await renderApp('/welcome', { user: null });

  await pressControl('How Rudel handles your data');

  expect(screen.getByRole('heading', { name: 'Your account' })).toBeOnTheScreen();
});

test('signed out, Back leads from a deep link to Welcome', async () => {
  await renderApp('/privacy', { user: null });

  await pressControl('Back');

  expect(screen).toHavePathname('/welcome');
});

test('the policy of the build opens in the browser', async () => {
  const services = { privacyPolicyUrl: 'https://operator.example/policy' };
  const { device } = await renderElement(<PrivacyScreen />, { services });

  await pressControl('Full privacy policy');

  expect(device.state.openedUrls).toEqual(['https://operator.example/policy']);
});

test('a build without a policy has no link', async () => {
  await renderElement(<PrivacyScreen />, { services: { privacyPolicyUrl: null } });

  expect(screen.queryByRole('button', { name: 'Full privacy policy' })).toBeNull();
});

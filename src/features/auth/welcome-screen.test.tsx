import { screen } from '@testing-library/react-native';

import { ANNA, BEN, createErrorResponse, type FakeApi } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { setLocale } from '../../../test/locale';
import { advanceTime, renderElement } from '../../../test/render';

import { AccountHost } from './account-host';
import { SignInAgainScreen } from './sign-in-again-screen';
import { WelcomeScreen } from './welcome-screen';

function renderWelcome() {
  return renderElement(<WelcomeScreen />, { user: null });
}

async function requestCode(email = 'anna@example.com') {
  await typeText('E-mail address', email);
  await pressControl('Send me a code');
}

async function enterCode(code: string) {
  await typeText('Sign-in code', code);
  await advanceTime();
}

function getBodies(api: FakeApi, path: string) {
  return api.requests.filter((request) => request.path === path).map(({ body }) => body);
}

function addPasskeyRoutes(api: FakeApi, response: ReturnType<typeof createErrorResponse>) {
  const options = { challenge_id: 'challenge', options: {} };
  api.addRoute('post', '/auth/passkeys/sign-in-options', () => ({ status: 200, data: options }));
  api.addRoute('post', '/auth/passkeys/sign-in', () => response);
}

test('the address is sent trimmed and in lower case', async () => {
  const { api } = await renderWelcome();

  await requestCode(' Anna@Müller.example ');

  expect(getBodies(api, '/auth/code')).toEqual([{ email: 'anna@müller.example', locale: 'en' }]);
});

test('an incomplete address gets a field error and stays', async () => {
  await renderWelcome();

  await requestCode('anna@example');

  expect(screen.getByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@example');
});

test('a mail outage is named on the form', async () => {
  const { api } = await renderWelcome();
  api.addRoute('post', '/auth/code', () => createErrorResponse(503, 'email_unavailable'));

  await requestCode();

  expect(screen.getByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
});

test('a pasted code with a space submits itself once', async () => {
  const { api, runtime } = await renderWelcome();
  await requestCode();

  await enterCode('123 456');

  expect(getBodies(api, '/auth/verify')).toMatchObject([{ code: '123456' }]);
  expect(runtime.session.store.getState().status).toBe('signedIn');
});

test('a wrong code empties the field and says why', async () => {
  const { api } = await renderWelcome();
  api.addRoute('post', '/auth/verify', () => createErrorResponse(400, 'code_incorrect'));
  await requestCode();

  await enterCode('123456');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code that met no connection can be retried without retyping', async () => {
  const { api, runtime } = await renderWelcome();
  await requestCode();
  api.isReachable = false;
  await enterCode('123456');
  api.isReachable = true;

  await pressControl('Try again');

  expect(runtime.session.store.getState().status).toBe('signedIn');
});

test('Resend is available after 60 seconds', async () => {
  const { api } = await renderWelcome();
  await requestCode();
  await advanceTime(59_000);
  expect(screen.getByText('Resend code in 1 s')).toBeOnTheScreen();

  await advanceTime(1000);
  await pressControl('Resend code');

  expect(getBodies(api, '/auth/code')).toHaveLength(2);
  expect(screen.getByText('Resend code in 60 s')).toBeOnTheScreen();
});

test('a second request within a minute continues with the first code', async () => {
  const { api } = await renderWelcome();
  api.addRoute('post', '/auth/code', () =>
    createErrorResponse(429, 'resend_too_early', { retry_after_seconds: 25 }),
  );

  await requestCode();

  expect(screen.getByText('Resend code in 25 s')).toBeOnTheScreen();
});

test('a sign-up that was interrupted continues with the name', async () => {
  const { api } = await renderElement(<WelcomeScreen />, { user: { ...ANNA, display_name: '' } });

  await pressControl('Not now');
  await typeText('Your name', ' Anna ');
  await pressControl('Continue');

  expect(api.user.display_name).toBe('Anna');
});

test('a passkey that the server does not know leads back to the e-mail code', async () => {
  const { api } = await renderWelcome();
  addPasskeyRoutes(api, createErrorResponse(400, 'passkey_unknown'));

  await pressControl('Use a passkey');

  expect(screen.getByText(/Use an e-mail code instead/)).toBeOnTheScreen();
});

test('after an expired token, another account’s passkey keeps the current user', async () => {
  const { api, runtime } = await renderElement(<SignInAgainScreen />, {
    configureApi: (fakeApi) =>
      fakeApi.addRoute('post', '/sync', () => createErrorResponse(401, 'token_expired')),
  });
  addPasskeyRoutes(api, { status: 200, data: { token: 'other-token', user: BEN } });

  await pressControl('Use a passkey');

  expect(screen.getByText(/belongs to another account/)).toBeOnTheScreen();
  expect(runtime.session.store.getState().user?.id).toBe(ANNA.id);
});

test('the server learns the language of the device', async () => {
  setLocale('de-DE');

  const { api } = await renderElement(<AccountHost />);

  expect(api.user.locale).toBe('de');
});

test('a launch sends no account request while the language is unchanged', async () => {
  const { api } = await renderElement(<AccountHost />);

  expect(api.requests.filter(({ path }) => path === '/me')).toEqual([]);
});

import { ANNA, BEN, BRUNO, createErrorResponse } from '../../../dev/fakes/api';
import { buildMealWrite, startHeadlessPhone } from '../../../test/headless-phone';

const PHOTO_PATH = `users/${ANNA.id}/dogs/${BRUNO.id}/${BRUNO.id}/a.jpg`;

let phone;

beforeEach(async () => {
  phone = await startHeadlessPhone({ dogs: [{ ...BRUNO, photo_path: 'photos/a.jpg' }] });
});

test('the token is only in the secure storage', async () => {
  expect(await phone.services.secureStorage.getItem('session-token')).toBe('first-token');
  expect([...phone.storedValues.values()].join()).not.toContain('first-token');
});

test('a token that the keychain kept through a reinstall signs nobody in', async () => {
  phone.storedValues.clear();

  await phone.restart();

  expect(phone.runtime.session.store.getState().status).toBe('signedOut');
});

describe('with an expired token and a queued write', () => {
  beforeEach(async () => {
    const removeRoute = phone.api.addRoute('post', '/dogs/{dog_id}/feedings', () =>
      createErrorResponse(401, 'token_expired'),
    );
    await phone.submit(buildMealWrite('Kibble'));
    removeRoute();
    await phone.restart();
  });

  test('a cold start stays signed in with the cache and the outbox', () => {
    expect(phone.runtime.session.store.getState()).toEqual({
      status: 'signedIn',
      user: ANNA,
      isTokenExpired: true,
    });
    expect(phone.listFoods()).toEqual(['Kibble']);
  });

  test('a regained connection ends the offline state without a request', () => {
    phone.runtime.setConnected(false);

    phone.runtime.setConnected(true);

    expect(phone.state.isOffline).toBe(false);
  });

  test('signing in again sends the write', async () => {
    phone.runtime.setForeground(true);

    await phone.runtime.session.signIn({ token: 'second-token', user: ANNA });
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.api.records.list('feedings')).toHaveLength(1);
  });

  test('another user gets neither the cache nor the outbox', async () => {
    await phone.runtime.session.signIn({ token: 'second-token', user: BEN });

    expect([phone.state.dogs, phone.state.writes]).toEqual([{}, []]);
    expect([...phone.storedValues.keys()]).toEqual(['session/user']);
  });
});

test('device_revoked removes the token, the storage and the files', async () => {
  phone.api.addRoute('post', '/sync', () => createErrorResponse(401, 'device_revoked'));

  await phone.engine.pull();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.runtime.session.store.getState().status).toBe('signedOut');
  expect(phone.storedValues.size).toBe(0);
  expect(await phone.services.secureStorage.getItem('session-token')).toBeNull();
  expect(await phone.services.files.findUri(PHOTO_PATH)).toBeNull();
});

test('a pull response that arrives after sign-out is discarded', async () => {
  const data = await phone.runtime.api.post('/sync', { body: {} });
  phone.api.addRoute('post', '/sync', async () => {
    await phone.runtime.session.clear();
    return { status: 200, data };
  });

  await phone.engine.pull();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.dogs).toEqual({});
  expect(phone.storedValues.size).toBe(0);
});

import { AxiosError } from 'axios';

import { createApiClient } from './api-client';
import { getErrorMessage } from './error-message';

function createClient(adapter, options = {}) {
  const transport = { serverUrl: 'https://rudel.example', adapter };
  return createApiClient({ transport, getToken: () => 'token', onUnauthorized: () => {}, ...options });
}

function respondWithError(status, data) {
  return async (config) => {
    throw new AxiosError('', undefined, config, null, { status, data, headers: {}, config });
  };
}

test('a request has its path parameters and the bearer token', async () => {
  const adapter = jest.fn(async () => ({ status: 200, headers: {} }));

  await createClient(adapter).get('/dogs/{dog_id}', { path: { dog_id: 'a/b' } });

  expect(adapter.mock.calls[0][0]).toMatchObject({
    baseURL: 'https://rudel.example/api/v1',
    url: '/dogs/a%2Fb',
    headers: { Authorization: 'Bearer token' },
  });
});

test('an upload times out only after 15 s without progress', async () => {
  let config;
  const client = createClient((requestConfig) => {
    config = requestConfig;
    return new Promise(() => {});
  });
  void client.sendRequest({ method: 'put', path: '/photo', onUploadProgress: () => {} });

  await jest.advanceTimersByTimeAsync(14_000);
  config.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_999);
  const wasAbortedEarly = config.signal.aborted;
  await jest.advanceTimersByTimeAsync(1);

  expect([wasAbortedEarly, config.signal.aborted]).toEqual([false, true]);
});

test('a 401 for a token that was replaced meanwhile is ignored', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const client = createClient(respondWithError(401, { code: 'device_revoked' }), {
    getToken,
    onUnauthorized,
  });

  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  [413, '<html>Too large</html>', 'This is too large to send.'],
  [400, { code: 'invalid', field_errors: { name: ['max_length'] } }, 'This is too long.'],
  [403, { code: 'owner_only', message: 'Never shown' }, 'Only the owner can do this.'],
])('status %d with the body %j gives the message "%s"', async (status, body, expectedMessage) => {
  const error = await createClient(respondWithError(status, body))
    .get('/me')
    .catch((reason) => reason);

  expect(getErrorMessage(error)).toBe(expectedMessage);
});

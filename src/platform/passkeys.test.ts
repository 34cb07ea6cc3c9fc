import { create, get } from 'react-native-passkeys';

import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn(), isSupported: jest.fn() }));

function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

test('returns the credential', async () => {
  jest.mocked(get).mockResolvedValue({ id: 'abc', type: 'public-key' } as never);

  expect(await passkeys.getCredential({ challenge: 'xyz' })).toEqual({ id: 'abc', type: 'public-key' });
});

test.each([
  ['iOS', createNativeError('ERR_USER_CANCELLED', 'User cancelled the passkey interaction')],
  ['Android', createNativeError('Passkey Create', 'UserCancelled')],
])('a cancellation on %s gives null', async (_platform, error) => {
  jest.mocked(create).mockRejectedValue(error);

  expect(await passkeys.createCredential({ challenge: 'xyz' })).toBeNull();
});

test('any other failure is thrown', async () => {
  jest.mocked(get).mockRejectedValue(createNativeError('Passkey Get', 'NoCredentials'));

  await expect(passkeys.getCredential({ challenge: 'xyz' })).rejects.toThrow('NoCredentials');
});

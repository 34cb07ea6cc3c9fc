import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('an item stays readable while the phone is locked', async () => {
  await secureStorage.setItem('session', 'abc');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'abc', { keychainAccessible: 'after-first-unlock' });
});

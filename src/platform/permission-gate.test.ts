import type { PermissionResponse } from 'expo';

import { createPermissionGate } from './permission-gate';

function createGate(status: string, canAskAgain: boolean) {
  const response = {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as PermissionResponse;
  return createPermissionGate(
    async () => response,
    async () => response,
  );
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status=%s with canAskAgain=%s reads as %s', async (status, canAskAgain, expected) => {
  expect(await createGate(status, canAskAgain).getPermission()).toBe(expected);
});

test('a refused request is denied even if the system would ask again', async () => {
  expect(await createGate('denied', true).requestPermission()).toBe('denied');
});

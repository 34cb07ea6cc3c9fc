import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { usePermission } from './use-permission';

test('picks up a permission that was granted in the system settings', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const gate = {
    getPermission: jest.fn().mockResolvedValueOnce('denied').mockResolvedValueOnce('granted'),
    requestPermission: jest.fn(),
  };
  const { result } = renderHook(() => usePermission(gate));
  const onAppStateChange = addEventListener.mock.lastCall[1];

  await act(async () => onAppStateChange('active'));

  expect(result.current.status).toBe('granted');
});

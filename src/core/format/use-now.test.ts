import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './use-now';

test('useToday moves to the new day at midnight', () => {
  jest.setSystemTime(new Date('2027-01-15T23:59:30+01:00'));
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-01-16');
});

import { act } from '@testing-library/react-native';

import { BRUNO } from '../../../dev/fakes/api';
import { advanceTime, renderAppHook } from '../../../test/render';

import { useLogWater } from './use-log-feedings';

test('a double tap logs water once', async () => {
  const { api, result } = await renderAppHook(() => useLogWater(BRUNO.id));

  await act(async () => result.current());
  await advanceTime(200);
  await act(async () => result.current());
  await advanceTime();

  expect(api.records.list('feedings')).toMatchObject([{ kind: 'water', at: '2027-01-15T08:41:00.000Z' }]);
});

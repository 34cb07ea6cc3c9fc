import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import { getDeviceTimeZone } from '@/core/format';

import { reloadOnTimeZoneChange } from './time-zone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/core/format', () => ({ getDeviceTimeZone: jest.fn() }));

function changeAppState(status: AppStateStatus, timeZone: string) {
  jest.mocked(getDeviceTimeZone).mockReturnValue(timeZone);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

beforeEach(() => {
  jest.mocked(reloadAppAsync).mockClear();
  jest.mocked(getDeviceTimeZone).mockReturnValue('Europe/Berlin');
  reloadOnTimeZoneChange();
});

test('reloads on a return to the foreground in another zone', () => {
  changeAppState('active', 'Europe/Lisbon');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('keeps running in the same zone', () => {
  changeAppState('active', 'Europe/Berlin');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload in the background', () => {
  changeAppState('background', 'Europe/Lisbon');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

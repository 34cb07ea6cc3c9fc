import * as ExpoLocation from 'expo-location';

import { createLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const expo = jest.mocked(ExpoLocation);

test('returns the coordinates of the current position', async () => {
  expo.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.55, longitude: 9.99 } } as never);

  expect(await createLocation().getCurrentPosition()).toEqual({ lat: 53.55, lng: 9.99 });
});

test('only the first request may offer to turn on location services', async () => {
  expo.getCurrentPositionAsync.mockReset().mockRejectedValue(new Error('Location services are off'));
  const location = createLocation();

  await Promise.allSettled([location.getCurrentPosition(), location.getCurrentPosition()]);

  const options = expo.getCurrentPositionAsync.mock.calls.map(([callOptions]) => callOptions);
  expect(options).toMatchObject([{ mayShowUserSettingsDialog: true }, { mayShowUserSettingsDialog: false }]);
});

test('has no last known position when the last fix is older than 10 minutes', async () => {
  expo.getLastKnownPositionAsync.mockImplementation(async (options) =>
    options?.maxAge === 600_000 ? null : ({ coords: { latitude: 48.1, longitude: 11.6 } } as never),
  );

  expect(await createLocation().getLastKnownPosition()).toBeNull();
});

test('a refused request is denied', async () => {
  expo.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false } as never);

  expect(await createLocation().requestPermission()).toBe('denied');
});

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPlatformServices, type BuildSettings } from '.';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('./background-tasks', () => ({ createBackgroundTasks: jest.fn() }));
jest.mock('./camera', () => ({}));
jest.mock('./connectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./date-picker', () => ({}));
jest.mock('./health-connect', () => ({ healthConnect: 'Health Connect' }));
jest.mock('./health-kit', () => ({ healthKit: 'HealthKit' }));
jest.mock('./map-view', () => ({ MapView: 'MapView' }));
jest.mock('./media-picker', () => ({}));
jest.mock('./notifications', () => ({ createNotifications: jest.fn() }));
jest.mock('./passkeys', () => ({}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const isIos = Platform.OS === 'ios';

function createServices(settings: Partial<BuildSettings> = {}) {
  const defaults = { serverUrl: 'https://rudel.example', hasFirebase: false, hasMapsKey: {} };
  Object.assign(Constants.expoConfig ?? {}, { extra: { ...defaults, ...settings } });
  return createPlatformServices();
}

test('a missing server URL names its variable', () => {
  expect(() => createServices({ serverUrl: undefined })).toThrow('EXPO_PUBLIC_SERVER_URL');
});

test('a trailing slash is removed from the server URL', () => {
  expect(createServices({ serverUrl: 'https://rudel.example/' }).api.serverUrl).toBe('https://rudel.example');
});

test('only the platform with a Maps key has a map', () => {
  expect(createServices({ hasMapsKey: { ios: true, android: false } }).MapView).toBe(
    isIos ? 'MapView' : null,
  );
});

test.each([
  ['https://rudel.example/privacy', 'https://rudel.example/privacy'],
  ['', null],
  [undefined, null],
])('PRIVACY_POLICY_URL=%s gives the policy %s', (privacyPolicyUrl, expected) => {
  expect(createServices({ privacyPolicyUrl }).privacyPolicyUrl).toBe(expected);
});

test('each platform reads its own health store', () => {
  expect(createServices().healthSource).toBe(isIos ? 'HealthKit' : 'Health Connect');
});

test('billing reports the store as unavailable', async () => {
  await expect(createServices().billing.getEntitlements()).rejects.toMatchObject({ reason: 'unavailable' });
});

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

const ERROR = new Error('The pull failed with status=500');

beforeEach(() => jest.clearAllMocks());
afterEach(() => Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined }));

test('records an error', () => {
  createCrashReporter(true).recordError(ERROR);

  expect(recordError).toHaveBeenCalledWith('crashlytics', ERROR);
});

test('does not start Crashlytics in a build without Firebase', () => {
  createCrashReporter(false).recordError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a failing report does not throw', () => {
  jest.mocked(recordError).mockImplementationOnce(() => {
    throw new Error('No Firebase App');
  });

  expect(() => createCrashReporter(true).recordError(ERROR)).not.toThrow();
});

test('records an unhandled rejection in a release build', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  createCrashReporter(true);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR);

  expect(recordError).toHaveBeenCalledWith('crashlytics', ERROR);
});

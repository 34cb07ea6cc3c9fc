import type { CrashReporter } from '@/core/services';

declare const HermesInternal: {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

function startCrashlytics(): CrashReporter['recordError'] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The import throws when Firebase is not linked.
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // getCrashlytics installs the handler for uncaught errors.
  const crashlytics = firebase.getCrashlytics();

  function recordError(error: Error): void {
    try {
      firebase.recordError(crashlytics, error);
    } catch {
      // A failed report must not affect the caller.
    }
  }

  // Crashlytics tracks rejections of the `promise` polyfill only, which Hermes does not use.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => reason instanceof Error && recordError(reason),
    });
  }
  return recordError;
}

/** Drops every report in a build without Firebase configuration files. */
export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  return { recordError: hasFirebase ? startCrashlytics() : () => {} };
}

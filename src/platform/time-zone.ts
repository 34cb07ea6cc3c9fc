import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { getDeviceTimeZone } from '@/core/format';
import { hasUnsavedForm } from '@/ui';

/**
 * Hermes caches the zone in which it started, and React Native does not reset that cache. After a journey, every
 * `Date` would show and record the previous zone's time until the process ends, so the runtime is replaced.
 * An unsaved form defers that to a later return to the foreground. Saved writes are already in the stored outbox.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getDeviceTimeZone();
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && getDeviceTimeZone() !== launchTimeZone && !hasUnsavedForm()) {
      void reloadAppAsync('The time zone changed');
    }
  });
}

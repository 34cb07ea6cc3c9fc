import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { getDeviceTimeZone } from '@/core/format';

/**
 * Hermes caches the zone in which it started, and React Native does not reset that cache. After a journey, every
 * `Date` would show and record the previous zone's time until the process ends, so the runtime is replaced.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getDeviceTimeZone();
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && getDeviceTimeZone() !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}

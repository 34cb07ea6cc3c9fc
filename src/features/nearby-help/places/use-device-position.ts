import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices, type Coordinates } from '@/core/services';

// About 300 m. A smaller correction would reload the list without changing it.
const MIN_MOVEMENT_DEGREES = 0.003;

export interface DevicePosition {
  position: Coordinates | null;
  hasFailed: boolean;
}

function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) >= MIN_MOVEMENT_DEGREES;
}

/** Gives the last known position at once and then the current one, each time the screen comes into view. */
export function useDevicePosition(isEnabled: boolean): DevicePosition {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      function updatePosition(next: Coordinates | null): void {
        setPosition((previous) => (previous && next && !hasMoved(previous, next) ? previous : next));
      }

      async function locateDevice(): Promise<void> {
        setHasFailed(false);
        updatePosition(await location.getLastKnownPosition().catch(() => null));
        await location.getCurrentPosition().then(updatePosition, () => setHasFailed(true));
      }

      if (!isEnabled) {
        return undefined;
      }
      void locateDevice();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          void locateDevice();
        }
      });
      return () => subscription.remove();
    }, [isEnabled, location]),
  );

  return { position: isEnabled ? position : null, hasFailed };
}

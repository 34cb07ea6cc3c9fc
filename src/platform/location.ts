import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import { MINUTE_MS } from '@/core/format';
import type { Coordinates, Location } from '@/core/services';

import { createPermissionGate } from './permission-gate';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function toCoordinates({ coords }: LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export function createLocation(): Location {
  let isFirstRequest = true;

  return {
    ...createPermissionGate(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

    async getLastKnownPosition() {
      const position = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
      return position ? toCoordinates(position) : null;
    },

    async getCurrentPosition() {
      // With location services off, Android offers to turn them on. Closing that dialog makes the app `active`,
      // on which callers request the position again, so a dialog for each request could never be declined.
      const mayShowUserSettingsDialog = isFirstRequest;
      isFirstRequest = false;
      return toCoordinates(
        await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog }),
      );
    },
  };
}

import type { Location } from '@/core/services';

import type { FakeDevice } from '../device';

import { createPermissionGate } from './permission-gate';

export function createFakeLocation(device: FakeDevice): Location {
  return {
    ...createPermissionGate(device, 'location'),

    async getLastKnownPosition() {
      return device.state.positionMode === 'available' ? device.state.position : null;
    },

    async getCurrentPosition() {
      const { position, positionMode } = device.state;
      if (positionMode === 'failing') {
        throw new Error('No position is available with positionMode=failing');
      }
      return positionMode === 'slow' ? new Promise<never>(() => {}) : position;
    },
  };
}

import { PermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionGate } from '@/core/services';

type PermissionCall = () => Promise<PermissionResponse>;

export function createPermissionGate(
  getResponse: PermissionCall,
  requestResponse: PermissionCall,
): PermissionGate {
  return {
    async getPermission() {
      const { status, canAskAgain } = await getResponse();
      if (status === PermissionStatus.GRANTED) {
        return 'granted';
      }
      // Android reports status=denied while it would still show the dialog, for notifications even on first launch.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { status } = await requestResponse();
      return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
  };
}

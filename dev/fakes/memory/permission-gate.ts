import type { PermissionGate, PermissionStatus } from '@/core/services';

import type { FakeDevice, PermissionName } from '../device';

export function getPermissionStatus(device: FakeDevice, name: PermissionName): PermissionStatus {
  return device.state.permissions[name] ?? 'granted';
}

export function createPermissionGate(device: FakeDevice, name: PermissionName): PermissionGate {
  return {
    getPermission: async () => getPermissionStatus(device, name),
    async requestPermission() {
      if (getPermissionStatus(device, name) === 'undetermined') {
        device.configure({ permissions: { [name]: device.state.permissionResponse } });
      }
      return getPermissionStatus(device, name);
    },
  };
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

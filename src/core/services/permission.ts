/** `undetermined` means that a request shows the system dialog; after `denied`, only Settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

import type {
  Coordinates,
  LocalFile,
  NotificationContent,
  PermissionStatus,
  ScheduledNotification,
  StoredFile,
  Workout,
} from '../../../src/core/services';

export type PermissionName = 'camera' | 'health' | 'location' | 'notifications';

/** A `Workout` with ISO 8601 instants, so that `DeviceSettings` can be serialized as JSON. */
export type WorkoutSample = Omit<Workout, 'startAt' | 'endAt'> & { startAt: string; endAt: string };

export interface DeviceSettings {
  /** A missing permission is `granted`. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The user's answer to the request of an `undetermined` permission. */
  permissionResponse: 'granted' | 'denied';
  position: Coordinates;
  /** With `slow` and `failing` there is no last known position; `slow` never resolves the current one. */
  positionMode: 'available' | 'slow' | 'failing';
  isHealthAvailable: boolean;
  /** Null generates one workout for each of the last three days. */
  workouts: WorkoutSample[] | null;
  /** Steps by local date. Null generates a count for every day. */
  stepCounts: Record<string, number> | null;
  billingMode: 'available' | 'slow' | 'unreachable' | 'declined';
  entitlements: string[];
  deviceToken: string | null;
  /** As on Android 14 and later. Read once, at start. */
  hasExactAlarmSwitch: boolean;
  isConnected: boolean;
  isPasskeySupported: boolean;
  /** The result of the in-memory pickers; null cancels. The browser opens a file input instead. */
  pickedFile: LocalFile | null;
  /** Whether the browser draws notification banners and share sheets over the app. */
  isSystemUiVisible: boolean;
}

export type SharedItem =
  | { kind: 'text'; text: string }
  | { kind: 'pdf'; html: string; fileName: string }
  | { kind: 'file' | 'preview'; file: StoredFile; uri: string };

/** What the app has done to the device, oldest first. */
export interface DeviceLog {
  presentedNotifications: NotificationContent[];
  scheduledNotifications: ScheduledNotification[];
  sharedItems: SharedItem[];
  openedUrls: string[];
  openedSettings: ('alarm' | 'app' | 'health')[];
  crashReports: string[];
}

export type DeviceState = DeviceSettings & DeviceLog;

const HAMBURG = { lat: 53.5511, lng: 9.9937 };

export const INITIAL_DEVICE_STATE: DeviceState = {
  permissions: {},
  permissionResponse: 'granted',
  position: HAMBURG,
  positionMode: 'available',
  isHealthAvailable: true,
  workouts: null,
  stepCounts: null,
  billingMode: 'available',
  entitlements: [],
  deviceToken: 'fake-device-token',
  hasExactAlarmSwitch: false,
  isConnected: true,
  isPasskeySupported: true,
  pickedFile: null,
  isSystemUiVisible: true,

  presentedNotifications: [],
  scheduledNotifications: [],
  sharedItems: [],
  openedUrls: [],
  openedSettings: [],
  crashReports: [],
};

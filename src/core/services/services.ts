import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type {
  BackgroundTasks,
  Billing,
  Connectivity,
  CrashReporter,
  Linking,
  SystemSettings,
} from './device';
import type { FileStore, Sharing } from './files';
import type { HealthSource } from './health-source';
import type { Location, MapViewProps } from './location';
import type { Camera, DatePickerProps, MediaPicker } from './media';
import type { Notifications } from './notifications';
import type { Passkeys, SecureStorage } from './security';

/** Everything that only a phone has. Each entry point builds one and passes it to `mountApp`. */
export interface Services {
  api: ApiTransport;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileStore;
  healthSource: HealthSource;
  linking: Linking;
  location: Location;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  mediaPicker: MediaPicker;
  notifications: Notifications;
  passkeys: Passkeys;
  /** The operator's own policy. Null when the build names none. */
  privacyPolicyUrl: string | null;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemSettings: SystemSettings;
}

export interface ApiTransport {
  /** The server's origin without a trailing slash, such as `https://rudel.example`. */
  serverUrl: string;
  adapter: AxiosAdapter;
  createSocket: (url: string) => WebSocket;
}

import type { PermissionStatus } from './permission';

export interface Workout {
  /** The health store's sample id. */
  id: string;
  kind: 'walking' | 'running' | 'hiking' | 'cycling' | 'other';
  startAt: Date;
  endAt: Date;
  distanceKm: number | null;
}

export interface DailySteps {
  /** A local date, `YYYY-MM-DD`. */
  date: string;
  stepCount: number;
}

export interface HealthSource {
  isAvailable: () => Promise<boolean>;
  /** iOS does not reveal a read denial: it reports `granted` and returns no samples. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Opens the system screen that holds the health permissions. */
  openSettings: () => Promise<void>;
  readDailySteps: (from: Date, to: Date) => Promise<DailySteps[]>;
  readWorkouts: (from: Date, to: Date) => Promise<Workout[]>;
}

/** Thrown by the read functions when the permission was withdrawn. */
export class HealthPermissionError extends Error {}

export interface BackgroundTasks {
  /** Call once at module load: the system may start `task` with no React tree mounted. */
  registerPeriodicTask: (task: () => Promise<void>) => void;
}

export interface Billing {
  getEntitlements: () => Promise<string[]>;
  purchase: (productId: string) => Promise<string[]>;
  restore: () => Promise<string[]>;
}

export class BillingError extends Error {
  constructor(readonly reason: 'unavailable' | 'declined') {
    super(`Billing failed with reason=${reason}`);
  }
}

export interface Connectivity {
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface CrashReporter {
  /** Never throws. `error` must hold no personal data. */
  recordError: (error: Error) => void;
}

export interface SystemSettings {
  openAppSettings: () => Promise<void>;
}

export interface Linking {
  /** Opens a `tel:`, `https:` or maps URL in another app. Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}

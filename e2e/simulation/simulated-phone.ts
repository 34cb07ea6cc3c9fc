import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { createMemoryFileStore } from '../../dev/fakes/memory/files';
import { createMemorySecureStorage } from '../../dev/fakes/memory/secure-storage';
import type { User } from '../../src/core/auth/session';
import { createRuntime, type Runtime } from '../../src/core/runtime/runtime';
import type { WriteInput } from '../../src/core/sync/write';
import { createMemoryStorage } from '../../test/memory-storage';

import type { Network } from './network';

const NEVER = new Promise<never>(() => {});

/** `interrupted`: the process died before it confirmed or refused the write. */
export type SubmitResult = 'confirmed' | 'notStored' | 'interrupted';

/** The app's real runtime, in a process that can die between any two storage writes. */
export class SimulatedPhone {
  runtime!: Runtime;
  isAlive = false;
  isStorageFull = false;
  isTokenExpired = false;
  /** Counts down with each storage write; the process dies instead of the write that reaches 0. */
  storageWritesUntilCrash = Infinity;

  private readonly storedValues = new Map<string, string>();
  private readonly secureStorage = createMemorySecureStorage();
  private processExit = new AbortController();

  constructor(
    readonly user: User,
    private readonly token: string,
    private readonly serverUrl: string,
    private readonly network: Network,
  ) {}

  get state() {
    return this.runtime.sync.store.getState();
  }

  get engine() {
    return this.runtime.sync.getEngine();
  }

  async restart(): Promise<void> {
    this.kill();
    const processExit = (this.processExit = new AbortController());
    this.isAlive = true;
    this.runtime = createRuntime({
      // No timer fires: the simulation decides when a phone retries.
      clock: { getTime: () => Date.now(), startTimer: () => () => {} },
      createId: randomUUID,
      presentNotification: async () => {},
      storage: createMemoryStorage(this.storedValues, (_key, operation) =>
        this.interceptWrite(processExit.signal, operation),
      ),
      services: {
        api: {
          serverUrl: this.serverUrl,
          adapter: this.createAdapter(processExit.signal),
          createSocket: failSocket,
        },
        crashReporter: { recordError: () => {} },
        files: createMemoryFileStore(),
        secureStorage: this.secureStorage,
      },
    });
    await this.runtime.ready;
  }

  async signIn(): Promise<void> {
    this.isTokenExpired = false;
    await this.waitUnlessKilled(
      this.runtime.session.signIn({ token: this.token, user: this.user }).catch(() => {}),
    );
  }

  async submitWrite(write: WriteInput): Promise<SubmitResult> {
    const result = this.engine.submitWrites(write).then(
      () => 'confirmed' as const,
      () => 'notStored' as const,
    );
    return (await this.waitUnlessKilled(result)) ?? 'interrupted';
  }

  private kill(): void {
    this.isAlive = false;
    this.storageWritesUntilCrash = Infinity;
    this.processExit.abort();
  }

  /** Resolves to undefined when the process dies first. */
  private waitUnlessKilled<Result>(promise: Promise<Result>): Promise<Result | undefined> {
    const { signal } = this.processExit;
    return new Promise((resolve) => {
      const handleExit = () => resolve(undefined);
      signal.addEventListener('abort', handleExit);
      void promise.then(resolve).finally(() => signal.removeEventListener('abort', handleExit));
      if (signal.aborted) {
        handleExit();
      }
    });
  }

  private async interceptWrite(exitSignal: AbortSignal, operation: 'set' | 'remove'): Promise<void> {
    if (!exitSignal.aborted && --this.storageWritesUntilCrash <= 0) {
      this.kill();
    }
    if (exitSignal.aborted) {
      await NEVER;
    }
    if (this.isStorageFull && operation === 'set') {
      throw new Error('The simulated storage is full');
    }
  }

  /** A request that has left a process still reaches the server after the process has died. */
  private createAdapter(exitSignal: AbortSignal): AxiosAdapter {
    return async (config) => {
      if (exitSignal.aborted) {
        await NEVER;
      }
      if (this.isTokenExpired) {
        config.headers.Authorization = 'Bearer expired';
      }
      // Without the signal, the app's real-time timeout cannot cancel a request on a slow machine.
      config.signal = undefined;
      return this.network.adapter(config).finally(() => (exitSignal.aborted ? NEVER : undefined));
    };
  }
}

function failSocket(): never {
  throw new Error('A simulated phone opens no WebSocket');
}

import { createId } from '@/core/id';
import { createRuntime, type Runtime } from '@/core/runtime/runtime';
import { buildCreateWrite, selectRecords, type SyncNotification, type WriteInput } from '@/core/sync';
import { systemClock } from '@/core/sync/engine-context';

import { ANNA, BRUNO, buildFeeding, FakeApi, type RecordSet } from '../dev/fakes/api';
import { FakeDevice } from '../dev/fakes/device';
import { createMemoryServices } from '../dev/fakes/memory';

import { createMemoryStorage } from './memory-storage';

/** The runtime without React, on the API fake, with a storage that outlives a restart. */
class HeadlessPhone {
  readonly device = new FakeDevice();
  readonly storedValues = new Map<string, string>();
  readonly presentedNotifications: SyncNotification[] = [];
  readonly services;
  /** Writing a key that matches fails. */
  failingKeys: RegExp | null = null;
  runtime!: Runtime;

  constructor(readonly api: FakeApi) {
    this.services = { ...createMemoryServices(this.device), api: api.transport };
  }

  get state() {
    return this.runtime.sync.store.getState();
  }

  get engine() {
    return this.runtime.sync.getEngine();
  }

  /** Drops the previous process with its timers, and starts a new one. */
  async restart() {
    jest.clearAllTimers();
    this.runtime = createRuntime({
      services: this.services,
      storage: createMemoryStorage(this.storedValues, (key, operation) => {
        if (operation === 'set' && this.failingKeys?.test(key)) {
          throw new Error('database or disk is full');
        }
      }),
      clock: systemClock,
      createId,
      presentNotification: async (notification) => void this.presentedNotifications.push(notification),
    });
    await this.runtime.ready;
  }

  /** Submits `writes`, then lets the requests that are due finish. */
  async submit(...writes: (WriteInput | null)[]) {
    await this.engine.submitWrites(...writes);
    await jest.advanceTimersByTimeAsync(0);
  }

  listFoods() {
    return selectRecords(this.state, 'feedings', BRUNO.id).map((feeding) => feeding.label);
  }

  listWrites() {
    return this.state.writes.map(({ label, status }) => `${label}: ${status}`);
  }

  countRequests(path: string) {
    return this.api.requests.filter((request) => request.path === path).length;
  }
}

/** A phone on which Anna is signed in and has synced Bruno. */
export async function startHeadlessPhone(records: RecordSet = {}) {
  const phone = new HeadlessPhone(new FakeApi(ANNA, { dogs: [BRUNO], ...records }));
  await phone.restart();
  await phone.runtime.session.signIn({ token: 'first-token', user: ANNA });
  await phone.runtime.synchronize();
  phone.api.requests.length = 0;
  return phone;
}

export function buildMealWrite(food: string, fields = {}) {
  return buildCreateWrite({
    collection: 'feedings',
    record: buildFeeding({ label: food, ...fields }),
    label: food,
  });
}

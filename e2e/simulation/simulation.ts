import { ActionLog } from './action-log';
import type { Network } from './network';
import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';
import { drawUserAction } from './user-actions';

const MAX_PACKETS_PER_OPERATION = 12;
const MAX_SYNC_ROUNDS = 10;

interface SimulationOptions {
  dogId: string;
  phones: SimulatedPhone[];
  network: Network;
  random: Random;
  /** Operation n is dated n seconds after this instant. */
  startTime: Date;
}

export class Simulation {
  readonly actionLog = new ActionLog();
  /** Confirmed writes that were missing from their own phone's screen at some point. */
  readonly missingWrites = new Set<string>();
  readonly counts = { restarts: 0, signIns: 0 };
  private operationCount = 0;

  constructor(private readonly options: SimulationOptions) {}

  /** Each operation is one user's write, beside random faults, pulls and packet deliveries. */
  async runOperations(count: number): Promise<void> {
    const { phones, network, random } = this.options;
    for (let index = 0; index < count; index++) {
      const phone = random.drawItem(phones)!;
      await this.changeConditions(phone);
      await this.submitRandomWrite(phone);
      if (random.drawChance(50)) {
        void random.drawItem(phones)!.runtime.synchronize();
      }
      for (let packetCount = random.drawInteger(MAX_PACKETS_PER_OPERATION); packetCount > 0; packetCount--) {
        await network.deliverPacket();
      }
      phones.filter(({ isAlive }) => isAlive).forEach((livePhone) => this.inspectScreen(livePhone));
    }
  }

  /** Ends every fault and lets the phones sync until their outboxes are empty. */
  async drainOutboxes(): Promise<void> {
    const { phones, network } = this.options;
    network.hasFaults = false;
    for (const phone of phones) {
      phone.isStorageFull = false;
      await phone.restart();
      await phone.signIn();
    }
    for (let round = 0; round < MAX_SYNC_ROUNDS; round++) {
      const wasIdle = phones.every(({ state }) => state.writes.length === 0);
      phones.forEach((phone) => void phone.runtime.synchronize());
      await network.deliverAllPackets();
      phones.forEach((phone) => this.inspectScreen(phone));
      if (wasIdle) {
        return;
      }
    }
    throw new Error(`The outboxes are not empty after ${MAX_SYNC_ROUNDS} rounds`);
  }

  private async changeConditions(phone: SimulatedPhone): Promise<void> {
    const { random } = this.options;
    if (!phone.isAlive || random.drawChance(2)) {
      this.counts.restarts += 1;
      await phone.restart();
    }
    if (phone.runtime.session.store.getState().isTokenExpired && random.drawChance(40)) {
      this.counts.signIns += 1;
      await phone.signIn();
    }
    phone.isTokenExpired ||= random.drawChance(2);
    phone.isStorageFull = random.drawChance(phone.isStorageFull ? 50 : 2);
    if (random.drawChance(8)) {
      phone.storageWritesUntilCrash = 1 + random.drawInteger(8);
    }
  }

  private async submitRandomWrite(phone: SimulatedPhone): Promise<void> {
    const { dogId, random, startTime } = this.options;
    const operationNumber = ++this.operationCount;
    const at = new Date(startTime.getTime() + operationNumber * 1000).toISOString();
    const userId = phone.user.id;
    const action =
      phone.state.dogs[dogId] &&
      drawUserAction({ state: phone.state, dogId, userId, operationNumber, at, random });
    if (action) {
      this.actionLog.addEntry({ ...action, userId, result: await phone.submitWrite(action.write) });
    }
  }

  /** Reads the notices and the failed writes as a user would, and then dismisses them. */
  private inspectScreen(phone: SimulatedPhone): void {
    const { dogs, notices, writes } = phone.state;
    for (const { id, label = '', error } of notices) {
      if (error.code !== 'task_already_done' && error.code !== 'storage_failed') {
        this.actionLog.refusalCodes.set(label, error.code);
      }
      void phone.engine.dismissNotice(id);
    }
    for (const { id, label, error } of writes.filter(({ status }) => status === 'failed')) {
      this.actionLog.refusalCodes.set(label, error!.code);
      void phone.engine.discardWrite(id);
    }
    const records = dogs[this.options.dogId];
    if (records) {
      this.actionLog
        .findMissingWrites(phone.user.id, records)
        .forEach((label) => this.missingWrites.add(label));
    }
  }
}

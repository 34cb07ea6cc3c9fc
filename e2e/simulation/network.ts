import { setImmediate } from 'node:timers/promises';

import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Random } from './random';

const FAULT_PERCENT = 8;

const sendOverHttp = axios.getAdapter('http');

/**
 * Holds every request and every response until `deliverPacket` picks it, so that the seed alone decides the
 * order in which the server and the phones see them, and which of them are lost.
 */
export class Network {
  hasFaults = true;
  readonly counts = { requests: 0, droppedRequests: 0, lostResponses: 0 };
  private readonly packets: (() => Promise<void>)[] = [];

  constructor(private readonly random: Random) {}

  readonly adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const fail = () =>
        reject(new AxiosError('The simulated network lost the packet', AxiosError.ERR_NETWORK));

      this.packets.push(async () => {
        this.counts.requests += 1;
        if (this.drawFault()) {
          this.counts.droppedRequests += 1;
          return fail();
        }
        const response = sendOverHttp({ ...config, proxy: false });
        await response.catch(() => {});
        this.packets.push(async () => {
          if (this.drawFault()) {
            this.counts.lostResponses += 1;
            return fail();
          }
          await response.then(resolve, reject);
        });
      });
    });

  /** Returns false when nothing is in transit. */
  async deliverPacket(): Promise<boolean> {
    await setImmediate();
    const [packet] = this.packets.splice(this.random.drawInteger(Math.max(this.packets.length, 1)), 1);
    await packet?.();
    await setImmediate();
    return packet !== undefined;
  }

  async deliverAllPackets(): Promise<void> {
    while (await this.deliverPacket()) {}
  }

  private drawFault(): boolean {
    return this.hasFaults && this.random.drawChance(FAULT_PERCENT);
  }
}

import { getServerExecutable } from '../../scripts/server-commands';

import { startProcess, waitForPort, type ManagedProcess } from './managed-process';
import { startProxy, type Proxy } from './proxy';
import { FIRST_PORT, ServerStack } from './server-stack';

/** The server's clock starts at this instant and runs on. It is a Friday. */
const START_TIME = new Date('2027-01-15T09:41:00+01:00');

const PORTS_PER_WORKER = 3;

/** The development server in one process, on a fixed date. */
export class TestServer extends ServerStack {
  private readonly clockOffsetMs = START_TIME.getTime() - Date.now();
  private django: ManagedProcess | null = null;
  private proxy: Proxy | null = null;

  constructor(workerIndex: number) {
    super(FIRST_PORT + workerIndex * PORTS_PER_WORKER, `_e2e_${workerIndex}`);
    this.environment.DJANGO_SETTINGS_MODULE = 'rudel_dev.e2e_settings';
    this.environment.CLOCK_OFFSET_SECONDS = String(this.clockOffsetMs / 1000);
  }

  override async setUp(): Promise<void> {
    await super.setUp();
    this.proxy = await startProxy({ port: this.port, apiPort: this.apiPort, socketPort: this.apiPort });
    await this.start();
  }

  override async tearDown(): Promise<void> {
    await this.stop();
    this.proxy?.stop();
    await super.tearDown();
  }

  /** Starts Django unless it is running. */
  async start(): Promise<void> {
    const args = ['--verbosity', '0', '--port', String(this.apiPort), 'rudel_dev.asgi:application'];
    this.django ??= startProcess(getServerExecutable('daphne'), args, this.environment);
    await waitForPort(this.apiPort);
  }

  /** Kills Django. The app's files are still served. */
  async stop(): Promise<void> {
    await this.django?.stop();
    this.django = null;
  }

  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }
}

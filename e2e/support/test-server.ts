import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  DEV_SERVER_ENVIRONMENT,
  getDatabaseUrl,
  getServerExecutable,
  runManageCommand,
  startProcess,
  waitForPort,
  type Environment,
  type ManagedProcess,
} from '../../scripts/processes';

import { generateEmail, signInByApi, type ApiClient } from './api-client';
import { Mailbox } from './mailbox';
import { startProxy } from './proxy';

/** The server's clock starts at this instant and runs on. It is a Friday. */
export const START_TIME = new Date('2027-01-15T09:41:00+01:00');

const PORTS_PER_WORKER = 3;

export interface SeededHousehold {
  ownerEmail: string;
  caregiverEmail: string;
}

/** The real Django server on a database of its own, with an SMTP server and the exported app. */
export class TestServer {
  readonly url: string;
  readonly mailbox: Mailbox;
  readonly apiPort: number;
  private readonly port: number;
  private readonly clockOffsetMs = START_TIME.getTime() - Date.now();
  private readonly environment: Environment & { MEDIA_ROOT: string };
  private django: ManagedProcess | null = null;
  private proxy: { stop: () => void } | null = null;

  constructor(workerIndex: number) {
    this.port = Number(process.env.E2E_PORT ?? 8300) + workerIndex * PORTS_PER_WORKER;
    this.apiPort = this.port + 1;
    this.mailbox = new Mailbox(this.port + 2);
    // WebAuthn accepts localhost without TLS, but no IP address.
    this.url = `http://localhost:${this.port}`;
    this.environment = {
      ...DEV_SERVER_ENVIRONMENT,
      DJANGO_SETTINGS_MODULE: 'rudel_dev.e2e_settings',
      CLOCK_OFFSET_SECONDS: String(this.clockOffsetMs / 1000),
      DATABASE_URL: getDatabaseUrl(`_e2e_${workerIndex}`),
      EMAIL_URL: this.mailbox.url,
      MEDIA_ROOT: mkdtempSync(path.join(tmpdir(), 'rudel-media-')),
      PUBLIC_URL: this.url,
      REDIS_URL: '',
    };
  }

  async setUp(): Promise<void> {
    await this.runCommand(['prepare_database', '--reset']);
    await this.mailbox.start();
    this.proxy = await startProxy({ port: this.port, apiPort: this.apiPort, socketPort: this.apiPort });
    await this.start();
  }

  async tearDown(): Promise<void> {
    await this.stop();
    this.proxy?.stop();
    await this.mailbox.stop();
    rmSync(this.environment.MEDIA_ROOT, { recursive: true });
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

  runCommand(args: string[]): Promise<string> {
    return runManageCommand(args, this.environment);
  }

  /** Creates the sample household of `npm run dev` under new addresses. */
  async seedHousehold(args: string[] = []): Promise<SeededHousehold> {
    const [ownerEmail, caregiverEmail] = [generateEmail('Anna'), generateEmail('Ben')];
    await this.runCommand([
      'seed',
      '--owner-email',
      ownerEmail,
      '--caregiver-email',
      caregiverEmail,
      ...args,
    ]);
    return { ownerEmail, caregiverEmail };
  }

  /** Signs up a user who has no phone in the test. */
  async createUser(name: string): Promise<ApiClient> {
    const api = await signInByApi(this.url, this.mailbox, generateEmail(name));
    await api.request('PATCH', '/me', { display_name: name });
    return api;
  }
}

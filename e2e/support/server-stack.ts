import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_SERVER_ENVIRONMENT, runManageCommand, type Environment } from '../../scripts/server-commands';

import { ApiClient, generateEmail } from './api-client';
import { Mailbox } from './mailbox';

export const FIRST_PORT = Number(process.env.E2E_PORT ?? 8300);

export interface SeededHousehold {
  ownerEmail: string;
  caregiverEmail: string;
}

/** Returns DATABASE_URL with `suffix` appended to its database name. */
function getDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/rudel');
  url.pathname += suffix;
  return url.href;
}

/** A server on a database of its own, with an SMTP server. It uses the ports from `port` upwards. */
export abstract class ServerStack {
  /** The proxy, which serves the exported app, /api and /ws. WebAuthn accepts localhost but no IP address. */
  readonly url: string;
  readonly apiPort: number;
  /** The API without the proxy. */
  readonly apiUrl: string;
  readonly mailbox: Mailbox;
  readonly temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rudel-'));
  readonly environment: Environment;

  constructor(
    readonly port: number,
    databaseSuffix: string,
  ) {
    this.url = `http://localhost:${port}`;
    this.apiPort = port + 1;
    this.apiUrl = `http://localhost:${this.apiPort}`;
    this.mailbox = new Mailbox(port + 2);
    this.environment = {
      ...DEV_SERVER_ENVIRONMENT,
      DATABASE_URL: getDatabaseUrl(databaseSuffix),
      EMAIL_URL: this.mailbox.url,
      MEDIA_ROOT: path.join(this.temporaryDirectory, 'media'),
      PUBLIC_URL: this.url,
      REDIS_URL: '',
    };
  }

  async setUp(): Promise<void> {
    await this.runCommand(['prepare_database', '--reset']);
    await this.mailbox.start();
  }

  async tearDown(): Promise<void> {
    await this.mailbox.stop();
    rmSync(this.temporaryDirectory, { recursive: true });
  }

  /** Runs manage.py with the development settings, and returns its output. */
  runCommand(args: string[]): Promise<string> {
    return runManageCommand(args, this.environment);
  }

  /** Creates the sample household of `npm run dev` under new addresses. */
  async seedHousehold({ dogCount = 2, historyDays = 42 } = {}): Promise<SeededHousehold> {
    const [ownerEmail, caregiverEmail] = [generateEmail('Anna'), generateEmail('Ben')];
    await this.runCommand([
      'seed',
      `--owner-email=${ownerEmail}`,
      `--caregiver-email=${caregiverEmail}`,
      `--dog-count=${dogCount}`,
      `--history-days=${historyDays}`,
    ]);
    return { ownerEmail, caregiverEmail };
  }

  async signIn(email: string): Promise<ApiClient> {
    const anonymous = new ApiClient(this.apiUrl);
    await anonymous.request('POST', '/auth/code', { email });
    const code = await this.mailbox.readCode(email);
    const { token } = await anonymous.request<{ token: string }>('POST', '/auth/verify', { email, code });
    return new ApiClient(this.apiUrl, token);
  }

  /** Signs up a user who has no phone. */
  async createUser(name: string): Promise<ApiClient> {
    const api = await this.signIn(generateEmail(name));
    await api.request('PATCH', '/me', { display_name: name });
    return api;
  }
}

import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { getServerExecutable, type Environment } from '../../scripts/server-commands';

import { startProcess, waitForPort, type ManagedProcess } from './managed-process';
import { startProxy, type Proxy } from './proxy';
import { FIRST_PORT, ServerStack } from './server-stack';

const PROCESS_NAMES = ['redis', 'api', 'socket', 'worker', 'beat'] as const;

export type ProcessName = (typeof PROCESS_NAMES)[number];

/** The processes of docs/deployment.md with the production settings, and a Redis of their own. */
export class ProductionStack extends ServerStack {
  readonly socketPort = this.port + 3;
  readonly socketUrl = `ws://127.0.0.1:${this.socketPort}/ws`;
  readonly processes = new Map<ProcessName, ManagedProcess>();
  private readonly redisPort = this.port + 4;
  readonly productionEnvironment: Environment = {
    DJANGO_SETTINGS_MODULE: 'config.settings.production',
    REDIS_URL: `redis://127.0.0.1:${this.redisPort}`,
    SECRET_KEY: randomBytes(48).toString('base64url'),
    WEB_CONCURRENCY: '2',
    // Celery warns at length when CI runs it as root.
    PYTHONWARNINGS: 'ignore',
  };
  private proxy: Proxy | null = null;

  constructor() {
    super(FIRST_PORT, '_production');
  }

  override async setUp(): Promise<void> {
    await super.setUp();
    const { port, apiPort, socketPort } = this;
    this.proxy = await startProxy({ port, apiPort, socketPort, headers: { 'x-forwarded-proto': 'https' } });
    await this.startAll();
  }

  override async tearDown(): Promise<void> {
    await this.killAll();
    this.proxy?.stop();
    await super.tearDown();
  }

  /** Starts the process unless it is running, and waits for its port. */
  async start(name: ProcessName): Promise<void> {
    const { executable, args, port } = this.getCommand(name);
    if (!this.processes.has(name)) {
      const environment = { ...this.environment, ...this.productionEnvironment };
      this.processes.set(name, startProcess(executable, args, environment));
    }
    if (port) {
      await waitForPort(port);
    }
  }

  async kill(name: ProcessName): Promise<void> {
    await this.processes.get(name)?.stop();
    this.processes.delete(name);
  }

  async startAll(): Promise<void> {
    await this.start('redis');
    await Promise.all(PROCESS_NAMES.map((name) => this.start(name)));
  }

  async killAll(): Promise<void> {
    for (const name of [...PROCESS_NAMES].reverse()) {
      await this.kill(name);
    }
  }

  private getCommand(name: ProcessName): { executable: string; args: string[]; port?: number } {
    const celery = getServerExecutable('celery');
    switch (name) {
      case 'redis':
        return {
          executable: 'redis-server',
          args: ['--bind', '127.0.0.1', '--port', String(this.redisPort), '--save', ''],
          port: this.redisPort,
        };
      case 'api':
        return {
          executable: getServerExecutable('gunicorn'),
          args: ['--bind', `127.0.0.1:${this.apiPort}`, '--log-level', 'warning'],
          port: this.apiPort,
        };
      case 'socket':
        return {
          executable: getServerExecutable('daphne'),
          args: ['--verbosity', '0', '--port', String(this.socketPort), 'config.asgi:application'],
          port: this.socketPort,
        };
      case 'worker':
        return { executable: celery, args: ['-A', 'config', 'worker', '--concurrency', '1'] };
      case 'beat':
        return {
          executable: celery,
          args: ['-A', 'config', 'beat', '--schedule', path.join(this.temporaryDirectory, 'beat')],
        };
    }
  }
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

const START_TIMEOUT_MS = 120_000;

export type Environment = Record<string, string>;

export const DEV_SERVER_ENVIRONMENT: Environment = {
  DJANGO_SETTINGS_MODULE: 'rudel_dev.settings',
  PYTHONPATH: path.join(DEV_DIRECTORY, 'server'),
  PYTHONUNBUFFERED: '1',
};

export interface ManagedProcess {
  pid: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Returns the path of an executable, such as `python`, in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

/** Returns DATABASE_URL with `suffix` appended to its database name. */
export function getDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/rudel');
  url.pathname += suffix;
  return url.href;
}

/** Returns the command's standard output. A failure's error has the command's `stderr`. */
export async function runManageCommand(args: string[], environment: Environment): Promise<string> {
  const { stdout } = await promisify(execFile)(getServerExecutable('python'), ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

/** Starts `executable` in a process group of its own, so that `stop` also ends its children. */
export function startProcess(
  executable: string,
  args: string[],
  environment: Environment = {},
): ManagedProcess {
  const child = spawn(executable, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  const { pid } = child;
  if (pid === undefined) {
    throw new Error(`Cannot start ${executable}`);
  }
  const killOnExit = (): boolean => process.kill(-pid, 'SIGKILL');
  process.on('exit', killOnExit);
  const exited = once(child, 'exit').then(() => process.off('exit', killOnExit));

  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-pid!, signal);
    }
    await exited;
  }
  return { pid, stop };
}

export async function waitForPort(port: number): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const socket = net.connect(port, '127.0.0.1');
    try {
      await once(socket, 'connect');
      return;
    } catch {
      await sleep(100);
    } finally {
      socket.destroy();
    }
  }
  throw new Error(`Port ${port} did not open within ${START_TIMEOUT_MS} ms`);
}

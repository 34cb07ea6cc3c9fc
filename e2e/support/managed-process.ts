import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SERVER_DIRECTORY } from '../../scripts/directories';
import { type Environment } from '../../scripts/server-commands';

const START_TIMEOUT_MS = 120_000;

export interface ManagedProcess {
  pid: number;
  stop: () => Promise<void>;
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

  async function stop(): Promise<void> {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-pid!, 'SIGKILL');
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

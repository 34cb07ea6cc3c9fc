import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, SERVER_DIRECTORY } from './directories';

export type Environment = Record<string, string>;

export const DEV_SERVER_ENVIRONMENT: Environment = {
  DJANGO_SETTINGS_MODULE: 'rudel_dev.settings',
  PYTHONPATH: path.join(DEV_DIRECTORY, 'server'),
  PYTHONUNBUFFERED: '1',
};

/** Returns the path of an executable, such as `python`, in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

/** Returns the command's standard output. A failure's error has the command's `stderr`. */
export async function runManageCommand(args: string[], environment: Environment): Promise<string> {
  const { stdout } = await promisify(execFile)(getServerExecutable('python'), ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Returns the path of an executable, such as `python`, in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

export function runManageCommand(args: string[], env: Record<string, string>): void {
  execFileSync(getServerExecutable('python'), ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
}

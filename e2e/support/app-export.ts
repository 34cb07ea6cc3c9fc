import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/directories';

export const APP_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'build');

const INPUT_DIRECTORIES = ['src', 'dev/fakes', 'assets'];
const INPUT_FILES = ['dev/index.ts', 'dev/app.json', 'dev/metro.config.js', 'package-lock.json'];

function getModifiedTime(filePath: string): number {
  return statSync(path.resolve(ROOT_DIRECTORY, filePath), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function listDirectory(directory: string): string[] {
  const names = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' });
  return [directory, ...names.map((name) => path.join(directory, name))];
}

/** Exports the dev entry for the browser, unless the last export is newer than all of its inputs. */
export default function exportApp(): void {
  const exportTime = getModifiedTime(path.join(APP_EXPORT_DIRECTORY, 'index.html'));
  const inputPaths = [...INPUT_FILES, ...INPUT_DIRECTORIES.flatMap(listDirectory)];
  if (inputPaths.some((inputPath) => getModifiedTime(inputPath) >= exportTime)) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', APP_EXPORT_DIRECTORY], {
      cwd: DEV_DIRECTORY,
      // Without EXPO_PUBLIC_SERVER_URL, the dev entry calls the origin that serves it.
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: undefined, EXPO_PUBLIC_API_FAKE: undefined },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
}

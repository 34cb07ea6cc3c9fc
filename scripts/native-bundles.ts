/** Exports the iOS and Android bundles and reads what they contain. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './directories';

const EXPO_CLI = require.resolve('expo/bin/cli');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['android', 'ios'] as const;
// The greedy start selects the innermost package of a nested path.
const PACKAGE_PATH_PATTERN = /^\/(?<directory>.*node_modules\/(?<name>(?:@[^/]+\/)?[^/]+))\//;

export const SERVER_HOST = 'rudel.example';

export interface NativeBundle {
  platform: (typeof PLATFORMS)[number];
  sizeBytes: number;
  /** Relative to the repository, with a leading slash. */
  sources: string[];
}

export function runExpo(args: string[], cwd: string): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function exportBundles(): NativeBundle[] {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], ROOT_DIRECTORY);
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
    return { platform, sizeBytes: fs.statSync(bundlePath).size, sources };
  });
}

/** The directory of each npm package that has a module in one of `bundles`, by package name. */
export function findBundledPackages(bundles: NativeBundle[]): Map<string, string> {
  const directories = new Map<string, string>();
  for (const source of bundles.flatMap(({ sources }) => sources)) {
    const { directory, name } = PACKAGE_PATH_PATTERN.exec(source)?.groups ?? {};
    if (directory && name) {
      directories.set(name, path.join(ROOT_DIRECTORY, directory));
    }
  }
  return directories;
}

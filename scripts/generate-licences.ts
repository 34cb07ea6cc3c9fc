// Collects the licence files of every package in the phone bundles for the Licences screen.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './directories';
import { exportBundles, findBundledPackages } from './native-bundles';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/licences/package-licences.json');

function readLicence(directory: string): { licence: string; text: string } {
  const readText = (fileName: string): string => readFileSync(path.join(directory, fileName), 'utf8');
  const { license, homepage = '' } = JSON.parse(readText('package.json'));
  const fileNames = readdirSync(directory).filter((name) => /^licen[cs]e/i.test(name));
  const text = fileNames.map(readText).join('\n\n') || `${license}\n\n${homepage}`;
  // The files are wrapped for a terminal; a phone wraps each paragraph itself.
  const paragraphs = text.trim().split(/\n\s*\n/);
  return { licence: license, text: paragraphs.map((item) => item.replace(/\s+/g, ' ').trim()).join('\n\n') };
}

// Packages with the same text share one entry, which keeps the bundle small.
const entriesByText = new Map<string, { packageNames: string[]; licence: string; text: string }>();
for (const [packageName, directory] of [...findBundledPackages(exportBundles())].sort()) {
  const { licence, text } = readLicence(directory);
  const packageNames = entriesByText.get(text)?.packageNames ?? [];
  entriesByText.set(text, { packageNames: [...packageNames, packageName], licence, text });
}
writeFileSync(OUTPUT_PATH, JSON.stringify([...entriesByText.values()]));
execFileSync('npx', ['prettier', '--write', OUTPUT_PATH]);

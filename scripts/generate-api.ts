// Generates server/openapi.yaml and the app's API types. With --check, fails if the committed files differ.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './directories';
import { getServerExecutable } from './server-commands';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rudel-api-'));
const schemaPath = path.join(outputDirectory, 'openapi.yaml');
const typesPath = path.join(outputDirectory, 'schema.d.ts');

execFileSync(
  getServerExecutable('python'),
  ['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', schemaPath],
  { cwd: SERVER_DIRECTORY, env: { ...process.env, DJANGO_SETTINGS_MODULE: 'config.settings.tooling' } },
);
execFileSync('npx', ['openapi-typescript', schemaPath, '--default-non-nullable=false', '-o', typesPath]);

for (const [generatedPath, committedName] of [
  [schemaPath, 'server/openapi.yaml'],
  [typesPath, 'src/core/api/schema.d.ts'],
] as const) {
  const committedPath = path.join(ROOT_DIRECTORY, committedName);
  if (!process.argv.includes('--check')) {
    copyFileSync(generatedPath, committedPath);
  } else if (!readFileSync(generatedPath).equals(readFileSync(committedPath))) {
    console.error(`${committedName} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });

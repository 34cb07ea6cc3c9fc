// Prepares the database, then runs the server and the app until one of them exits.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './directories';
import { DEV_SERVER_ENVIRONMENT, getServerExecutable, runManageCommand } from './server-commands';

const { values: options } = parseArgs({
  options: { 'no-app': { type: 'boolean' }, lan: { type: 'boolean' }, device: { type: 'boolean' } },
});

const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const host = options.lan ? getLanAddress() : 'localhost';
const serverUrl = `http://${host}:${apiPort}`;
// A browser has `crypto.randomUUID` and WebAuthn only on localhost or HTTPS.
const appUrl = `http://localhost:${appPort}`;
const serverEnvironment = { ...DEV_SERVER_ENVIRONMENT, PUBLIC_URL: serverUrl, DEV_APP_URL: appUrl };

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((item) => item?.family === 'IPv4' && !item.internal);
  return address?.address ?? exitWithMessage('This computer has no LAN address.');
}

function exitWithMessage(message: string): never {
  console.error(message.trim());
  process.exit(1);
}

async function prepareServer(): Promise<void> {
  if (!existsSync(getServerExecutable('python'))) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  const commands = [
    'prepare_database',
    'seed',
    'seed_clinics',
    ...(process.env.REDIS_URL ? [] : ['run_periodic_jobs']),
  ];
  for (const command of commands) {
    await runManageCommand([command], serverEnvironment).catch((error: { stderr: string }) =>
      exitWithMessage(error.stderr),
    );
  }
}

function buildServerCommand(name: string, command: string): ConcurrentlyCommandInput {
  return { name, command: `.venv/bin/${command}`, cwd: SERVER_DIRECTORY, env: serverEnvironment };
}

function buildCommands(): ConcurrentlyCommandInput[] {
  const bindAddress = options.lan ? '0.0.0.0' : '127.0.0.1';
  const commands = [buildServerCommand('server', `python manage.py runserver ${bindAddress}:${apiPort}`)];
  if (process.env.REDIS_URL) {
    commands.push(
      buildServerCommand('worker', 'celery -A config worker --concurrency 1'),
      buildServerCommand('beat', 'celery -A config beat'),
    );
  }
  if (!options['no-app']) {
    const entry = options.device ? '--dev-client' : 'dev --go';
    commands.push({
      name: 'app',
      command: `npx expo start ${entry} ${options.lan ? '--lan' : '--localhost'} --port ${appPort}`,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
      // Expo shows its QR code and key commands only on a terminal.
      raw: true,
    });
  }
  return commands;
}

function printInstructions(): void {
  console.log(`API          ${serverUrl}/api/v1`);
  if (!options['no-app'] && !options.device) {
    console.log(`App          ${options.lan ? `exp://${host}:${appPort} (Expo Go)` : appUrl}`);
  }
  console.log('Test logins  anna@example.com (owner), ben@example.com (caregiver)');
  if (!process.env.EMAIL_URL) {
    console.log('             The sign-in code appears in this terminal.');
  }
}

async function runDevelopment(): Promise<void> {
  await prepareServer();
  printInstructions();
  await concurrently(buildCommands(), { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

void runDevelopment();

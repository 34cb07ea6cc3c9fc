import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: path.join(__dirname, 'e2e'),
  testIgnore: ['production/**', 'screenshots/**'],
  outputDir: path.join(__dirname, 'test-results'),
  globalSetup: path.join(__dirname, 'e2e/support/app-export.ts'),
  // Each worker has its own server and database.
  workers: process.env.CI ? 2 : 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { PhoneOptions } from '../support/phone';

// Each test runs once per language, and `capture` saves each screen in every colour scheme and width.
export default defineConfig<{ phoneDefaults: PhoneOptions }>({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  timeout: 300_000,
  projects: [
    {
      name: 'en',
      use: { phoneDefaults: { locale: 'en-GB', deviceScaleFactor: 2, reducedMotion: 'reduce' } },
    },
    {
      name: 'de',
      use: { phoneDefaults: { locale: 'de-DE', deviceScaleFactor: 2, reducedMotion: 'reduce' } },
    },
  ],
});

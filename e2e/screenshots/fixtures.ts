import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/directories';
import { emulateSafeArea } from '../support/fake-device';
import { test as base, expect } from '../support/fixtures';
import type { SeededHousehold } from '../support/server-stack';

import { findSeriousViolations, findSmallTouchTargets } from './accessibility';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'screenshots');

// The last variant is the phone's usual state, in which the test continues.
const VARIANTS = [
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

const BACKGROUND_COLORS = { light: 'rgb(247, 246, 240)', dark: 'rgb(16, 23, 19)' };

// Layout callbacks and sheets react to a resize over several frames.
const SETTLE_FRAME_COUNT = 12;

interface ScreenshotFixtures {
  /** Returns the text of the project's language. */
  localize: (english: string, german: string) => string;
  /** Saves `<name>.<language>.<scheme>.<width>.png` for each variant, and checks accessibility. */
  capture: (page: Page, name: string) => Promise<void>;
  /** A new copy of the sample household. */
  household: SeededHousehold;
}

function waitForFrames(page: Page, frameCount: number): Promise<void> {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}

/** react-native-web resubscribes on every render, so a page that is rendering can miss the change. */
async function setColorScheme(page: Page, colorScheme: keyof typeof BACKGROUND_COLORS): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForFrames(page, 2);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme], {
      timeout: 1000,
    });
  }).toPass();
}

export const test = base.extend<ScreenshotFixtures>({
  localize: async ({}, provide, { project }) => {
    await provide((english, german) => (project.name === 'de' ? german : english));
  },

  capture: async ({}, provide, { project }) => {
    await provide(async (page, name) => {
      await emulateSafeArea(page);
      for (const { colorScheme, viewport } of VARIANTS) {
        await setColorScheme(page, colorScheme);
        await page.setViewportSize(viewport);
        await waitForFrames(page, SETTLE_FRAME_COUNT);
        const fileName = `${name}.${project.name}.${colorScheme}.${viewport.width}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
      expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
      expect.soft(await findSmallTouchTargets(page), `small touch targets on ${name}`).toEqual([]);
    });
  },

  household: async ({ server }, provide) => {
    await provide(await server.seedHousehold());
  },
});

export { expect };

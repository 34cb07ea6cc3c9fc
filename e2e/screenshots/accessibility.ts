import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .join(', ');

export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Returns the name and size of each control that is narrower or lower than `MIN_TOUCH_TARGET_SIZE`. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TOUCH_TARGET_SIZE,
    );
}

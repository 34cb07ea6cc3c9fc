import { getRevealingOffset } from './scroll-into-view';

const viewport = { top: 300, height: 500 };

test.each([
  ['visible', { top: 400, height: 80 }, 300],
  ['above the viewport', { top: 100, height: 80 }, 76],
  ['below the viewport', { top: 900, height: 80 }, 504],
  ['taller than the viewport', { top: 900, height: 600 }, 876],
  ['at the very top', { top: 0, height: 80 }, 0],
])('the offset for a target that is %s', (_case, target, expected) => {
  expect(getRevealingOffset(target, viewport)).toBe(expected);
});

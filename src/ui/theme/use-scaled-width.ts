import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 260;

/** The window width in units of default-size text: 390 pt at a font scale of 2 is 195. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

/** True when a line holds so few words that components drop their icons and stack their parts. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

import { useWindowDimensions } from 'react-native';

/** The window width in units of default-size text: 390 pt at a font scale of 2 is 195. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

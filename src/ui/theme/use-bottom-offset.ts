import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './metrics';

// The iOS inset includes a margin above the home indicator; Android's ends at the edge of the navigation bar.
const SYSTEM_BAR_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

/** The distance from the window's bottom edge to a pinned control, at least `minOffset`. */
export function useBottomOffset(minOffset: number): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_MARGIN, minOffset);
}

import type { ViewProps } from 'react-native';

import { clampProgress } from '../motion';

/** The props that make a view read as a progress bar. `progress` is from 0 to 1. */
export function getProgressAccessibilityProps(progress: number, label: string): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}

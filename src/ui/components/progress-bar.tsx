import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clampProgress, useSpringProgress } from '../motion';
import { useTheme, type Tone } from '../theme';

export interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  const animatedProgress = useSpringProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampProgress(progress) * 100)}
      style={[styles.bar, { backgroundColor: soft }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: strong }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });

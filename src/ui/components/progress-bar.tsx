import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSpringProgress } from '../motion';
import { useTheme, type Tone } from '../theme';

import { getProgressAccessibilityProps } from './progress-accessibility';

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
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      style={[styles.bar, { backgroundColor: soft }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: strong }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });

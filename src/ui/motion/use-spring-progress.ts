import { useEffect } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';

const SPRING_CONFIG = { damping: 20, stiffness: 140, mass: 1, overshootClamping: true };

export function clampProgress(progress: number): number {
  return Math.min(Math.max(progress, 0), 1);
}

/** Follows `progress`, clamped to 0..1, with a spring. The first render shows it without animation. */
export function useSpringProgress(progress: number): SharedValue<number> {
  const target = clampProgress(progress);
  const animatedProgress = useSharedValue(target);
  useEffect(() => animatedProgress.set(withSpring(target, SPRING_CONFIG)), [animatedProgress, target]);
  return animatedProgress;
}

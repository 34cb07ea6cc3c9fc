import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme, type Tone } from '@/ui';

const PIECE_COUNT = 36;
const DURATION_MS = 2400;
const TONES: Tone[] = ['activity', 'feeding', 'appointment', 'prevention', 'medication'];
// Multiples of an irrational number spread evenly over 0..1 and look random, with the same result in each render.
const GOLDEN_RATIO = 1.618034;

/** Falls once from the top edge. With reduced motion, Reanimated skips to the end, where it is invisible. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) })),
    [progress],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const color = useTheme().tones[TONES[index % TONES.length] ?? 'primary'].strong;
  const position = (index * GOLDEN_RATIO) % 1;
  const speed = (index * Math.SQRT2) % 1;
  const fallStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateY: progress.get() * (160 + speed * 360) },
      { translateX: Math.sin(progress.get() * 6 + index) * 14 },
      { rotate: `${progress.get() * (speed - 0.5) * 1400}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { left: `${position * 100}%`, backgroundColor: color }, fallStyle]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -12, width: 7, height: 12, borderRadius: 2 },
});

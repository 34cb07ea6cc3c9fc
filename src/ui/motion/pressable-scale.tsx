import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playHaptic, type HapticKind } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children: ReactNode;
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** Reanimated skips the transition when the system's reduced-motion setting is on. */
export function PressableScale({ haptic, onPress, style, ...props }: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePress(): void {
    if (haptic) {
      playHaptic(haptic);
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
    />
  );
}

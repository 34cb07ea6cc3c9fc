import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useSpringProgress } from '../motion';
import { brandColors, fonts, useTheme } from '../theme';

import { getProgressAccessibilityProps } from './progress-accessibility';
import { Text } from './text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The text in the centre, such as "82%". */
  label: string;
  accessibilityLabel: string;
  size?: number;
  /** Uses the colours for a photo or the brand panel. */
  isOnDark?: boolean;
}

export function ProgressRing({
  progress,
  label,
  accessibilityLabel,
  size = 52,
  isOnDark = false,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const strokeWidth = size * 0.105;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProgress = useSpringProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      aria-valuetext={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={isOnDark ? brandColors.ringTrack : tones.primary.soft} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={isOnDark ? brandColors.mint : colors.primary}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: fonts.display,
          fontSize: size * 0.225,
          color: isOnDark ? brandColors.onForest : colors.text,
        }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Row, type RowProps } from '../components';
import { playHaptic, useSpringProgress } from '../motion';
import { createStyles } from '../theme';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps extends Pick<RowProps, 'icon' | 'leading' | 'tone'> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row for a `RowGroup`. The whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  icon,
  leading,
  tone,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const progress = useSpringProgress(value ? 1 : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * THUMB_TRAVEL }] }));
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        title={label}
        subtitle={hint}
        icon={icon}
        leading={leading}
        tone={tone}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  pressed: { opacity: 0.7 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: tones.other.soft,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.muted },
  activeThumb: { backgroundColor: colors.onPrimary },
}));

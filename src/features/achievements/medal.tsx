import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type Icon, type Tone } from '@/ui';

// The drawing's own units: a circle of this radius has a circumference of 300.
const VIEW_SIZE = 100;
const RING_RADIUS = 47.75;
const RING_LENGTH = 300;

export interface MedalSymbol {
  icon: Icon;
  tone: Tone;
}

interface MedalProps {
  symbol: MedalSymbol;
  isEarned: boolean;
  size: number;
  /** From 0 to 1. Fills the dashed ring of a locked medal. */
  progress?: number;
}

export function Medal({ symbol, isEarned, size, progress = 0 }: MedalProps): ReactElement {
  const { colors, tones } = useTheme();
  const { icon: SymbolIcon, tone } = symbol;
  const { strong, soft } = tones[tone];
  const center = { cx: VIEW_SIZE / 2, cy: VIEW_SIZE / 2 };
  const ring = { ...center, r: RING_RADIUS, fill: 'none' };
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
          {isEarned ? (
            <>
              <Circle {...ring} fill={colors.surface} stroke={strong} strokeWidth={4.5} />
              <Circle {...center} r={41} fill={soft} />
            </>
          ) : (
            <Circle
              {...ring}
              stroke={colors.muted}
              strokeOpacity={0.4}
              strokeWidth={3}
              strokeDasharray="8 7"
            />
          )}
          {!isEarned && progress > 0 && (
            <Circle
              {...ring}
              stroke={colors.muted}
              strokeWidth={4}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <View>
        <SymbolIcon
          color={isEarned ? strong : colors.muted}
          size={size * 0.44}
          weight={isEarned ? 'fill' : 'regular'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

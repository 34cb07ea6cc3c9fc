import type { ReactElement } from 'react';
import {
  PixelRatio,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, useTheme, type TextVariant, type Tone } from '../theme';

// Text that is already large reaches a legible size at a lower scale.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  figure: 1.4,
  subtitle: 1.6,
  heading: 1.8,
};
const DEFAULT_MAX_FONT_SCALE = 2;
// From this font scale, a German compound can be wider than its line.
const MIN_HYPHENATED_FONT_SCALE = 1.5;

export type TextColor = 'text' | 'muted' | 'onPrimary' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const isNeutral = color === 'text' || color === 'muted' || color === 'onPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      android_hyphenationFrequency={
        PixelRatio.getFontScale() >= MIN_HYPHENATED_FONT_SCALE ? 'normal' : 'none'
      }
      {...props}
      style={[
        typography[variant],
        { color: isNeutral ? colors[color] : tones[color].strong, textAlign: align },
        style,
      ]}
    />
  );
}

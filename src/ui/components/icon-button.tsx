import type { ReactElement } from 'react';

import { PressableScale } from '../motion';
import { createStyles, radii, sizes, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { Text } from './text';

export interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  /** Visible text beside the icon, which turns the circle into a pill. */
  label?: string;
  /** Tints the button instead of drawing it on the surface colour. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  label,
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        label !== undefined && styles.pill,
        tone && { backgroundColor: tones[tone].soft, borderColor: tones[tone].soft },
      ]}
    >
      <ButtonIcon
        color={tone ? tones[tone].strong : colors.text}
        size={label === undefined ? 20 : 18}
        weight={label === undefined ? 'bold' : 'regular'}
      />
      {label !== undefined && (
        <Text variant="label" color={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { paddingHorizontal: 13 },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion';
import { brandColors, radii, sizes, spacing, useIsLargeText, useTheme, type Theme } from '../theme';

import type { Icon } from './icon';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger' | 'onBrand';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: Icon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): { fill: string; content: string } {
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    secondary: { fill: tones.primary.soft, content: colors.primary },
    danger: { fill: tones.danger.soft, content: colors.danger },
    plain: { fill: 'transparent', content: colors.primary },
    plainDanger: { fill: 'transparent', content: colors.danger },
    onBrand: { fill: brandColors.onForest, content: brandColors.forest },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: ButtonIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = getButtonColors(useTheme(), variant);
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isSmall && styles.small, { backgroundColor: fill }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {!isLoading && !isLargeText && ButtonIcon && (
        <ButtonIcon color={content} size={isSmall ? 18 : 20} weight="bold" />
      )}
      <Text
        variant="button"
        align="center"
        style={[styles.label, isSmall && styles.smallLabel, { color: content }]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.field },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion';
import { createStyles, radii, sizes, spacing, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { Text } from './text';

const CHIP_HEIGHT = 36;

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for a toggle, `tab` for a view switch. */
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  tone?: Tone;
  icon?: Icon;
  trailingIcon?: Icon;
  /** An avatar of 32 pt before the label. */
  leading?: ReactNode;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  tone = 'primary',
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
  leading,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { strong, soft } = tones[tone];
  // One of several is outlined, so that colour is not the only sign of its selection.
  const hasOutline = tone === 'primary' || role === 'radio';
  const contentColor = isSelected ? strong : colors.text;
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      haptic="selection"
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.chip,
          leading !== undefined && styles.chipWithAvatar,
          isSelected && { backgroundColor: soft, borderColor: hasOutline ? strong : soft },
        ]}
      >
        {leading}
        {LeadingIcon && <LeadingIcon color={contentColor} size={15} weight="bold" />}
        <Text variant="label" align="center" style={[styles.label, { color: contentColor }]}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon color={contentColor} size={14} weight="bold" />}
      </View>
    </PressableScale>
  );
}

export interface ChipGroupProps extends ViewProps {
  /** One line that scrolls under the page margins, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ isScrollable = false, style, ...props }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!isScrollable) {
    return <View {...props} style={[styles.group, styles.wrappingGroup, style]} />;
  }
  return (
    <View style={styles.scroller}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View {...props} style={[styles.group, styles.scrollingGroup, style]} />
      </ScrollView>
      {/* A chip that reaches into the page margin fades out, which shows that the line scrolls. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: (sizes.touchTarget - CHIP_HEIGHT) / 2,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipWithAvatar: { paddingLeft: 5, paddingVertical: 5 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  scrollingGroup: { paddingHorizontal: spacing.page },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.page, pointerEvents: 'none' },
  scroller: { marginHorizontal: -spacing.page, marginVertical: -spacing.xs },
}));

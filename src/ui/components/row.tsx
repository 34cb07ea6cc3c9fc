import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, sizes, spacing, useIsLargeText, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

export interface RowProps {
  title: string;
  /** A string, or inline `Text` elements. */
  subtitle?: ReactNode;
  icon?: Icon;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron. It lies outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  isDestructive = false,
  accessibilityLabel,
  onPress,
}: RowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasTrailing = Boolean(trailing);
  const contentStyle = [styles.content, hasTrailing && styles.contentBeforeTrailing];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isLargeText && (
          <Text variant="caption" color="muted">
            {value}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && !isLargeText && (
        <Text variant="caption" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !hasTrailing && !isDestructive && (
        <CaretRightIcon color={colors.muted} size={16} weight="bold" />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {hasTrailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.row - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  contentBeforeTrailing: { paddingRight: spacing.xs },
  pressed: { opacity: 0.55 },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: 14,
  },
}));

import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../motion';
import { sizes, spacing, useIsLargeText, useTheme } from '../theme';

import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface SectionHeaderProps {
  title: string;
  /** Muted text at the end, such as a count. */
  detail?: string;
  /** A link at the end. */
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {action && (
        <PressableScale aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
          <Text variant="caption" color="muted">
            {action.label}
          </Text>
          <CaretRightIcon color={colors.muted} size={11} weight="bold" />
        </PressableScale>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  wrappingHeader: { flexWrap: 'wrap', paddingBottom: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  content: { gap: spacing.md },
});

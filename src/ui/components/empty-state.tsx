import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_COAT, DogDrawing } from '../dog-portrait';
import { FadeInView } from '../motion';
import { spacing, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const ILLUSTRATION_SIZE = 190;

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the large dog drawing is shown, for a state that fills its screen. */
  icon?: Icon;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  return (
    <FadeInView style={[styles.container, !icon && styles.fullScreen]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={64} />
      ) : (
        <View style={[styles.illustration, { backgroundColor: tones[tone].soft }]}>
          <DogDrawing coat={DEFAULT_COAT} size={ILLUSTRATION_SIZE * 0.92} />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant={icon ? 'heading' : 'subtitle'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxl },
  fullScreen: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    borderRadius: ILLUSTRATION_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  texts: { maxWidth: 300, gap: 6 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: spacing.sm },
});

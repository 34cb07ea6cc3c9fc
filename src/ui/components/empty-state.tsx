import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DEFAULT_COAT, DogDrawing } from '../dog-portrait';
import { FadeInView } from '../motion';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const MIN_TALL_WINDOW_HEIGHT = 760;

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
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const illustrationSize = height >= MIN_TALL_WINDOW_HEIGHT && !isLargeText ? 190 : 112;
  return (
    <FadeInView style={[styles.container, !icon && styles.fullScreen]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={64} />
      ) : (
        <View
          style={[
            styles.illustration,
            { width: illustrationSize, height: illustrationSize, backgroundColor: tones[tone].soft },
          ]}
        >
          <DogDrawing coat={DEFAULT_COAT} size={illustrationSize * 0.92} />
        </View>
      )}
      <View style={[styles.texts, !isLargeText && styles.narrowTexts]}>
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
  fullScreen: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingVertical: 0 },
  illustration: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  texts: { gap: 6 },
  narrowTexts: { maxWidth: 300 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: spacing.sm },
});

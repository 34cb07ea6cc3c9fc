import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../motion';
import { radii, sizes, spacing, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import type { Action } from './section';
import { Text } from './text';

export interface BannerProps {
  message: string;
  icon: Icon;
  tone?: Tone;
  action?: Action;
}

export function Banner({ message, icon: BannerIcon, tone = 'other', action }: BannerProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: soft }]}
    >
      <BannerIcon color={strong} size={20} weight={isAlert ? 'fill' : 'regular'} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <PressableScale onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

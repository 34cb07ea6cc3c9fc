import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../motion';
import { radii, sizes, spacing, useIsLargeText, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import type { Action } from './section';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const MAX_PINNED_FONT_SCALE = 1.3;

export interface BannerProps {
  message: string;
  icon: Icon;
  tone?: Tone;
  action?: Action;
  /** Limits the text size of a banner that does not scroll, so that it leaves room for the content. */
  isPinned?: boolean;
}

export function Banner({
  message,
  icon: BannerIcon,
  tone = 'other',
  action,
  isPinned = false,
}: BannerProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger' || tone === 'warning';
  const maxFontScale = isPinned ? MAX_PINNED_FONT_SCALE : undefined;
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: soft }]}
    >
      {!isLargeText && <BannerIcon color={strong} size={20} weight={isAlert ? 'fill' : 'regular'} />}
      <View style={styles.content}>
        <Text
          variant="captionStrong"
          color={tone}
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.message, { flexBasis: isLargeText ? 'auto' : '55%' }]}
        >
          {message}
        </Text>
        {action && (
          <PressableScale onPress={action.onPress} style={styles.action}>
            <Text
              variant="captionStrong"
              color={tone}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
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
  // The action moves below the message when they do not fit side by side.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

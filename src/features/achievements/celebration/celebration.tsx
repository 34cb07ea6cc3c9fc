import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import {
  FadeInView,
  IconButton,
  playHaptic,
  PressableScale,
  radii,
  shadows,
  spacing,
  Text,
  useIsLargeText,
  useScaledWidth,
  useTheme,
} from '@/ui';

import { Medal } from '../medal';

import type { Achievement } from './achievements';
import { Confetti } from './confetti';

const DURATION_MS = 5000;
// Leaves a screen's header, and so its Back button, uncovered.
const HEADER_HEIGHT = 72;

interface CelebrationProps {
  achievement: Achievement;
  /** Of all dogs that earned it. */
  dogNames: string[];
  /** Called at the start, and again when a dog joins. */
  onShown: () => void;
  onEnd: () => void;
}

/** It blocks nothing and ends by itself, since it may arrive while the user is busy. */
export function Celebration({ achievement, dogNames, onShown, onEnd }: CelebrationProps): ReactElement {
  const { t } = useTranslation(['achievements', 'common']);
  const { dogId, kind, name, symbol } = achievement;
  const { strong, soft } = useTheme().tones[symbol.tone];
  const isNarrow = useScaledWidth() < 360;
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const heading = t(`celebration.${kind}`, { name: formatList(dogNames) });
  const entrance = useSharedValue(0);
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: entrance.get() }, { rotate: `${(1 - entrance.get()) * -60}deg` }],
  }));

  const handleShown = useEffectEvent(onShown);
  useEffect(() => handleShown(), [dogNames.length]);

  const handleStart = useEffectEvent(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`${heading}: ${name}`);
    entrance.set(withSpring(1, { damping: 9, stiffness: 120, mass: 1 }));
  });
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    handleStart();
    const timeout = setTimeout(() => handleEnd(), DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  function openAchievements(): void {
    onEnd();
    router.navigate(`/dogs/${dogId}/achievements`);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: insets.top + HEADER_HEIGHT }]}>
      <Confetti />
      <FadeInView
        role="status"
        aria-label={heading}
        style={[styles.card, { backgroundColor: soft, borderColor: strong }]}
      >
        <PressableScale onPress={openAchievements} style={styles.link}>
          {!isLargeText && (
            <Animated.View style={medalStyle}>
              <Medal symbol={symbol} isEarned size={isNarrow ? 52 : 72} />
            </Animated.View>
          )}
          <View style={styles.texts}>
            <Text variant="captionStrong" color={symbol.tone}>
              {heading}
            </Text>
            <Text variant={isNarrow ? 'heading' : 'subtitle'}>{name}</Text>
          </View>
        </PressableScale>
        <IconButton icon={XIcon} accessibilityLabel={t('common:close')} onPress={onEnd} />
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

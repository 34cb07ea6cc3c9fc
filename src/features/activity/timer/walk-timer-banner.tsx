import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { brandColors, FadeInView, PressableScale, radii, sizes, spacing, Text, useIsLargeText } from '@/ui';

import { ACTIVITY_ICONS } from '../activity';

import { ElapsedTime } from './elapsed-time';
import { FinishWalkButton } from './finish-walk-button';
import { useWalkTimer } from './use-walk-timer';

const WalkIcon = ACTIVITY_ICONS.walk;

/** Keeps a running walk in view on other screens. Renders nothing while none runs. */
export function WalkTimerBanner(): ReactElement | null {
  const { t } = useTranslation('activity');
  const { walk } = useWalkTimer();
  const isLargeText = useIsLargeText();
  const [firstDog] = walk?.dogs ?? [];
  if (!walk || !firstDog) {
    return null;
  }
  return (
    <FadeInView style={[styles.banner, isLargeText && styles.wrappingBanner]}>
      <PressableScale
        onPress={() => router.push(`/dogs/${firstDog.id}/activity`)}
        style={[styles.link, isLargeText && styles.fullWidthLink]}
      >
        {!isLargeText && <WalkIcon color={brandColors.mint} size={26} weight="duotone" />}
        <View style={styles.texts}>
          <Text variant="caption" numberOfLines={1} style={styles.names}>
            {t('timer.walkingWith', { names: formatList(walk.dogs.map((dog) => dog.name)) })}
          </Text>
          <ElapsedTime variant="heading" maxFontSizeMultiplier={1.3} startAt={walk.startAt} />
        </View>
      </PressableScale>
      <FinishWalkButton startAt={walk.startAt} size="small" />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: 14,
    borderRadius: radii.card,
    backgroundColor: brandColors.forest,
  },
  wrappingBanner: { flexWrap: 'wrap' },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidthLink: { flexBasis: '100%' },
  texts: { flex: 1 },
  names: { color: brandColors.onForestMuted },
});

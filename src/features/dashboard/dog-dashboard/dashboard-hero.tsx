import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { describeDog } from '@/features/dogs';
import { BackButton, IconButton, sizes, spacing } from '@/ui';

import { CoverTitle } from '../cover-title';
import { DogCover } from '../dog-cover';
import { PassButton } from '../pass-button';

import { PackButton } from './pack-button';

const HERO_HEIGHT = 222;
/** How far the first card lies over the hero. */
export const HERO_OVERLAP = 28;

export function DashboardHero({ dog, hasToolbar }: { dog: Dog; hasToolbar: boolean }): ReactElement {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.hero, { minHeight: insets.top + HERO_HEIGHT, paddingTop: insets.top + spacing.sm }]}>
      <DogCover
        dog={dog}
        hasTopScrim
        drawing={{ size: Math.min(width * 0.4, 156), right: 62, bottom: HERO_OVERLAP - 2 }}
      />
      <View style={styles.toolbar}>
        {hasToolbar && (
          <>
            <BackButton />
            <View style={styles.spacer} />
            <PassButton dog={dog} />
            <IconButton
              icon={PencilSimpleIcon}
              accessibilityLabel={t('edit')}
              onPress={() => router.push(`/dogs/${dog.id}/edit`)}
            />
          </>
        )}
      </View>
      <View style={styles.summary}>
        <CoverTitle dog={dog} headingLevel={1} caption={describeDog(dog, today)} />
        <PackButton dogId={dog.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingBottom: HERO_OVERLAP + 14,
  },
  toolbar: { height: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: spacing.md },
});

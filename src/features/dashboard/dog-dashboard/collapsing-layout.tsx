import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Dog } from '@/core/sync';
import { createStyles, FadeInView, spacing, StackHeader, useBottomBarHeight } from '@/ui';

import { PassButton } from '../pass-button';

import { DashboardHero, HERO_OVERLAP } from './dashboard-hero';

// The hero's own buttons have scrolled under the status bar by this offset.
const COLLAPSE_OFFSET = 96;
// The header rises as it fades in, so it extends above the screen to leave no gap.
const HEADER_BLEED = 8;

/** Scrolls `children` with the hero, and shows a plain header once the hero's buttons are out of reach. */
export function CollapsingLayout({ dog, children }: { dog: Dog; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  useBottomBarHeight(0);

  return (
    <View style={styles.screen}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <ScrollView
        bounces={isCollapsed}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <DashboardHero dog={dog} hasToolbar={!isCollapsed} />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}>{children}</View>
      </ScrollView>
      {isCollapsed && (
        <FadeInView style={[styles.header, { paddingTop: insets.top + HEADER_BLEED }]}>
          <StackHeader title={dog.name} actions={<PassButton dog={dog} hasLabel={false} />} />
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, marginTop: -HERO_OVERLAP, paddingHorizontal: spacing.page },
  header: {
    position: 'absolute',
    top: -HEADER_BLEED,
    left: 0,
    right: 0,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
}));

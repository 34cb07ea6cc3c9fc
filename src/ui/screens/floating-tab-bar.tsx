import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text, type Icon } from '../components';
import { PressableScale } from '../motion';
import { createStyles, radii, shadows, sizes, spacing, useBottomOffset, useTheme } from '../theme';

const MIN_REGULAR_WIDTH = 375;

export interface TabItem {
  routeName: string;
  label: string;
  icon: Icon;
}

export function FloatingTabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: TabItem[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Four German labels fill the bar of a narrow phone at their default size.
  const maxFontScale = useWindowDimensions().width >= MIN_REGULAR_WIDTH ? 1.15 : 1;
  const bottom = useBottomOffset(spacing.md);
  const focusedRouteName = state.routes[state.index]?.name;
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {tabs.map(({ routeName, label, icon: TabIcon }) => {
          const isSelected = routeName === focusedRouteName;
          return (
            <PressableScale
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              haptic="selection"
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <TabIcon
                color={isSelected ? colors.onPrimary : colors.muted}
                size={22}
                weight={isSelected ? 'fill' : 'regular'}
              />
              <Text
                variant="small"
                color={isSelected ? 'onPrimary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
              >
                {label}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Sizing from the content gives a long label the room that a short one leaves.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.primary },
}));

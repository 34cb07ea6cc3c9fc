import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { createStyles, PressableScale, radii, spacing, Text, useIsLargeText } from '@/ui';

export const HEALTH_TABS = ['meds', 'vaccines', 'visits', 'symptoms', 'weight', 'documents'] as const;

export type HealthTab = (typeof HEALTH_TABS)[number];

interface HealthTabsProps {
  value: HealthTab;
  onChange: (tab: HealthTab) => void;
}

/**
 * A grid of tabs, or at large text one line that scrolls. They are not `Chip`s, whose padding leaves no room for a
 * label at 320 pt.
 */
export function HealthTabs({ value, onChange }: HealthTabsProps): ReactElement {
  const { t } = useTranslation('health');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealIfSelected(tab: HealthTab, x: number): void {
    if (tab === value) {
      scrollViewRef.current?.scrollTo({ x: x - 2 * spacing.page, animated: false });
    }
  }

  const tabList = (
    <View role="tablist" style={[styles.list, isLargeText ? styles.line : styles.grid]}>
      {HEALTH_TABS.map((tab) => (
        <PressableScale
          key={tab}
          role="tab"
          aria-selected={tab === value}
          haptic="selection"
          onPress={() => onChange(tab)}
          onLayout={({ nativeEvent }) => revealIfSelected(tab, nativeEvent.layout.x)}
          style={[styles.touchTarget, !isLargeText && styles.gridCell]}
        >
          <View style={[styles.pill, isLargeText && styles.paddedPill, tab === value && styles.selectedPill]}>
            <Text
              variant="label"
              color={tab === value ? 'primary' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.6}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`tabs.${tab}`)}
            </Text>
          </View>
        </PressableScale>
      ))}
    </View>
  );
  return isLargeText ? (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {tabList}
    </ScrollView>
  ) : (
    tabList
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  list: { flexDirection: 'row', columnGap: 6, marginVertical: spacing.xs },
  grid: { flexWrap: 'wrap' },
  line: { paddingHorizontal: spacing.page },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  touchTarget: { paddingVertical: spacing.xs },
  gridCell: { flexGrow: 1, flexBasis: '30%' },
  paddedPill: { paddingHorizontal: spacing.md },
  pill: {
    flexGrow: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: tones.primary.strong, backgroundColor: tones.primary.soft },
}));

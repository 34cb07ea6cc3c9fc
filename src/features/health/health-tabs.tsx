import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { createStyles, PressableScale, radii, spacing, Text, useIsLargeText } from '@/ui';

export const HEALTH_TABS = ['meds', 'vaccines', 'visits', 'symptoms', 'weight', 'documents'] as const;

export type HealthTab = (typeof HEALTH_TABS)[number];

interface HealthTabsProps {
  value: HealthTab;
  onChange: (tab: HealthTab) => void;
}

/** A grid of tabs. They are not `Chip`s, whose padding leaves no room for a label at 320 pt. */
export function HealthTabs({ value, onChange }: HealthTabsProps): ReactElement {
  const { t } = useTranslation('health');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={styles.grid}>
      {HEALTH_TABS.map((tab) => (
        <PressableScale
          key={tab}
          role="tab"
          aria-selected={tab === value}
          haptic="selection"
          onPress={() => onChange(tab)}
          style={[styles.touchTarget, isLargeText && styles.wideTouchTarget]}
        >
          <View style={[styles.pill, tab === value && styles.selectedPill]}>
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
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: spacing.xs },
  touchTarget: { flexGrow: 1, flexBasis: '30%', paddingVertical: spacing.xs },
  wideTouchTarget: { flexBasis: '45%' },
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

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Chip, ChipGroup, spacing, useScaledWidth } from '@/ui';

export const HEALTH_TABS = ['meds', 'vaccines', 'visits', 'symptoms', 'weight', 'documents'] as const;

export type HealthTab = (typeof HEALTH_TABS)[number];

// Below this width three labels do not fit a line, and more lines would crowd out the list.
const MIN_GRID_WIDTH = 320;

interface HealthTabsProps {
  value: HealthTab;
  onChange: (tab: HealthTab) => void;
}

export function HealthTabs({ value, onChange }: HealthTabsProps): ReactElement {
  const { t } = useTranslation('health');
  const isGrid = useScaledWidth() >= MIN_GRID_WIDTH;
  return (
    <ChipGroup role="tablist" isScrollable={!isGrid} style={isGrid && styles.grid}>
      {HEALTH_TABS.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          label={t(`tabs.${tab}`)}
          isSelected={tab === value}
          onPress={() => onChange(tab)}
          style={isGrid && styles.gridTab}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  grid: { marginVertical: spacing.xs },
  gridTab: { flexGrow: 1, flexBasis: '30%' },
});

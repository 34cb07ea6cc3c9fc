import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Button, PressableScale, sizes, useTheme } from '@/ui';

import type { CalendarView } from './periods';

export interface PeriodButtonsProps {
  view: CalendarView;
  isTodaySelected: boolean;
  onPage: (step: -1 | 1) => void;
  onSelectToday: () => void;
}

export function PeriodButtons({
  view,
  isTodaySelected,
  onPage,
  onSelectToday,
}: PeriodButtonsProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={t(`previous.${view}`)}
        haptic="selection"
        onPress={() => onPage(-1)}
        style={styles.arrow}
      >
        <CaretLeftIcon color={colors.muted} size={16} weight="bold" />
      </PressableScale>
      <Button
        variant="plain"
        size="small"
        label={t('common:today')}
        isDisabled={isTodaySelected}
        onPress={onSelectToday}
      />
      <PressableScale
        aria-label={t(`next.${view}`)}
        haptic="selection"
        onPress={() => onPage(1)}
        style={styles.arrow}
      >
        <CaretRightIcon color={colors.muted} size={16} weight="bold" />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: {
    width: sizes.touchTarget + 4,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

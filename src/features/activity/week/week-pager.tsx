import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, DAYS_PER_WEEK, formatDate, getWeekStart, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { PressableScale, sizes, spacing, Text, useTheme } from '@/ui';

interface WeekPagerProps {
  weekStart: PlainDate;
  /** Called with -1 for the previous week and 1 for the next. */
  onStep: (weekCount: number) => void;
}

export function WeekPager({ weekStart, onStep }: WeekPagerProps): ReactElement {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const today = useToday();
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const endStyle = weekEnd.slice(0, 4) === today.slice(0, 4) ? 'dayMonthShort' : 'medium';
  return (
    <View style={styles.pager}>
      <Text variant="label" color="muted" aria-live="polite" style={styles.range}>
        {`${formatDate(weekStart, 'dayMonthShort')} – ${formatDate(weekEnd, endStyle)}`}
      </Text>
      <PressableScale aria-label={t('week.previous')} onPress={() => onStep(-1)} style={styles.button}>
        <CaretLeftIcon color={colors.text} size={18} weight="bold" />
      </PressableScale>
      <PressableScale
        aria-label={t('week.next')}
        disabled={weekStart >= getWeekStart(today)}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <CaretRightIcon color={colors.text} size={18} weight="bold" />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch areas reach into the card's padding.
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  range: { flex: 1, paddingVertical: spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

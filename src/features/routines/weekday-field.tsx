import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { createStyles, Field, PressableScale, radii, sizes, spacing, Text, useScaledWidth } from '@/ui';

import type { RecurrenceInput } from './recurrence-form';
import { WEEKDAYS, type Weekday } from './rule';
import { formatWeekday } from './rule-text';

const MIN_SINGLE_LINE_WIDTH = WEEKDAYS.length * sizes.touchTarget + 2 * spacing.page;

/** The week in one line, or in two where seven touch targets do not fit. */
export function WeekdayField(): ReactElement {
  const { t } = useTranslation('routines');
  const styles = useStyles();
  const columnCount = useScaledWidth() < MIN_SINGLE_LINE_WIDTH ? 4 : WEEKDAYS.length;
  const { field, fieldState } = useController<{ recurrence: RecurrenceInput }, 'recurrence.weekdays'>({
    name: 'recurrence.weekdays',
  });

  function toggleWeekday(toggled: Weekday): void {
    field.onChange(WEEKDAYS.filter((weekday) => field.value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <Field label={t('form.weekdays')} error={fieldState.error?.message}>
      <View role="group" aria-label={t('form.weekdays')} style={styles.week}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => toggleWeekday(weekday)}
              style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                  {t(`form.weekdayNames.${weekday}`)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

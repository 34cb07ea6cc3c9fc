import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatDate, type PlainDate } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { getCategoryLabel } from '@/features/tasks';
import { createStyles, radii, sizes, Text, useTheme, type TextColor } from '@/ui';

import { listCategories, type CalendarEntry } from './entries';

const CIRCLE_SIZE = 32;
const DOT_SIZE = 5;

export interface DayCellProps {
  date: PlainDate;
  entries: readonly CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: PlainDate) => void;
}

export function DayCell({ date, entries, isToday, isSelected, onSelect }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const categories = listCategories(entries);
  const label = [
    ...(isToday ? [getTranslator('common')('today')] : []),
    formatDate(date, 'weekdayDayMonth'),
    ...categories.map((category) => getCategoryLabel(category)),
  ].join(', ');
  const restingColor: TextColor = isToday ? 'primary' : 'text';

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="rowTitle"
          color={isSelected ? 'onPrimary' : restingColor}
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {categories.map((category) => (
          <View key={category} style={[styles.dot, { backgroundColor: tones[category].strong }]} />
        ))}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', gap: 2 },
  pressed: { opacity: 0.55 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  today: { backgroundColor: tones.primary.soft },
  selected: { backgroundColor: colors.primary },
  number: { fontSize: 15 },
  dots: { flexDirection: 'row', gap: 1.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));

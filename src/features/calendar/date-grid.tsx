import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDate, useToday, type PlainDate } from '@/core/format';
import { Card, spacing, Text } from '@/ui';

import { DayCell } from './day-cell';
import type { CalendarEntry } from './entries';
import { PeriodButtons } from './period-buttons';
import { isSameMonth, listWeeks, shiftDate, type CalendarView } from './periods';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 50;

export interface DateGridProps {
  view: CalendarView;
  selectedDate: PlainDate;
  getEntries: (date: PlainDate) => CalendarEntry[];
  onSelect: (date: PlainDate) => void;
}

export function DateGrid({ view, selectedDate, getEntries, onSelect }: DateGridProps): ReactElement {
  const today = useToday();
  const weeks = listWeeks(view, selectedDate);
  const turnPage = (step: -1 | 1): void => onSelect(shiftDate(view, selectedDate, step, today));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        turnPage(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Card collapsable={false} style={styles.card}>
        <PeriodButtons
          view={view}
          isTodaySelected={selectedDate === today}
          onPage={turnPage}
          onSelectToday={() => onSelect(today)}
        />
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0]?.map((date, index) => (
            <Text
              key={index}
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.column}
            >
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        <View role="radiogroup" aria-label={formatDate(selectedDate, 'monthYear')}>
          {/* Indexes as keys let paging update the cells instead of replacing them. */}
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, dayIndex) =>
                view === 'day' || isSameMonth(date, selectedDate) ? (
                  <DayCell
                    key={dayIndex}
                    date={date}
                    entries={getEntries(date)}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onSelect={onSelect}
                  />
                ) : (
                  <View key={dayIndex} style={styles.column} />
                ),
              )}
            </View>
          ))}
        </View>
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: 0, paddingBottom: spacing.xs, gap: 0 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});

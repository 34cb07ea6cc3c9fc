import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { formatDate, formatNumber, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { spacing, Text, useSpringProgress, useTheme } from '@/ui';

import type { DayProgress } from './weekly-progress';

const MIN_BAR_HEIGHT = 6;
// The scale reaches this multiple of the goal at least, so that the goal line never lies at the top edge.
const GOAL_HEADROOM = 1.25;
export const AXIS_WIDTH = 30;
const AXIS_LABEL_HEIGHT = 18;

interface WeekChartProps {
  days: DayProgress[];
  plotHeight: number;
}

/** One bar a day, under a dashed line at each day's goal. A bar that reaches its goal is solid. */
export function WeekChart({ days, plotHeight }: WeekChartProps): ReactElement {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const today = useToday();
  const maxMinutes = Math.max(...days.flatMap((day) => [day.minutes, day.goalMin * GOAL_HEADROOM]));
  const getY = (minutes: number): number => plotHeight * (1 - minutes / maxMinutes);
  const getX = (dayIndex: number): string => `${(dayIndex / days.length) * 100}%`;
  const lastGoalMin = days.at(-1)?.goalMin ?? 0;
  const description = days
    .filter((day) => day.date <= today)
    .map(({ date, minutes, goalMin }) =>
      t('week.dayProgress', { day: formatDate(date, 'weekday'), minutes, goalMin }),
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.columns}>
        {days.map((day, dayIndex) => (
          // Keyed by index, so that a bar springs to its height in another week.
          <View key={dayIndex} style={styles.column}>
            <DayBar day={day} maxMinutes={maxMinutes} plotHeight={plotHeight} />
            <Text
              variant={day.date === today ? 'captionStrong' : 'caption'}
              color={day.date === today ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {formatDate(day.date, 'weekdayNarrow')}
            </Text>
          </View>
        ))}
        <Svg width="100%" height={plotHeight} style={StyleSheet.absoluteFill}>
          {days.map(({ date, goalMin }, dayIndex) => (
            <Line
              key={date}
              x1={getX(dayIndex)}
              x2={getX(dayIndex + 1)}
              y1={getY(goalMin)}
              y2={getY(goalMin)}
              stroke={colors.muted}
              strokeOpacity={0.7}
              strokeWidth={1.5}
              strokeDasharray="3 4"
            />
          ))}
        </Svg>
      </View>
      <Text
        variant="caption"
        color="muted"
        align="right"
        allowFontScaling={false}
        style={{ width: AXIS_WIDTH, marginTop: getY(lastGoalMin) - AXIS_LABEL_HEIGHT / 2 }}
      >
        {formatNumber(lastGoalMin)}
      </Text>
    </View>
  );
}

function DayBar({
  day,
  maxMinutes,
  plotHeight,
}: {
  day: DayProgress;
  maxMinutes: number;
  plotHeight: number;
}): ReactElement {
  const { colors, tones } = useTheme();
  const progress = useSpringProgress(day.minutes / maxMinutes);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(progress.get() * plotHeight, MIN_BAR_HEIGHT),
  }));
  const isPartial = day.minutes > 0 && day.minutes < day.goalMin;
  const fillColor = isPartial ? tones.activity.strong : colors.primary;
  const fillStyle = {
    backgroundColor: day.minutes > 0 ? fillColor : tones.primary.soft,
    opacity: isPartial ? 0.55 : 1,
  };
  return (
    <View style={[styles.track, { height: plotHeight }]}>
      <Animated.View style={[styles.bar, fillStyle, heightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { width: '64%', maxWidth: 36, justifyContent: 'flex-end' },
  bar: { borderRadius: 8 },
});

import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, formatDate, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { HistoryErrorBanner } from '@/features/sync-status';
import {
  Banner,
  Button,
  Card,
  GroupedList,
  SectionHeader,
  SkeletonRows,
  spacing,
  Text,
  type ListSection,
} from '@/ui';

import { DAY_PARTS, getDayPart, type CalendarEntry } from './entries';
import { EntryRow } from './entry-row';
import type { CalendarView } from './periods';
import type { MonthEntries } from './use-month-entries';

// The server creates the tasks of routines this many days ahead.
const TASK_HORIZON_DAYS = 30;

export interface DayListProps {
  view: CalendarView;
  date: PlainDate;
  entries: CalendarEntry[];
  month: MonthEntries;
  /** Scrolls with the list. */
  header: ReactElement;
  onAddTask: () => void;
  /** Set if a filter may be why the day is empty. */
  onResetFilter?: () => void;
}

export function DayList(props: DayListProps): ReactElement {
  const { view, date, entries, month, header } = props;
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const showsDog = useDogs().length > 1;
  const isBeyondHorizon = countDaysBetween(today, date) > TASK_HORIZON_DAYS;
  const upcomingEmptyKey = isBeyondHorizon ? 'empty.beyondHorizon' : 'empty.future';
  const emptyMessage = t(date < today ? 'empty.past' : upcomingEmptyKey);
  const heading =
    date === today
      ? t('todayHeading', { date: formatDate(date, 'dayMonth') })
      : formatDate(date, 'weekdayDayMonth');
  const hasDayParts = view === 'day' && entries.length > 0;
  const sections: ListSection<CalendarEntry>[] = hasDayParts
    ? DAY_PARTS.map((part) => ({
        key: part,
        title: t(`dayParts.${part}`),
        items: entries.filter((entry) => getDayPart(entry) === part),
      }))
    : [{ key: 'day', title: heading, items: entries }];

  return (
    <GroupedList
      sections={sections}
      renderRow={(entry) => <EntryRow entry={entry} showsDog={showsDog} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {month.hasFailed && <HistoryErrorBanner onRetry={month.retry} />}
        </View>
      }
      ListEmptyComponent={
        month.hasFailed ? null : (
          <View style={styles.empty}>
            <SectionHeader title={heading} />
            {month.isLoading ? <SkeletonRows /> : <EmptyDay {...props} message={emptyMessage} />}
          </View>
        )
      }
      ListFooterComponent={
        isBeyondHorizon ? (
          <Banner icon={InfoIcon} message={t('beyondHorizon', { days: TASK_HORIZON_DAYS })} />
        ) : null
      }
    />
  );
}

function EmptyDay({ message, onAddTask, onResetFilter }: DayListProps & { message: string }): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Card>
      <Text color="muted" align="center">
        {onResetFilter ? t('empty.filtered') : message}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t(onResetFilter ? 'empty.showAll' : 'addTask')}
        onPress={onResetFilter ?? onAddTask}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md }, empty: { paddingBottom: spacing.lg } });

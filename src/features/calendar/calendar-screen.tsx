import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { formatDate, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { PendingScheduleBanner } from '@/features/routines';
import { FirstSyncGate, SyncBanner } from '@/features/sync-status';
import { AddTaskSheet, getTaskDate, type Task } from '@/features/tasks';
import { Button, EmptyState, IconButton, TabScreen } from '@/ui';

import { DateGrid } from './date-grid';
import { DayList } from './day-list';
import type { CalendarEntry } from './entries';
import { FilterChips } from './filter-chips';
import type { CalendarView } from './periods';
import { useCalendarFilter } from './use-calendar-filter';
import { useMonthEntries } from './use-month-entries';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('ui');
  const hasDogs = useDogs().length > 0;
  return hasDogs ? (
    <DogCalendar />
  ) : (
    <TabScreen title={t('tabs.calendar')} banner={<SyncBanner />}>
      <NoDogsState />
    </TabScreen>
  );
}

function NoDogsState(): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <FirstSyncGate>
      <EmptyState title={t('noDogs.title')} message={t('noDogs.message')}>
        <Button icon={PlusIcon} label={t('noDogs.add')} onPress={() => router.push('/dogs/new')} />
      </EmptyState>
    </FirstSyncGate>
  );
}

function DogCalendar(): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const filter = useCalendarFilter();
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, also over midnight.
  const [chosenDate, setChosenDate] = useState<PlainDate | null>(null);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const date = chosenDate ?? today;
  const month = useMonthEntries(filter.dogIds, date);
  const isMonthView = view === 'month';
  // Only read for an empty day, all of whose entries the categories then hide. Other dogs' are not loaded.
  const isFiltered = !filter.hasAllDogs || month.entriesByDate.has(date);

  function selectDate(nextDate: PlainDate): void {
    setChosenDate(nextDate === today ? null : nextDate);
  }

  function getEntries(entryDate: PlainDate): CalendarEntry[] {
    const entries = month.entriesByDate.get(entryDate) ?? [];
    return entries.filter((entry) => !filter.hiddenCategories.includes(entry.category));
  }

  function showTask(task: Task): void {
    selectDate(getTaskDate(task));
    filter.reveal(task.category, task.dog_id);
  }

  return (
    <TabScreen
      isScrollable={false}
      overline={date.slice(0, 4)}
      title={formatDate(date, 'month')}
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton
            icon={isMonthView ? ListBulletsIcon : CalendarDotsIcon}
            accessibilityLabel={t(isMonthView ? 'showDayView' : 'showMonthView')}
            onPress={() => setView(isMonthView ? 'day' : 'month')}
          />
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t('addTask')}
            onPress={() => setIsAddingTask(true)}
          />
        </>
      }
    >
      <DayList
        view={view}
        date={date}
        entries={getEntries(date)}
        month={month}
        onAddTask={() => setIsAddingTask(true)}
        onResetFilter={isFiltered ? filter.reset : undefined}
        header={
          <>
            <PendingScheduleBanner />
            <FilterChips filter={filter} />
            <DateGrid view={view} selectedDate={date} getEntries={getEntries} onSelect={selectDate} />
          </>
        }
      />
      {isAddingTask && (
        <AddTaskSheet
          dogId={filter.dogIds[0] ?? ''}
          date={date}
          onAdded={showTask}
          onClose={() => setIsAddingTask(false)}
        />
      )}
    </TabScreen>
  );
}

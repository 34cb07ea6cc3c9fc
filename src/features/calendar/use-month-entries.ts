import { useMemo } from 'react';

import { useToday, type PlainDate } from '@/core/format';
import { useRecordRange, useRecordsOfDogs } from '@/core/sync';

import { groupEntriesByDate, type EntriesByDate } from './entries';
import { getLoadRange, getMonthStart } from './periods';

export interface MonthEntries {
  entriesByDate: EntriesByDate;
  /** True while the part of the month that the phone does not keep loads from the server. */
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** The entries of every week that touches the month of `date`. */
export function useMonthEntries(dogIds: readonly string[], date: PlainDate): MonthEntries {
  const today = useToday();
  const range = getLoadRange(getMonthStart(date));
  const tasks = useRecordRange('tasks', dogIds, range);
  const feedings = useRecordRange('feedings', dogIds, range);
  const activities = useRecordRange('activities', dogIds, range);
  const vetVisits = useRecordsOfDogs('vet_visits', dogIds);
  const routines = useRecordsOfDogs('routines', dogIds);
  const vaccinations = useRecordsOfDogs('vaccinations', dogIds);

  const entriesByDate = useMemo(() => {
    const windowedSources = {
      tasks: tasks.records,
      feedings: feedings.records,
      activities: activities.records,
    };
    return groupEntriesByDate({ ...windowedSources, vet_visits: vetVisits, routines, vaccinations }, today);
  }, [activities.records, feedings.records, routines, tasks.records, today, vaccinations, vetVisits]);

  const ranges = [tasks, feedings, activities];
  return {
    entriesByDate,
    isLoading: ranges.some(({ isLoading }) => isLoading),
    hasFailed: ranges.some(({ error, isLoading }) => error !== null && !isLoading),
    retry: () => ranges.forEach(({ retry }) => retry()),
  };
}

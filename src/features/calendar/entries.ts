import { combineDateAndTime, toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { selectLatestVaccinations } from '@/features/health';
import { getTaskDate, isAllDay, TASK_CATEGORIES, type TaskCategory } from '@/features/tasks';

type EntryCollection = 'tasks' | 'feedings' | 'activities' | 'vet_visits' | 'routines' | 'vaccinations';

export type EntrySources = { [Collection in EntryCollection]: readonly RecordOf<Collection>[] };

interface EntryPosition {
  category: TaskCategory;
  date: PlainDate;
  /** Null for an all-day entry. */
  timeMs: number | null;
}

/** An entry of `routines` or `vaccinations` is a marker: a due date for which no task exists yet. */
export type CalendarEntry = {
  [Collection in EntryCollection]: EntryPosition & {
    id: string;
    collection: Collection;
    record: RecordOf<Collection>;
  };
}[EntryCollection];

export type EntriesByDate = ReadonlyMap<PlainDate, CalendarEntry[]>;

export const DAY_PARTS = ['allDay', 'morning', 'afternoon', 'evening'] as const;

function createEntry<Collection extends EntryCollection>(
  collection: Collection,
  record: RecordOf<Collection>,
  position: EntryPosition,
): CalendarEntry {
  return { id: record.id, collection, record, ...position } as CalendarEntry;
}

function buildTimedPosition(category: TaskCategory, instant: string): EntryPosition {
  const time = new Date(instant);
  return { category, date: toPlainDate(time), timeMs: time.getTime() };
}

function listTaskEntries({ tasks }: EntrySources): CalendarEntry[] {
  return tasks.map((task) =>
    createEntry('tasks', task, {
      category: task.category,
      date: getTaskDate(task),
      timeMs: isAllDay(task) ? null : Date.parse(task.due_at),
    }),
  );
}

function listLogEntries({ tasks, feedings, activities, vet_visits }: EntrySources): CalendarEntry[] {
  // A meal or an activity that completed a task has the id of that completion, and the task's row stands for both.
  const completionIds = new Set(tasks.flatMap((task) => task.completions.map(({ id }) => id)));
  return [
    ...feedings
      .filter((feeding) => !completionIds.has(feeding.id))
      .map((feeding) => createEntry('feedings', feeding, buildTimedPosition('feeding', feeding.at))),
    ...activities
      .filter((activity) => !completionIds.has(activity.id))
      .map((activity) =>
        createEntry('activities', activity, buildTimedPosition('activity', activity.start_at)),
      ),
    ...vet_visits.map((visit) =>
      createEntry('vet_visits', visit, buildTimedPosition('appointment', visit.at)),
    ),
  ];
}

function listMarkers({ tasks, routines, vaccinations }: EntrySources, today: PlainDate): CalendarEntry[] {
  const taskKeys = new Set(tasks.map((task) => `${task.routine_id}/${task.due_on}`));
  const markers = [];
  for (const routine of routines) {
    const { id, active, category, next_due_on: date } = routine;
    if (active && date !== null && date > today && !taskKeys.has(`${id}/${date}`)) {
      const timeMs = combineDateAndTime(date, routine.time).getTime();
      markers.push(createEntry('routines', routine, { category, date, timeMs }));
    }
  }
  for (const vaccination of selectLatestVaccinations(vaccinations)) {
    const { due_on: date, task_id } = vaccination;
    if (date !== null && task_id === null) {
      markers.push(createEntry('vaccinations', vaccination, { category: 'prevention', date, timeMs: null }));
    }
  }
  return markers;
}

/** Each day's entries in order of time, all-day entries first. */
export function groupEntriesByDate(sources: EntrySources, today: PlainDate): EntriesByDate {
  const entries = [...listTaskEntries(sources), ...listLogEntries(sources), ...listMarkers(sources, today)];
  // The ids order simultaneous entries, so that a row stays where it is when its record changes.
  entries.sort(
    (first, second) => (first.timeMs ?? 0) - (second.timeMs ?? 0) || (first.id < second.id ? -1 : 1),
  );
  const entriesByDate = new Map<PlainDate, CalendarEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(entry.date, dayEntries);
  }
  return entriesByDate;
}

export function listCategories(entries: readonly CalendarEntry[]): TaskCategory[] {
  return TASK_CATEGORIES.filter((category) => entries.some((entry) => entry.category === category));
}

export function getDayPart({ timeMs }: CalendarEntry): (typeof DAY_PARTS)[number] {
  if (timeMs === null) {
    return 'allDay';
  }
  const hour = new Date(timeMs).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

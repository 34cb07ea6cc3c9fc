import { toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { isAllDay, type Task } from '@/features/tasks';

export type TimelineEntry =
  | { type: 'task'; record: Task }
  | { type: 'feeding'; record: RecordOf<'feedings'> }
  | { type: 'activity'; record: RecordOf<'activities'> }
  | { type: 'symptom'; record: RecordOf<'symptoms'> };

export interface TimelineSources {
  /** Already limited to today's. */
  todayTasks: readonly Task[];
  feedings: readonly RecordOf<'feedings'>[];
  activities: readonly RecordOf<'activities'>[];
  symptoms: readonly RecordOf<'symptoms'>[];
}

/** The entries of `today`, earliest first. A task that only logged meals completed is shown as those meals. */
export function buildTimeline(sources: TimelineSources, today: PlainDate): TimelineEntry[] {
  const logEntries: TimelineEntry[] = [
    ...sources.feedings.map((record) => ({ type: 'feeding' as const, record })),
    ...sources.activities.map((record) => ({ type: 'activity' as const, record })),
    ...sources.symptoms.map((record) => ({ type: 'symptom' as const, record })),
  ].filter((entry) => toPlainDate(new Date(getEntryTimeMs(entry))) === today);

  // A meal's completion has the id of the meal.
  const logEntryIds = new Set(logEntries.map(({ record }) => record.id));
  const taskEntries = sources.todayTasks
    .filter(
      ({ completions }) => completions.length === 0 || completions.some(({ id }) => !logEntryIds.has(id)),
    )
    .map((record) => ({ type: 'task' as const, record }));

  return [...taskEntries, ...logEntries].sort(
    (first, second) => getEntryTimeMs(first) - getEntryTimeMs(second),
  );
}

/** A task keeps its due time when it is completed, so its row does not move. All-day tasks come first. */
function getEntryTimeMs({ type, record }: TimelineEntry): number {
  if (type === 'task') {
    return isAllDay(record) ? 0 : Date.parse(record.due_at);
  }
  return Date.parse(type === 'activity' ? record.start_at : record.at);
}

import { compareInstants, HOUR_MS, toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { isRefused, type Meal } from '@/features/meals';
import { findNearestTask, type Task } from '@/features/tasks';

export type Feeding = RecordOf<'feedings'>;
export type FeedingKind = Feeding['kind'];

const TASK_MATCH_DISTANCE_MS = 2 * HOUR_MS;
const WARNING_DISTANCE_MS = 3 * HOUR_MS;

/** Ignores refused entries, whose amount must not be repeated. */
export function findLastFeeding(feedings: readonly Feeding[], kind: FeedingKind): Feeding | undefined {
  return findLatest(feedings.filter((feeding) => feeding.kind === kind && !isRefused(feeding)));
}

/** `dogId`, and those of `dogIds` for which its last entry of `kind` was logged too, in the order of `dogIds`. */
export function selectCompanionDogIds(
  dogId: string,
  dogIds: string[],
  kind: FeedingKind,
  getFeedings: (dogId: string) => readonly Feeding[],
): string[] {
  const getLastTime = (id: string): string | undefined =>
    findLatest(getFeedings(id).filter((feeding) => feeding.kind === kind))?.at;
  const lastTime = getLastTime(dogId);
  if (lastTime === undefined || !dogIds.includes(dogId)) {
    return [dogId];
  }
  return dogIds.filter((id) => Date.parse(getLastTime(id) ?? '') === Date.parse(lastTime));
}

/** The open feeding task that a meal at `time` completes. */
export function findTaskForMeal(tasks: readonly Task[], time: Date): Task | undefined {
  const openTasks = tasks.filter((task) => task.category === 'feeding' && task.state === 'open');
  return findNearestTask(openTasks, time, TASK_MATCH_DISTANCE_MS);
}

/** The meal that makes another one at `time` look like a second feeding. */
export function findCloseMeal(meals: Meal[], time: Date): Meal | undefined {
  return findLatest(
    meals.filter(
      (meal) => !meal.isRefused && Math.abs(Date.parse(meal.at) - time.getTime()) <= WARNING_DISTANCE_MS,
    ),
  );
}

/** Keeps the order of `feedings`. */
export function groupByDay(feedings: readonly Feeding[]): Map<PlainDate, Feeding[]> {
  const feedingsByDay = new Map<PlainDate, Feeding[]>();
  for (const feeding of feedings) {
    const day = toPlainDate(feeding.at);
    feedingsByDay.set(day, [...(feedingsByDay.get(day) ?? []), feeding]);
  }
  return feedingsByDay;
}

function findLatest<Entry extends { at: string }>(entries: Entry[]): Entry | undefined {
  return entries.reduce<Entry | undefined>(
    (latest, entry) => (latest && compareInstants(latest.at, entry.at) > 0 ? latest : entry),
    undefined,
  );
}

import { compareInstants, HOUR_MS, toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { findNearestTask, type Task } from '@/features/tasks';

export type Feeding = RecordOf<'feedings'>;
export type FeedingKind = Feeding['kind'];

/** A logged meal, or a feeding task that was marked as done without one. */
export interface Meal {
  userId: string | null;
  at: string;
}

const TASK_MATCH_DISTANCE_MS = 2 * HOUR_MS;
const WARNING_DISTANCE_MS = 3 * HOUR_MS;

export function findLastFeeding(feedings: readonly Feeding[], kind: FeedingKind): Feeding | undefined {
  return findLatest(feedings.filter((feeding) => feeding.kind === kind));
}

/** The open feeding task that a meal at `time` completes. */
export function findTaskForMeal(tasks: readonly Task[], time: Date): Task | undefined {
  const openTasks = tasks.filter((task) => task.category === 'feeding' && task.state === 'open');
  return findNearestTask(openTasks, time, TASK_MATCH_DISTANCE_MS);
}

export function listMeals(feedings: readonly Feeding[], tasks: readonly Task[]): Meal[] {
  const loggedMeals = feedings
    .filter(({ kind }) => kind === 'meal')
    .map(({ user_id, at }) => ({ userId: user_id, at }));
  const taskMeals = tasks
    .filter(({ category }) => category === 'feeding')
    .flatMap(({ completions }) => completions)
    .filter(({ state }) => state === 'done')
    .map(({ user_id, done_at }) => ({ userId: user_id, at: done_at }));
  return [...loggedMeals, ...taskMeals];
}

/** The meal that makes another one at `time` look like a second feeding. */
export function findCloseMeal(meals: Meal[], time: Date): Meal | undefined {
  return findLatest(
    meals.filter(({ at }) => Math.abs(Date.parse(at) - time.getTime()) <= WARNING_DISTANCE_MS),
  );
}

export function findLastMealBefore(meals: Meal[], timeMs: number): Meal | undefined {
  return findLatest(meals.filter(({ at }) => Date.parse(at) < timeMs));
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

import { compareInstants } from '@/core/format';
import type { RecordOf } from '@/core/sync';

type Feeding = RecordOf<'feedings'>;
type Task = RecordOf<'tasks'>;

/** A logged meal, or a feeding task that was marked as done without one. */
export interface Meal {
  userId: string | null;
  at: string;
  isRefused: boolean;
}

export function isRefused({ amount }: Pick<Feeding, 'amount'>): boolean {
  return amount === 0;
}

/** Predicts the completion that the server adds to the task of `meal`. */
export function buildMealCompletion(meal: Feeding): Task['completions'][number] {
  const { id, user_id, at } = meal;
  return { id, user_id, state: isRefused(meal) ? 'skipped' : 'done', done_at: at, dose: null };
}

/** From the oldest to the newest. */
export function listMeals(feedings: readonly Feeding[], tasks: readonly Task[]): Meal[] {
  const loggedMeals = feedings.filter(({ kind }) => kind === 'meal');
  const loggedIds = new Set(loggedMeals.map(({ id }) => id));
  const taskMeals = tasks
    .filter(({ category }) => category === 'feeding')
    .flatMap(({ completions }) => completions)
    .filter(({ id, state }) => state === 'done' && !loggedIds.has(id))
    .map(({ user_id, done_at }) => ({ userId: user_id, at: done_at, isRefused: false }));
  return [
    ...taskMeals,
    ...loggedMeals.map((meal) => ({ userId: meal.user_id, at: meal.at, isRefused: isRefused(meal) })),
  ].sort((first, second) => compareInstants(first.at, second.at));
}

/** The newest eaten meal that was logged for one of `routineTasks`, or else the newest of all. */
export function findUsualMeal(
  feedings: readonly Feeding[],
  routineTasks: readonly Task[],
): Feeding | undefined {
  const meals = feedings
    .filter((feeding) => feeding.kind === 'meal' && !isRefused(feeding))
    .sort((first, second) => compareInstants(second.at, first.at));
  return meals.find(({ task_id }) => routineTasks.some(({ id }) => id === task_id)) ?? meals[0];
}

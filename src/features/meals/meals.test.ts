import { BEN, buildDoneTask, buildFeeding } from '../../../dev/fakes/api';

import { buildMealCompletion, findUsualMeal, listMeals } from './meals';

const BREAKFAST_TIME = '2027-01-15T08:00:00+01:00';

test('a feeding task that was marked as done counts as a meal', () => {
  expect(listMeals([], [buildDoneTask(BEN, BREAKFAST_TIME)])).toEqual([
    { userId: BEN.id, at: BREAKFAST_TIME, isRefused: false },
  ]);
});

test('a logged meal and its completion count once', () => {
  const meal = buildFeeding({ at: BREAKFAST_TIME });
  const task = { ...buildDoneTask(BEN, BREAKFAST_TIME), completions: [buildMealCompletion(meal)] };

  expect(listMeals([meal], [task])).toHaveLength(1);
});

test('snacks and water do not count as meals', () => {
  expect(listMeals([buildFeeding({ kind: 'snack' }), buildFeeding({ kind: 'water' })], [])).toEqual([]);
});

test("the usual meal is the routine's own, not a newer one", () => {
  const breakfastTask = buildDoneTask(BEN, BREAKFAST_TIME);
  const breakfast = buildFeeding({ at: BREAKFAST_TIME, task_id: breakfastTask.id });
  const dinner = buildFeeding({ at: '2027-01-15T18:00:00+01:00' });

  expect(findUsualMeal([breakfast, dinner], [breakfastTask])).toBe(breakfast);
});

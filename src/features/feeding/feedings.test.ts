import { ANNA, buildDoneTask, buildFeeding, buildTask } from '../../../dev/fakes/api';

import { summarizeMeals } from './feeding-text';
import { findCloseMeal, findTaskForMeal } from './feedings';

const at = (time) => `2027-01-15T${time}:00+01:00`;

test.each([
  ['08:59', 'Breakfast'],
  ['09:01', 'Second breakfast'],
  ['12:00', 'Second breakfast'],
  ['12:01', undefined],
])('a meal at %s completes %s', (time, expectedTitle) => {
  const tasks = [
    buildTask({ title: 'Breakfast', due_at: at('08:00') }),
    buildTask({ title: 'Second breakfast', due_at: at('10:00') }),
    buildTask({ title: 'Tablet', due_at: at('09:00'), category: 'medication' }),
    buildDoneTask(ANNA, at('12:00'), { title: 'Done lunch', due_at: at('12:00') }),
  ];

  expect(findTaskForMeal(tasks, new Date(at(time)))?.title).toBe(expectedTitle);
});

test.each([
  ['11:00', true],
  ['11:01', false],
])('a meal at %s is close to one at 08:00: %s', (time, expected) => {
  const meals = [{ userId: ANNA.id, at: at('08:00'), isRefused: false }];

  expect(findCloseMeal(meals, new Date(at(time))) !== undefined).toBe(expected);
});

test.each([
  [{ amount: 200 }, '2 meals · 380 g'],
  [{ amount: null }, '2 meals'],
  [{ amount: 0 }, '1 meal · 180 g · 1 refused'],
  [{ amount: 1, unit: 'cup' }, '2 meals'],
])('a day with 180 g and %j is summarized as "%s"', (fields, expected) => {
  expect(summarizeMeals([buildFeeding({ amount: 180 }), buildFeeding(fields)])).toBe(expected);
});

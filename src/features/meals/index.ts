// What both `feeding` and `tasks` need to know of meals. This feature imports neither.
export { buildMealCompletion, findUsualMeal, isRefused, type Meal } from './meals';
export { formatPortion } from './portion-text';
export { useLastMeal, useMeals } from './use-meals';

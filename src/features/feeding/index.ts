export { FeedingLogScreen } from './feeding-log-screen';
export { FeedingRow } from './feeding-row';
export { FeedingSheet } from './feeding-sheet';
export type { Feeding } from './feedings';
export { useLogWater } from './use-log-feedings';
export { useLastMealText } from './use-last-meal-text';

export { FeedingLogScreen } from './feeding-log-screen';
export { FeedingRow } from './feeding-row';
export { FeedingSheet } from './feeding-sheet';
export { formatPortion } from './feeding-text';
export type { Feeding } from './feedings';
export { useLogWater } from './use-log-feedings';
export { useLastMealText } from './use-meals';

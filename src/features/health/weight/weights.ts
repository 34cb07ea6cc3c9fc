import { addMonths, formatWeight, roundTo } from '@/core/format';
import type { RecordOf } from '@/core/sync';

import { sortNewestFirst } from '../records/sections';

export type Weight = RecordOf<'weights'>;

/** Newest first; of the entries of one day, the one that was entered last comes first. */
export function sortWeights(weights: readonly Weight[]): Weight[] {
  const byEntryTime = sortNewestFirst(weights, ({ created_at }) => created_at);
  return sortNewestFirst(byEntryTime, ({ on }) => on);
}

/** The entries of the `monthCount` months up to the latest one, and at least two where there are two. */
export function selectRecentWeights(sortedWeights: readonly Weight[], monthCount: number): Weight[] {
  const startDate = sortedWeights[0] ? addMonths(sortedWeights[0].on, -monthCount) : '';
  return sortedWeights.filter(({ on }, index) => index < 2 || on >= startDate);
}

/** "+0.3 kg", "−0.3 kg" or "±0 kg" */
export function formatWeightChange(previous: Weight, current: Weight): string {
  const changeKg = roundTo(current.kg - previous.kg, 2);
  const sign = ['−', '±', '+'][Math.sign(changeKg) + 1];
  return `${sign}${formatWeight(Math.abs(changeKg))}`;
}

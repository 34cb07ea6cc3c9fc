import type { Schemas } from '@/core/api';
import { useNow } from '@/core/format';
import { useRecords, type RecordOf } from '@/core/sync';

export type ActivitySummary = RecordOf<'activity_summaries'>;
export type Streak = Schemas['Streak'];

/** Undefined while the dog's creation has not reached the server. */
export function useActivitySummary(dogId: string): ActivitySummary | undefined {
  return useRecords('activity_summaries', dogId)[0];
}

/** A streak begins and expires at instants that the server has set, so neither needs a sync. */
export function useRunningStreak(dogId: string): Streak | undefined {
  const now = useNow();
  return useActivitySummary(dogId)?.latest_streaks.find(
    ({ start_at, expires_at }) => new Date(start_at) <= now && now < new Date(expires_at),
  );
}

import { useNow } from '@/core/format';
import { useRecords, type RecordOf } from '@/core/sync';

export type ActivitySummary = RecordOf<'activity_summaries'>;

/** Undefined while the dog's creation has not reached the server. */
export function useActivitySummary(dogId: string): ActivitySummary | undefined {
  return useRecords('activity_summaries', dogId)[0];
}

/** The length of the running streak. It drops to 0 at the server's expiry instant, which needs no sync. */
export function useStreakDays(dogId: string): number {
  const summary = useActivitySummary(dogId);
  const now = useNow();
  return summary?.streak_expires_at && now < new Date(summary.streak_expires_at) ? summary.streak_days : 0;
}

import type { Schemas } from '@/core/api';
import { compareInstants, DAY_MS } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import type { Streak } from '@/features/activity';

export type Challenge = Schemas['Challenge'];
export type Attempt = RecordOf<'challenges'>;

export interface ChallengeState {
  attempt: Attempt;
  status: 'upcoming' | 'running' | 'completed' | 'expired';
  value: number;
  /** Today included; 0 once the period is over. */
  daysLeft: number;
}

/** The latest attempt at each challenge, in the order in which they were started. */
export function selectChallengeStates(
  attempts: readonly Attempt[],
  context: { now: Date; streak: Streak | undefined },
): ChallengeState[] {
  const sortedAttempts = [...attempts].sort((first, second) =>
    compareInstants(first.started_at, second.started_at),
  );
  const latestAttempts = new Map(sortedAttempts.map((attempt) => [attempt.code, attempt]));
  return sortedAttempts
    .filter((attempt) => latestAttempts.get(attempt.code) === attempt)
    .map((attempt) => {
      const status = getStatus(attempt, context.now);
      const remainingDays = Math.ceil((Date.parse(attempt.period_end_at) - context.now.getTime()) / DAY_MS);
      // The stored value is that of the latest streak, which may have expired or begin tomorrow.
      const isRunningStreak = attempt.metric === 'streak_days' && status === 'running';
      return {
        attempt,
        status,
        value: isRunningStreak ? countStreakDays(attempt, context.streak) : attempt.value,
        daysLeft: Math.min(Math.max(remainingDays, 0), attempt.period_days),
      };
    });
}

export function isOpen({ status }: ChallengeState): boolean {
  return status === 'upcoming' || status === 'running';
}

/** The days of `streak` within the attempt's period. Rounding absorbs a clock change. */
function countStreakDays(attempt: Attempt, streak: Streak | undefined): number {
  if (!streak) {
    return 0;
  }
  const startMs = Math.max(Date.parse(streak.start_at), Date.parse(attempt.period_start_at));
  const endMs = Math.min(Date.parse(streak.end_at), Date.parse(attempt.period_end_at));
  return Math.max(Math.round((endMs - startMs) / DAY_MS), 0);
}

function getStatus(attempt: Attempt, now: Date): ChallengeState['status'] {
  if (attempt.completed_at) {
    return 'completed';
  }
  if (now < new Date(attempt.period_start_at)) {
    return 'upcoming';
  }
  return now < new Date(attempt.period_end_at) ? 'running' : 'expired';
}

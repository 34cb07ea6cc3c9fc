import type { Schemas } from '@/core/api';
import { addDays, toDate, type PlainDate } from '@/core/format';
import { createId } from '@/core/id';
import type { RecordOf } from '@/core/sync';

import { ANNA, BRUNO } from './builders';

const SAMPLE_CHALLENGES: Schemas['Challenge'][] = [
  { code: 'walks_5', metric: 'walks_count', target: 5, period_days: 7 },
  { code: 'minutes_300', metric: 'walk_minutes', target: 300, period_days: 7 },
  { code: 'streak_7', metric: 'streak_days', target: 7, period_days: 14 },
];

export function buildWalk(fields: Partial<RecordOf<'activities'>> = {}): RecordOf<'activities'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    user_id: ANNA.id,
    kind: 'walk',
    start_at: new Date().toISOString(),
    duration_min: 30,
    distance_km: null,
    source: 'manual',
    note: null,
    health_sample_id: null,
    ...fields,
  };
}

export function buildActivitySummary(
  fields: Partial<RecordOf<'activity_summaries'>> = {},
): RecordOf<'activity_summaries'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    latest_streaks: [],
    longest_streak_days: 0,
    past_goals: [],
    milestones: [],
    available_challenges: SAMPLE_CHALLENGES,
    ...fields,
  };
}

/** A streak of `dayCount` days whose last is `lastDate`, in the device's time zone. */
export function buildStreak(dayCount: number, lastDate: PlainDate): Schemas['Streak'] {
  const getDayStart = (dayOffset: number): string => toDate(addDays(lastDate, dayOffset)).toISOString();
  return {
    day_count: dayCount,
    start_at: getDayStart(1 - dayCount),
    end_at: getDayStart(1),
    expires_at: getDayStart(2),
  };
}

/** An attempt at one of SAMPLE_CHALLENGES, which starts today unless `started_at` says otherwise. */
export function buildChallenge(fields: Partial<RecordOf<'challenges'>> = {}): RecordOf<'challenges'> {
  const { code = 'minutes_300', started_at = new Date().toISOString() } = fields;
  const challenge = SAMPLE_CHALLENGES.find((sample) => sample.code === code);
  if (!challenge) {
    throw new Error(`SAMPLE_CHALLENGES has no code=${code}`);
  }
  return {
    ...challenge,
    id: createId(),
    dog_id: BRUNO.id,
    started_at,
    period_start_at: toDate(addDays(started_at, 0)).toISOString(),
    period_end_at: toDate(addDays(started_at, challenge.period_days)).toISOString(),
    value: 0,
    completed_at: null,
    ...fields,
  };
}

export function buildBadge(fields: Partial<RecordOf<'badges'>> = {}): RecordOf<'badges'> {
  return {
    id: createId(),
    dog_id: BRUNO.id,
    code: 'first_walk',
    earned_at: new Date().toISOString(),
    ...fields,
  };
}

import { useMemo } from 'react';

import { addDays, DAYS_PER_WEEK, getWeekStart, toDate, useToday, type PlainDate } from '@/core/format';
import { useDog, useRecordRange } from '@/core/sync';

import { useActivitySummary } from '../use-activity-summary';

import { computeWeeklyProgress, type WeeklyProgress } from './weekly-progress';

// Only read in the render between a dog's removal and the unmount of its screen.
const FALLBACK_GOAL_MIN = 60;

export interface WeekQuery {
  progress: WeeklyProgress;
  /** Only a week before the synced window loads, and can fail. */
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

export function getWeekRange(weekStart: PlainDate): { since: Date; until: Date } {
  return { since: toDate(weekStart), until: toDate(addDays(weekStart, DAYS_PER_WEEK)) };
}

export function useWeek(dogId: string, weekStart: PlainDate): WeekQuery {
  const { records, ...status } = useRecordRange('activities', [dogId], getWeekRange(weekStart));
  const currentGoalMin = useDog(dogId)?.daily_activity_goal_min ?? FALLBACK_GOAL_MIN;
  const pastGoals = useActivitySummary(dogId)?.past_goals;
  const progress = useMemo(
    () => computeWeeklyProgress(records, weekStart, { currentGoalMin, pastGoals: pastGoals ?? [] }),
    [currentGoalMin, pastGoals, records, weekStart],
  );
  return { progress, ...status };
}

/** The current week, with entries that have not synced yet. */
export function useWeeklyProgress(dogId: string): WeeklyProgress {
  return useWeek(dogId, getWeekStart(useToday())).progress;
}

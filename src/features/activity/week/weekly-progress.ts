import { addDays, compareInstants, DAYS_PER_WEEK, toPlainDate, type PlainDate } from '@/core/format';

import { sumMinutes, type Activity } from '../activity';
import type { ActivitySummary } from '../use-activity-summary';

const MAX_INCOMPLETE_RATIO = 0.99;

export interface DayProgress {
  date: PlainDate;
  minutes: number;
  goalMin: number;
  /** Newest first. */
  activities: Activity[];
}

export interface WeeklyProgress {
  /** Monday to Sunday in the device's time zone. */
  days: DayProgress[];
  minutes: number;
  /** Seven times the daily goal that applies at the end of the week. */
  goalMin: number;
  /** From 0 to 1. It rounds to 100 % only when the goal is met. */
  ratio: number;
}

export interface MemberShare {
  userId: string | null;
  minutes: number;
}

export interface DailyGoals {
  currentGoalMin: number;
  pastGoals: ActivitySummary['past_goals'];
}

export function computeWeeklyProgress(
  activities: readonly Activity[],
  weekStart: PlainDate,
  goals: DailyGoals,
): WeeklyProgress {
  const datedActivities = activities.map((activity) => ({ activity, date: toPlainDate(activity.start_at) }));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    const dayActivities = datedActivities
      .filter((item) => item.date === date)
      .map((item) => item.activity)
      .sort((first, second) => compareInstants(second.start_at, first.start_at));
    return {
      date,
      minutes: sumMinutes(dayActivities),
      goalMin: getGoalMin(goals, date),
      activities: dayActivities,
    };
  });
  const minutes = sumMinutes(days.flatMap((day) => day.activities));
  const goalMin = getGoalMin(goals, addDays(weekStart, DAYS_PER_WEEK - 1)) * DAYS_PER_WEEK;
  const ratio = minutes >= goalMin ? 1 : Math.min(minutes / goalMin, MAX_INCOMPLETE_RATIO);
  return { days, minutes, goalMin, ratio };
}

/** The largest share first. */
export function computeMemberShares({ days }: WeeklyProgress): MemberShare[] {
  const activities = days.flatMap((day) => day.activities);
  return [...new Set(activities.map((activity) => activity.user_id))]
    .map((userId) => ({ userId, minutes: sumMinutes(activities.filter((item) => item.user_id === userId)) }))
    .sort((first, second) => second.minutes - first.minutes);
}

function getGoalMin({ currentGoalMin, pastGoals }: DailyGoals, date: PlainDate): number {
  return pastGoals.find((pastGoal) => date <= pastGoal.ends_on)?.goal_min ?? currentGoalMin;
}

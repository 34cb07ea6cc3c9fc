export { ActivityRow } from './activity-row';
export { ActivityScreen } from './activity-screen';
export { WalkSheet } from './entry/walk-sheet';
export { HealthConnectionRow } from './health/health-connection-row';
export { WalkTimerBanner } from './timer/walk-timer-banner';
export { useActivitySummary, useRunningStreak, type Streak } from './use-activity-summary';
export { useWeeklyProgress } from './week/use-weekly-progress';
export { WeekCard } from './week/week-card';

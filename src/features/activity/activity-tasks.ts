import { HOUR_MS, MINUTE_MS } from '@/core/format';
import { findNearestTask, type Task } from '@/features/tasks';

import { getEndMs, type ActivityPeriod } from './activity';

const MAX_DELAY_MS = 2 * HOUR_MS;
// Short, since completing a task that is not yet due cancels its reminder.
const MAX_LEAD_MS = 30 * MINUTE_MS;

/** The open activity task nearest to the start, from 2 hours before the start to 30 minutes after the end. */
export function findPlannedTask(tasks: readonly Task[], activity: ActivityPeriod): Task | undefined {
  const startMs = Date.parse(activity.start_at);
  const endMs = getEndMs(activity);
  const candidates = tasks.filter(({ dog_id, category, state, due_at }) => {
    const dueMs = Date.parse(due_at);
    const isInWindow = startMs - MAX_DELAY_MS <= dueMs && dueMs <= endMs + MAX_LEAD_MS;
    return dog_id === activity.dog_id && category === 'activity' && state === 'open' && isInWindow;
  });
  return findNearestTask(candidates, new Date(startMs), Infinity);
}

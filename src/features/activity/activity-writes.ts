import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  pickChangedFields,
  type Effect,
  type SyncState,
  type WriteInput,
} from '@/core/sync';
import {
  buildCompletion,
  buildCompletionEffects,
  buildCompletionWrite,
  buildWithdrawalEffects,
  isOnTaskDate,
  selectCompletedTask,
  type Completion,
  type Task,
} from '@/features/tasks';

import { describeActivity, getEndMs, type Activity } from './activity';

/** Creates `activities`. Each completes the one of `tasks` that belongs to its dog. */
export function buildCreateActivityWrites(activities: Activity[], tasks: readonly Task[] = []): WriteInput[] {
  return activities.flatMap((record) => {
    const write = buildCreateWrite({ collection: 'activities', record, label: describeActivity(record) });
    const task = tasks.find(({ dog_id }) => dog_id === record.dog_id);
    return task ? [write, buildCompletionWrite(task, buildActivityCompletion(record))] : [write];
  });
}

export function buildUpdateActivityWrite(
  state: SyncState,
  activity: Activity,
  changes: Partial<Activity>,
): WriteInput | null {
  return buildUpdateWrite({
    collection: 'activities',
    record: activity,
    changes,
    label: describeActivity(activity),
    effects: buildEditEffects(state, activity, { ...activity, ...pickChangedFields(activity, changes) }),
  });
}

export function buildDeleteActivityWrite(state: SyncState, activity: Activity): WriteInput {
  return buildDeleteWrite({
    collection: 'activities',
    record: activity,
    label: describeActivity(activity),
    effects: buildWithdrawalEffects(state, activity),
  });
}

function buildEditEffects(state: SyncState, activity: Activity, changedActivity: Activity): Effect[] {
  const task = selectCompletedTask(state, activity);
  return task && isOnTaskDate(task, activity.start_at, changedActivity.start_at)
    ? buildCompletionEffects(task, buildActivityCompletion(changedActivity))
    : buildWithdrawalEffects(state, activity);
}

function buildActivityCompletion(activity: Activity): Completion {
  const fields = { user_id: activity.user_id, state: 'done', dose: null } as const;
  return { ...buildCompletion(fields, new Date(getEndMs(activity))), id: activity.id };
}

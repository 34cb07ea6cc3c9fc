import {
  buildCreateWrite,
  buildDeleteWrite,
  selectRecords,
  type SyncState,
  type WriteInput,
} from '@/core/sync';
import { buildCompletion, buildCompletionWrite, buildReopenWrite, type Task } from '@/features/tasks';

import { describeActivity, getEndMs, type Activity } from './activity';
import { findCompletedTask } from './activity-tasks';

/** Creates `activities`. Each completes the one of `tasks` that belongs to its dog. */
export function buildLogWrites(activities: Activity[], tasks: readonly Task[] = []): WriteInput[] {
  return activities.flatMap((record) => {
    const write = buildCreateWrite({ collection: 'activities', record, label: describeActivity(record) });
    const task = tasks.find(({ dog_id }) => dog_id === record.dog_id);
    return task ? [write, buildTaskWrite(task, record)] : [write];
  });
}

/** Deletes `activities`, and withdraws their completions. */
export function buildDeleteWrites(state: SyncState, activities: Activity[]): WriteInput[] {
  return activities.flatMap((record) => {
    const write = buildDeleteWrite({ collection: 'activities', record, label: describeActivity(record) });
    const task = findCompletedTask(selectRecords(state, 'tasks', record.dog_id), record);
    return task ? [write, buildReopenWrite(task, [record.id])] : [write];
  });
}

function buildTaskWrite(task: Task, activity: Activity): WriteInput {
  const fields = { user_id: activity.user_id, state: 'done', dose: null } as const;
  const completion = buildCompletion(fields, new Date(getEndMs(activity)));
  return buildCompletionWrite(task, { ...completion, id: activity.id });
}

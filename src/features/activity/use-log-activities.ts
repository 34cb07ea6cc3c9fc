import { useSubmitWrites, useSyncClient } from '@/core/sync';
import type { Task } from '@/features/tasks';
import { showToast } from '@/ui';

import type { Activity } from './activity';
import { buildCreateActivityWrites, buildDeleteActivityWrite } from './activity-writes';

export interface ActivityLog {
  activities: Activity[];
  /** The tasks that the activities complete, at most one a dog. */
  tasks?: Task[];
  message: string;
  onUndone?: () => void;
}

/** Returns the function that logs activities and offers Undo. It rejects when the storage fails. */
export function useLogActivities(): (log: ActivityLog) => Promise<void> {
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();

  return async ({ activities, tasks, message, onUndone }) => {
    await submitWrites(...buildCreateActivityWrites(activities, tasks));
    showToast({
      message,
      onUndo() {
        const writes = activities.map((activity) => buildDeleteActivityWrite(store.getState(), activity));
        // WriteNoticeHost reports a storage failure.
        submitWrites(...writes).then(onUndone, () => undefined);
      },
    });
  };
}

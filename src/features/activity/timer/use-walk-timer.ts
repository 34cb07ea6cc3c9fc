import { z } from 'zod';

import { useCurrentUser } from '@/core/auth';
import { formatDuration, formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import {
  selectRecord,
  selectRecords,
  useAllDogs,
  usePreference,
  useSyncClient,
  type Dog,
  type Preference,
} from '@/core/sync';
import { playHaptic } from '@/ui';

import { buildActivity, getDurationMin } from '../activity';
import { findPlannedTask } from '../activity-tasks';
import { useLogActivities } from '../use-log-activities';

const storedWalkSchema = z.object({
  startAt: z.iso.datetime(),
  // The ids are chosen in advance, so that finishing again after a crash cannot log the walk twice.
  participants: z.array(z.object({ dogId: z.string(), activityId: z.string() })),
});

type StoredWalk = z.infer<typeof storedWalkSchema>;

const RUNNING_WALK: Preference<StoredWalk | null> = {
  key: 'running-walk',
  schema: storedWalkSchema.nullable(),
  defaultValue: null,
};

export interface RunningWalk {
  startAt: Date;
  dogs: Dog[];
}

export interface WalkTimer {
  /** Null while no walk runs, and when the user has lost access to all of its dogs. */
  walk: RunningWalk | null;
  startWalk: (dogIds: string[]) => void;
  setDogs: (dogIds: string[]) => void;
  discardWalk: () => void;
  /**
   * Logs one activity for each dog, which completes its planned task. If the phone's storage fails, it rejects
   * and the walk keeps running.
   */
  saveWalk: (endAt: Date) => Promise<void>;
}

/** The timer is its stored start instant, so it survives a killed app. */
export function useWalkTimer(): WalkTimer {
  const { t } = useTranslation('activity');
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const logActivities = useLogActivities();
  const allDogs = useAllDogs();
  const [storedWalk, setStoredWalk] = usePreference(RUNNING_WALK);
  const participants =
    storedWalk?.participants.filter(({ dogId }) => allDogs.some((dog) => dog.id === dogId)) ?? [];
  const dogs = allDogs.filter((dog) => participants.some(({ dogId }) => dogId === dog.id));
  const walk = storedWalk && dogs.length > 0 ? { startAt: new Date(storedWalk.startAt), dogs } : null;

  function storeWalk(startAt: Date, dogIds: string[]): void {
    void setStoredWalk({
      startAt: startAt.toISOString(),
      participants: dogIds.map((dogId) => ({ dogId, activityId: createId() })),
    });
  }

  async function saveWalk(endAt: Date): Promise<void> {
    if (!walk) {
      return;
    }
    const durationMin = getDurationMin(walk.startAt, endAt);
    const activities = participants.map(({ dogId, activityId }) =>
      buildActivity({
        id: activityId,
        dog_id: dogId,
        user_id: user.id,
        start_at: walk.startAt.toISOString(),
        duration_min: durationMin,
        source: 'timer',
      }),
    );
    const state = store.getState();
    const unsavedActivities = activities.filter(
      ({ id, dog_id }) => !selectRecord(state, 'activities', dog_id, id),
    );
    const tasks = unsavedActivities.flatMap(
      (activity) => findPlannedTask(selectRecords(state, 'tasks', activity.dog_id), activity) ?? [],
    );
    const dogIds = dogs.map((dog) => dog.id);
    await logActivities({
      activities: unsavedActivities,
      tasks,
      message: t(tasks.length > 0 ? 'timer.savedWithTasks' : 'timer.saved', {
        duration: formatDuration(durationMin),
        tasks: formatList([...new Set(tasks.map((task) => task.title))]),
      }),
      onUndone: () => storeWalk(walk.startAt, dogIds),
    });
    await setStoredWalk(null);
    playHaptic('success');
  }

  return {
    walk,
    startWalk(dogIds) {
      playHaptic('light');
      storeWalk(new Date(), dogIds);
    },
    setDogs: (dogIds) => walk && storeWalk(walk.startAt, dogIds),
    discardWalk: () => void setStoredWalk(null),
    saveWalk,
  };
}

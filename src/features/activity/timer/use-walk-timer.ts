import { z } from 'zod';

import { useCurrentUser } from '@/core/auth';
import { formatDuration } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import {
  selectRecord,
  useAllDogs,
  usePreference,
  useSubmitWrites,
  useSyncClient,
  type Dog,
  type Preference,
} from '@/core/sync';
import { playHaptic, showToast } from '@/ui';

import {
  buildActivity,
  buildActivityCreateWrite,
  buildActivityDeleteWrite,
  getDurationMin,
} from '../activity';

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
  /** Logs one activity for each dog. If the phone's storage fails, it rejects and the walk keeps running. */
  saveWalk: (endAt: Date) => Promise<void>;
}

/** The timer is its stored start instant, so it survives a killed app. */
export function useWalkTimer(): WalkTimer {
  const { t } = useTranslation('activity');
  const user = useCurrentUser();
  const { store } = useSyncClient();
  const submitWrites = useSubmitWrites();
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
    const unsavedActivities = activities.filter(
      ({ id, dog_id }) => !selectRecord(store.getState(), 'activities', dog_id, id),
    );
    await submitWrites(...unsavedActivities.map(buildActivityCreateWrite));
    await setStoredWalk(null);

    const resumeWalk = (): void =>
      storeWalk(
        walk.startAt,
        dogs.map((dog) => dog.id),
      );
    playHaptic('success');
    showToast({
      message: t('timer.saved', { duration: formatDuration(durationMin) }),
      // WriteNoticeHost reports a storage failure.
      onUndo: () =>
        void submitWrites(...activities.map(buildActivityDeleteWrite)).then(resumeWalk, () => undefined),
    });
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

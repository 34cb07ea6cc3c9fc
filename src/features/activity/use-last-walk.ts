import { useCurrentUser } from '@/core/auth';
import { compareInstants } from '@/core/format';
import { useDogs, useRecordsOfDogs } from '@/core/sync';

const DEFAULT_DURATION_MIN = 30;

export interface LastWalk {
  /** `dogId` first, then the dogs that came along. */
  dogIds: string[];
  durationMin: number;
}

/** The user's last walk with `dogId`, as the defaults of the next one. */
export function useLastWalk(dogId: string): LastWalk {
  const user = useCurrentUser();
  const activeDogIds = useDogs().map((dog) => dog.id);
  const ownWalks = useRecordsOfDogs('activities', activeDogIds).filter(
    ({ kind, user_id }) => kind === 'walk' && user_id === user.id,
  );
  const lastWalk = ownWalks
    .filter((walk) => walk.dog_id === dogId)
    .sort((first, second) => compareInstants(first.start_at, second.start_at))
    .at(-1);
  // A walk with several dogs is stored as one activity for each, with the same `start_at`.
  const companionIds = ownWalks
    .filter((walk) => lastWalk && compareInstants(walk.start_at, lastWalk.start_at) === 0)
    .map((walk) => walk.dog_id);
  return {
    dogIds: [...new Set([dogId, ...companionIds])],
    durationMin: lastWalk?.duration_min ?? DEFAULT_DURATION_MIN,
  };
}

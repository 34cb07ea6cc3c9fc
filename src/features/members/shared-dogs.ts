import { z } from 'zod';

import type { Dog, Preference } from '@/core/sync';

const sharedDogsSchema = z.record(z.string(), z.enum(['joined', 'left']));

export type SharedDogs = z.output<typeof sharedDogsSchema>;

/**
 * The dogs of other owners that this phone has shown, by id only, since a lost dog's data must leave the phone. A
 * dog is `left` from the user's own leaving until a pull has removed it.
 */
export const SHARED_DOGS: Preference<SharedDogs> = {
  key: 'shared-dogs',
  schema: sharedDogsSchema,
  defaultValue: {},
};

/** The shared dogs that are missing from `dogs` although the user did not leave them. */
export function selectLostDogIds(sharedDogs: SharedDogs, dogs: readonly Dog[]): string[] {
  return Object.keys(sharedDogs).filter(
    (dogId) => sharedDogs[dogId] === 'joined' && !dogs.some(({ id }) => id === dogId),
  );
}

/** The entries for those of `dogs` that `userId` does not own, and for `lostDogIds`. */
export function buildSharedDogs(
  previous: SharedDogs,
  { dogs, userId, lostDogIds }: { dogs: readonly Dog[]; userId: string; lostDogIds: string[] },
): SharedDogs {
  const currentIds = dogs.filter(({ owner_id }) => owner_id !== userId).map(({ id }) => id);
  return Object.fromEntries([...lostDogIds, ...currentIds].map((id) => [id, previous[id] ?? 'joined']));
}

import { useAllDogs, useRecordsOfDogs, type Dog, type Member } from '@/core/sync';

/** The active memberships of `userId` in all dogs of the owner of `dog`, archived dogs included. */
export function useOwnerMemberships(dog: Dog, userId: string): Member[] {
  const dogIds = useAllDogs()
    .filter(({ owner_id }) => owner_id === dog.owner_id)
    .map(({ id }) => id);
  return useRecordsOfDogs('members', dogIds).filter(
    ({ user_id, is_former }) => user_id === userId && !is_former,
  );
}

import { useCallback } from 'react';

import { useSession } from '@/core/auth';
import { useTranslation } from '@/core/i18n';

import { useDog, useRecords } from './use-records';

/** Returns the function that names a user, or gives "Former member" for a deleted account. */
export function useMemberNames(dogId: string): (userId: string | null) => string {
  const { t } = useTranslation();
  const { user } = useSession();
  const members = useRecords('members', dogId);
  return useCallback(
    (userId) =>
      (userId === user?.id ? user : members.find((member) => member.user_id === userId))?.display_name ??
      t('formerMember'),
    [members, t, user],
  );
}

export function useIsOwner(dogId: string): boolean {
  const { user } = useSession();
  const dog = useDog(dogId);
  return dog !== undefined && dog.owner_id === user?.id;
}

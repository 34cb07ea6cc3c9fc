import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { usePreference, usePull, type Member } from '@/core/sync';
import { requestConfirmation, showErrorToast, showToast } from '@/ui';

import { SHARED_DOG_IDS } from './shared-dog-ids';
import { useDogNames } from './use-dog-names';

export interface MemberAction {
  isPending: boolean;
  /** Asks for confirmation and shows the outcome. Resolves to true when the change was made. */
  runAction: () => Promise<boolean>;
}

/**
 * Applies `action` to `member`, or to all `memberships` of the same user. The requests bypass the outbox: nobody may
 * believe that access has ended before the server says so.
 */
export function useMemberAction(
  action: 'remove' | 'leave' | 'transfer',
  member: Member,
  memberships: Member[] = [member],
): MemberAction {
  const { t } = useTranslation('members');
  const api = useApi();
  const pull = usePull();
  const [, setSharedDogIds] = usePreference(SHARED_DOG_IDS);
  const dogIds = memberships.map(({ dog_id }) => dog_id);
  const dogNames = useDogNames(dogIds);
  const names = { name: member.display_name, dog: dogNames };

  function sendRequest({ dog_id, id }: Member): Promise<unknown> {
    const path = { dog_id, id };
    return action === 'transfer'
      ? api.post('/dogs/{dog_id}/members/{id}/transfer-ownership', { path })
      : api.delete('/dogs/{dog_id}/members/{id}', { path });
  }

  const mutation = useMutation({
    async mutationFn() {
      await Promise.all(memberships.map(sendRequest));
      if (action === 'leave') {
        router.dismissTo('/');
        // A user who leaves needs no `EndedAccessCard`.
        await setSharedDogIds((ids) => ids.filter((id) => !dogIds.includes(id)));
      }
      await pull();
    },
  });

  async function runAction(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`, names),
      message: t(`${action}.message`, names),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action !== 'transfer',
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await mutation.mutateAsync();
      showToast({ message: t(`${action}.done`, names) });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { isPending: mutation.isPending, runAction };
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { usePreference, usePull, type Member } from '@/core/sync';
import { requestConfirmation, showErrorToast, showToast } from '@/ui';

import { SHARED_DOGS } from './shared-dogs';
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
  const [, setSharedDogs] = usePreference(SHARED_DOGS);
  const dogNames = useDogNames(memberships.map(({ dog_id }) => dog_id));
  const names = { name: member.display_name, dog: dogNames };

  function sendRequest({ dog_id, id }: Member): Promise<unknown> {
    const path = { dog_id, id };
    return action === 'transfer'
      ? api.post('/dogs/{dog_id}/members/{id}/transfer-ownership', { path })
      : api.delete('/dogs/{dog_id}/members/{id}', { path });
  }

  const mutation = useMutation({
    async mutationFn() {
      // `member` is last, so that a failure for another dog leaves this screen open for a retry.
      for (const membership of [...memberships.filter(({ id }) => id !== member.id), member]) {
        await sendRequest(membership);
        if (action === 'leave') {
          await setSharedDogs((sharedDogs) => ({ ...sharedDogs, [membership.dog_id]: 'left' }));
        }
      }
      if (action === 'leave') {
        router.dismissTo('/');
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

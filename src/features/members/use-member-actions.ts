import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '@/core/api';
import type { PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { usePull, type Dog, type Member } from '@/core/sync';
import { showErrorToast } from '@/features/auth';
import { requestConfirmation, showToast } from '@/ui';

export interface MemberActions {
  /** The action whose request is running. */
  pendingAction: ActionName | null;
  /** Asks for confirmation and shows the outcome. Resolves to true when the change was made. */
  runAction: (action: ActionName) => Promise<boolean>;
  /** Rejects when the request fails. */
  saveEndDate: (endsOn: PlainDate | null) => Promise<void>;
}

type ActionName = 'remove' | 'leave' | 'transfer';

/** These calls bypass the outbox: nobody may believe that access has ended before the server says so. */
export function useMemberActions(dog: Dog, member: Member): MemberActions {
  const { t } = useTranslation('members');
  const api = useApi();
  const pull = usePull();
  const path = { dog_id: dog.id, id: member.id };
  const names = { name: member.display_name, dog: dog.name };

  const mutation = useMutation({
    async mutationFn(action: ActionName) {
      if (action === 'transfer') {
        await api.post('/dogs/{dog_id}/members/{id}/transfer-ownership', { path });
      } else {
        await api.delete('/dogs/{dog_id}/members/{id}', { path });
      }
      if (action === 'leave') {
        router.dismissTo('/');
      }
      await pull();
    },
  });

  async function runAction(action: ActionName): Promise<boolean> {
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
      await mutation.mutateAsync(action);
      showToast({ message: t(`${action}.done`, names) });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function saveEndDate(endsOn: PlainDate | null): Promise<void> {
    await api.patch('/dogs/{dog_id}/members/{id}', { path, body: { ends_on: endsOn } });
    await pull();
  }

  return { pendingAction: mutation.isPending ? mutation.variables : null, runAction, saveEndDate };
}

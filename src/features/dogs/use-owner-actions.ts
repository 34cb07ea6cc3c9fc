import { router } from 'expo-router';

import { useTranslation } from '@/core/i18n';
import type { Dog, WriteInput } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation, type ConfirmOptions } from '@/ui';

import { buildArchiveStateWrite, buildDeleteDogWrite } from './dog-writes';

export type OwnerActions = Record<'archiveDog' | 'restoreDog' | 'deleteDog', () => Promise<unknown>>;

export function useOwnerActions(dog: Dog): OwnerActions {
  const { t } = useTranslation(['dogs', 'common']);
  const runWrites = useUndoableWrites();
  const { name } = dog;

  async function confirmAndSubmitWrite(
    confirmation: ConfirmOptions,
    write: WriteInput,
    message: string,
  ): Promise<void> {
    if ((await requestConfirmation(confirmation)) && (await runWrites({ writes: [write], message }))) {
      router.dismissTo('/');
    }
  }

  return {
    archiveDog: () =>
      confirmAndSubmitWrite(
        {
          title: t('archive.title', { name }),
          message: t('archive.message'),
          confirmLabel: t('archive.confirm'),
        },
        buildArchiveStateWrite(dog, 'archive'),
        t('archive.done', { name }),
      ),
    restoreDog: () =>
      runWrites({
        writes: [buildArchiveStateWrite(dog, 'restore')],
        message: t('archive.restored', { name }),
      }),
    deleteDog: () =>
      confirmAndSubmitWrite(
        {
          title: t('delete.title', { name }),
          message: t('delete.message'),
          confirmLabel: t('common:delete'),
          isDestructive: true,
        },
        buildDeleteDogWrite(dog),
        t('delete.done', { name }),
      ),
  };
}

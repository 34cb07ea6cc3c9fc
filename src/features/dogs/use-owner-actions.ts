import { router } from 'expo-router';

import { useTranslation } from '@/core/i18n';
import { useSubmitWrites, type Dog, type WriteInput } from '@/core/sync';
import { requestConfirmation, showToast } from '@/ui';

import { buildArchiveStateWrite, buildDeleteDogWrite } from './dog-writes';

export type OwnerActions = Record<'archiveDog' | 'restoreDog' | 'deleteDog', () => Promise<void>>;

export function useOwnerActions(dog: Dog): OwnerActions {
  const { t } = useTranslation(['dogs', 'common']);
  const submitWrites = useSubmitWrites();
  const { name } = dog;

  /** The outbox tells the user when the write could not be stored. */
  function trySubmitWrite(write: WriteInput): Promise<boolean> {
    return submitWrites(write).then(
      () => true,
      () => false,
    );
  }

  return {
    async archiveDog() {
      const isConfirmed = await requestConfirmation({
        title: t('archive.title', { name }),
        message: t('archive.message'),
        confirmLabel: t('archive.confirm'),
      });
      if (isConfirmed && (await trySubmitWrite(buildArchiveStateWrite(dog, 'archive')))) {
        showToast({ message: t('archive.done', { name }) });
        router.dismissTo('/');
      }
    },

    async restoreDog() {
      if (await trySubmitWrite(buildArchiveStateWrite(dog, 'restore'))) {
        showToast({ message: t('archive.restored', { name }) });
      }
    },

    async deleteDog() {
      const isConfirmed = await requestConfirmation({
        title: t('delete.title', { name }),
        message: t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await trySubmitWrite(buildDeleteDogWrite(dog)))) {
        showToast({ message: t('delete.done', { name }) });
        router.dismissTo('/');
      }
    },
  };
}

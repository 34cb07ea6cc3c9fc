import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import { useEffect, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useAllDogs, useHasSynced, usePreference } from '@/core/sync';
import { PromptActions, PromptCard } from '@/ui';

import { SHARED_DOG_IDS } from './shared-dog-ids';

/** Explains why another owner's dog has gone from the Dog List. */
export function EndedAccessCard(): ReactElement | null {
  const { t } = useTranslation('members');
  const userId = useCurrentUser().id;
  const dogs = useAllDogs();
  const hasSynced = useHasSynced();
  const [sharedDogIds, setSharedDogIds] = usePreference(SHARED_DOG_IDS);

  useEffect(() => {
    const currentIds = dogs.filter(({ owner_id }) => owner_id !== userId).map(({ id }) => id);
    if (currentIds.length > 0) {
      void setSharedDogIds((ids) => [...new Set([...ids, ...currentIds])]);
    }
  }, [dogs, userId, setSharedDogIds]);

  const remainingIds = sharedDogIds.filter((dogId) => dogs.some(({ id }) => id === dogId));
  const lostCount = sharedDogIds.length - remainingIds.length;
  if (!hasSynced || lostCount === 0) {
    return null;
  }
  return (
    <PromptCard
      icon={HandWavingIcon}
      title={t('endedAccess.title', { count: lostCount })}
      message={t('endedAccess.message')}
    >
      <PromptActions
        action={{ label: t('endedAccess.dismiss'), onPress: () => void setSharedDogIds(remainingIds) }}
      />
    </PromptCard>
  );
}

import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useAllDogs, useHasSynced, usePreference, type Dog } from '@/core/sync';
import { PromptActions, PromptCard } from '@/ui';

import { buildSharedDogs, selectLostDogIds, SHARED_DOGS } from './shared-dogs';

/** Explains why another owner's dog has gone from the Dog List. */
export function EndedAccessCard(): ReactElement | null {
  const { t } = useTranslation('members');
  const userId = useCurrentUser().id;
  const dogs = useAllDogs();
  const hasSynced = useHasSynced();
  const [sharedDogs, setSharedDogs] = usePreference(SHARED_DOGS);
  const lostDogIds = selectLostDogIds(sharedDogs, dogs);

  const storeDogs = useEffectEvent((currentDogs: Dog[]) => {
    const newValue = buildSharedDogs(sharedDogs, { dogs: currentDogs, userId, lostDogIds });
    if (!shallow(newValue, sharedDogs)) {
      void setSharedDogs(newValue);
    }
  });
  useEffect(() => storeDogs(dogs), [dogs]);

  function dismissCard(): void {
    void setSharedDogs(buildSharedDogs(sharedDogs, { dogs, userId, lostDogIds: [] }));
  }

  if (!hasSynced || lostDogIds.length === 0) {
    return null;
  }
  return (
    <PromptCard
      icon={HandWavingIcon}
      title={t('endedAccess.title', { count: lostDogIds.length })}
      message={t('endedAccess.message')}
    >
      <PromptActions action={{ label: t('endedAccess.dismiss'), onPress: dismissCard }} />
    </PromptCard>
  );
}

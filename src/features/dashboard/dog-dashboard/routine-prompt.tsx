import { router } from 'expo-router';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useTranslation } from '@/core/i18n';
import { useIsOwner, usePreference, useRecords, type Dog, type Preference } from '@/core/sync';
import { PromptActions, PromptCard } from '@/ui';

const DISMISSED_DOG_IDS: Preference<string[]> = {
  key: 'routine-prompt-dismissed-dog-ids',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Offers the owner the routine templates until the dog has a routine or the owner declines. */
export function RoutinePrompt({ dog }: { dog: Dog }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const [dismissedIds, setDismissedIds] = usePreference(DISMISSED_DOG_IDS);
  const isOwner = useIsOwner(dog.id);
  const hasRoutine = useRecords('routines', dog.id).length > 0;
  if (!isOwner || hasRoutine || dismissedIds.includes(dog.id)) {
    return null;
  }
  return (
    <PromptCard
      icon={ListChecksIcon}
      title={t('routinePrompt.title', { name: dog.name })}
      message={t('routinePrompt.message')}
    >
      <PromptActions
        action={{
          label: t('routinePrompt.action'),
          onPress: () => router.push(`/dogs/${dog.id}/routine-templates`),
        }}
        dismissAction={{
          label: t('routinePrompt.dismiss'),
          onPress: () => void setDismissedIds((ids) => [...ids, dog.id]),
        }}
      />
    </PromptCard>
  );
}

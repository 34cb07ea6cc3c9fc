import { router } from 'expo-router';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { Button, PromptCard } from '@/ui';

/** Offers the routine templates until the dog has a routine. */
export function RoutinePrompt({ dog }: { dog: Dog }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  if (useRecords('routines', dog.id).length > 0) {
    return null;
  }
  return (
    <PromptCard
      icon={ListChecksIcon}
      title={t('routinePrompt.title', { name: dog.name })}
      message={t('routinePrompt.message')}
    >
      <Button
        size="small"
        label={t('routinePrompt.action')}
        onPress={() => router.push(`/dogs/${dog.id}/routine-templates`)}
      />
    </PromptCard>
  );
}

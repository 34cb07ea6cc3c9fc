import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useIsOwner, type Dog } from '@/core/sync';
import { Button, PromptCard } from '@/ui';

import { useOwnerActions } from './use-owner-actions';

export function ArchivedBanner({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('dogs');
  const { restoreDog } = useOwnerActions(dog);
  const isOwner = useIsOwner(dog.id);
  return (
    <PromptCard
      icon={ArchiveIcon}
      tone="other"
      title={t('archive.done', { name: dog.name })}
      message={t('archive.notice')}
    >
      {isOwner && (
        <Button variant="secondary" size="small" label={t('archive.restore')} onPress={restoreDog} />
      )}
    </PromptCard>
  );
}

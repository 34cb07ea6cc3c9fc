import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useIsOwner, type Dog } from '@/core/sync';
import { Banner } from '@/ui';

import { useOwnerActions } from './use-owner-actions';

export function ArchivedBanner({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('dogs');
  const { restoreDog } = useOwnerActions(dog);
  const isOwner = useIsOwner(dog.id);
  return (
    <Banner
      icon={ArchiveIcon}
      message={t('archive.notice', { name: dog.name })}
      action={isOwner ? { label: t('archive.restore'), onPress: restoreDog } : undefined}
    />
  );
}

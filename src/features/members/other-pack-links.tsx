import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDogs, type Dog } from '@/core/sync';
import { DogAvatar } from '@/features/dogs';
import { Row, RowGroup, sizes } from '@/ui';

/** An invite covers only `dog`, so this links the Pack of each other dog of its owner. */
export function OtherPackLinks({ dog }: { dog: Dog }): ReactElement | null {
  const { t } = useTranslation('members');
  const otherDogs = useDogs().filter(({ id, owner_id }) => owner_id === dog.owner_id && id !== dog.id);
  if (otherDogs.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {otherDogs.map((otherDog) => (
        <Row
          key={otherDog.id}
          leading={<DogAvatar dog={otherDog} size={sizes.tile} />}
          title={t('invite.forOtherDog', { dog: otherDog.name })}
          subtitle={t('invite.forOtherDogHint')}
          onPress={() => router.replace(`/dogs/${otherDog.id}/pack`)}
        />
      ))}
    </RowGroup>
  );
}

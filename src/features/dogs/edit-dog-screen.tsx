import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDogPhoto, useIsOwner, useSubmitWrites, type Dog } from '@/core/sync';
import { FormScreen, Row, RowGroup, showToast, useZodForm } from '@/ui';

import { DogGuard } from './dog-guard';
import { buildUpdateDogWrites } from './dog-writes';
import { DogFields } from './form/dog-fields';
import { dogFormSchema, getDogFormDefaults, type DogFormValues } from './form/dog-form-schema';
import { PhotoField } from './form/photo-field';
import { useOwnerActions } from './use-owner-actions';

export function EditDogScreen(): ReactElement {
  return <DogGuard>{(dog) => <EditDogForm dog={dog} />}</DogGuard>;
}

function EditDogForm({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('dogs');
  const submitWrites = useSubmitWrites();
  const isOwner = useIsOwner(dog.id);
  const photo = useDogPhoto(dog);
  const [originalDog] = useState(dog);
  const form = useZodForm(dogFormSchema, getDogFormDefaults(originalDog));

  async function saveDog(values: DogFormValues): Promise<void> {
    await submitWrites(...buildUpdateDogWrites(originalDog, values));
    showToast({ message: t('saved') });
  }

  return (
    <FormScreen
      title={t('form.editTitle')}
      subtitle={dog.name}
      fallbackHref={`/dogs/${dog.id}`}
      form={form}
      onSubmit={saveDog}
    >
      <PhotoField dogId={dog.id} savedPhotoUri={photo?.uri} />
      <DogFields form={form} />
      {isOwner && <OwnerRows dog={dog} />}
    </FormScreen>
  );
}

function OwnerRows({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('dogs');
  const { archiveDog, restoreDog, deleteDog } = useOwnerActions(dog);
  const { name } = dog;
  return (
    <RowGroup>
      {dog.archived_at === null ? (
        <Row
          icon={ArchiveIcon}
          tone="other"
          title={t('archive.action', { name })}
          subtitle={t('archive.hint')}
          onPress={archiveDog}
        />
      ) : (
        <Row
          icon={ArrowCounterClockwiseIcon}
          title={t('archive.restoreAction', { name })}
          subtitle={t('archive.restoreHint')}
          onPress={restoreDog}
        />
      )}
      <Row isDestructive icon={TrashIcon} title={t('delete.action', { name })} onPress={deleteDog} />
    </RowGroup>
  );
}

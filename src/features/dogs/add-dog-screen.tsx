import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { useDogs, useSubmitWrites } from '@/core/sync';
import { FormScreen, useZodForm } from '@/ui';

import { buildCreateDogWrites } from './dog-writes';
import { DogFields } from './form/dog-fields';
import { dogFormSchema, getDogFormDefaults } from './form/dog-form-schema';
import { PhotoField } from './form/photo-field';

export function AddDogScreen(): ReactElement {
  const { t } = useTranslation('dogs');
  const user = useCurrentUser();
  const submitWrites = useSubmitWrites();
  const previousDog = useDogs().findLast(({ owner_id }) => owner_id === user.id);
  const form = useZodForm(dogFormSchema, {
    ...getDogFormDefaults(),
    emergency_contact: previousDog?.emergency_contact ?? '',
  });
  // Chosen before saving, so that the form shows the portrait that the dog keeps.
  const [dogId] = useState(createId);

  return (
    <FormScreen
      title={t('form.addTitle')}
      form={form}
      onSubmit={(values) => submitWrites(...buildCreateDogWrites(dogId, user.id, values))}
      onSaved={() => router.replace(`/dogs/${dogId}`)}
    >
      <PhotoField dogId={dogId} />
      <DogFields form={form} />
    </FormScreen>
  );
}

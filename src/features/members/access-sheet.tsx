import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { getFieldErrorMessages } from '@/core/api';
import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { FormDateField, FormSheet, RowGroup, SwitchRow, Text, useZodForm } from '@/ui';

const accessSchema = z.object({ endsOn: z.string().nullable(), otherDogIds: z.array(z.string()) });

export type AccessValues = z.output<typeof accessSchema>;

interface AccessSheetProps {
  title: string;
  message?: string;
  submitLabel?: string;
  endDateMode: 'hidden' | 'optional' | 'required';
  /** The choices for `otherDogIds`. */
  otherDogs: Dog[];
  defaultValues: AccessValues;
  onSubmit: (values: AccessValues) => Promise<unknown>;
  onClose: () => void;
}

/** Asks until when a person has access, and for which of the owner's other dogs too. */
export function AccessSheet({
  message,
  endDateMode,
  otherDogs,
  defaultValues,
  onSubmit,
  ...sheetProps
}: AccessSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const today = useToday();
  const form = useZodForm(accessSchema, defaultValues);

  async function submitValues(values: AccessValues): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldMessage = getFieldErrorMessages(error).ends_on;
      if (!fieldMessage) {
        throw error;
      }
      form.setError('endsOn', { message: fieldMessage });
    }
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitValues}>
      {message !== undefined && <Text color="muted">{message}</Text>}
      {endDateMode !== 'hidden' && (
        <FormDateField
          control={form.control}
          name="endsOn"
          label={t('endDate.label')}
          hint={t('endDate.hint')}
          placeholder={t('endDate.none')}
          minimumDate={today}
          isOptional={endDateMode === 'optional'}
        />
      )}
      {otherDogs.length > 0 && <OtherDogSwitches dogs={otherDogs} />}
    </FormSheet>
  );
}

function OtherDogSwitches({ dogs }: { dogs: Dog[] }): ReactElement {
  const { t } = useTranslation('members');
  const { value: dogIds, onChange } = useController<AccessValues, 'otherDogIds'>({
    name: 'otherDogIds',
  }).field;
  return (
    <RowGroup>
      {dogs.map((dog) => (
        <SwitchRow
          key={dog.id}
          label={t('alsoForDog', { dog: dog.name })}
          value={dogIds.includes(dog.id)}
          onChange={(isOn) => onChange(isOn ? [...dogIds, dog.id] : dogIds.filter((id) => id !== dog.id))}
        />
      ))}
    </RowGroup>
  );
}

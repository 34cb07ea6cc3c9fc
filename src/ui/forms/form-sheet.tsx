import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';

import { useTranslation } from '@/core/i18n';

import { IconButton } from '../components';
import { Sheet } from '../overlays';

import { SubmitButton } from './submit-button';
import { confirmDiscard, useFormSubmit, type FormSubmitOptions } from './use-form-submit';

export interface FormSheetProps<Input extends FieldValues, Output> extends FormSubmitOptions<Input, Output> {
  title: string;
  submitLabel?: string;
  /** Called after a successful submit, and when the user leaves the sheet. */
  onClose: () => void;
  /** Adds a Delete button to the header. The handler closes the sheet itself. */
  onDelete?: () => void;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  onSubmit,
  onClose,
  onDelete,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const submit = useFormSubmit({ form, onSubmit, onSaved: onClose });

  async function requestClose(): Promise<void> {
    if (!submit.hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      isSwipeToCloseEnabled={!submit.hasUnsavedChanges}
      onClose={() => void requestClose()}
      headerAction={
        onDelete && (
          <IconButton icon={TrashIcon} tone="danger" accessibilityLabel={t('delete')} onPress={onDelete} />
        )
      }
      footer={<SubmitButton submit={submit} label={submitLabel} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

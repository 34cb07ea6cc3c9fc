import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { getErrorMessage } from '@/core/api/error-message';
import { getTranslator } from '@/core/i18n';

import { playHaptic } from '../motion';
import { requestConfirmation } from '../overlays';

import { useTrackUnsavedForm } from './unsaved-forms';
import type { Form } from './use-zod-form';

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  /** The form stays open with its values when this throws or calls `form.setError`. */
  onSubmit: (values: Output) => Promise<unknown> | void;
}

export interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The message of a failure that belongs to no field. */
  submitError: string | undefined;
}

/** Calls `onSubmit` once however often `submitForm` is called, and `onSaved` after it has succeeded. */
export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
}: FormSubmitOptions<Input, Output> & { onSaved: () => void }): FormSubmit {
  const { isDirty, isSubmitting, isSubmitSuccessful, submitCount, errors } = useFormState({
    control: form.control,
  });
  useTrackUnsavedForm(isSubmitting || (isDirty && !isSubmitSuccessful));
  // A ref, because several taps can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) {
      handleSaved();
    }
  }, [isSubmitSuccessful]);
  useEffect(() => {
    isLockedRef.current = isSubmitSuccessful;
  }, [isSubmitSuccessful, submitCount]);

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      playHaptic('error');
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  function submitForm(): void {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      void form.handleSubmit(saveValues, () => playHaptic('error'))();
    }
  }

  return {
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    submitError: errors.root?.message,
  };
}

export function confirmDiscard(): Promise<boolean> {
  const t = getTranslator('ui');
  return requestConfirmation({
    title: t('discardChanges.title'),
    message: t('discardChanges.message'),
    confirmLabel: getTranslator('common')('discard'),
    cancelLabel: t('discardChanges.keepEditing'),
    isDestructive: true,
  });
}

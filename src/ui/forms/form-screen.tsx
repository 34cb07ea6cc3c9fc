import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';

import { navigateBack, StackScreen, type StackHeaderProps } from '../screens';

import { SubmitButton } from './submit-button';
import { confirmDiscard, useFormSubmit, type FormSubmitOptions } from './use-form-submit';

export interface FormScreenProps<Input extends FieldValues, Output>
  extends FormSubmitOptions<Input, Output>, StackHeaderProps {
  submitLabel?: string;
  /** Called after a successful submit. Navigates back by default. */
  onSaved?: () => void;
  banner?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const submit = useFormSubmit({
    form,
    onSubmit,
    onSaved: onSaved ?? (() => navigateBack(screenProps.fallbackHref)),
  });

  usePreventRemove(submit.hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <StackScreen {...screenProps} footer={<SubmitButton submit={submit} label={submitLabel} />}>
      <FormProvider {...form}>{children}</FormProvider>
    </StackScreen>
  );
}

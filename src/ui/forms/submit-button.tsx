import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';

import { Banner, Button } from '../components';

import type { FormSubmit } from './use-form-submit';

export interface SubmitButtonProps {
  submit: FormSubmit;
  /** "Save" by default. */
  label?: string;
}

export function SubmitButton({ submit, label }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {submit.submitError !== undefined && (
        <Banner tone="danger" icon={WarningIcon} message={submit.submitError} />
      )}
      <Button label={label ?? t('save')} isLoading={submit.isSubmitting} onPress={submit.submitForm} />
    </>
  );
}

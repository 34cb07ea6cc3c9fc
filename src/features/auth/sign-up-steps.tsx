import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useSessionActions } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { Banner, Button, FormTextField, showToast, SubmitButton, useFormSubmit, useZodForm } from '@/ui';

import { displayNameSchema, useSaveDisplayName } from './display-name';
import { StepScreen } from './step-screen';
import { useRegisterPasskey } from './use-passkeys';

/** What a new account is asked once its address is confirmed. Saving the name ends the sign-up. */
export function SignUpSteps(): ReactElement {
  const { passkeys } = useServices();
  const [isPasskeyOffered, setIsPasskeyOffered] = useState(passkeys.isSupported);
  return isPasskeyOffered ? <PasskeyStep onDone={() => setIsPasskeyOffered(false)} /> : <NameStep />;
}

function PasskeyStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const registration = useRegisterPasskey();

  function handleResult(isCreated: boolean): void {
    if (isCreated) {
      showToast({ message: t('passkey.created') });
      onDone();
    }
  }

  return (
    <StepScreen icon={FingerprintIcon} title={t('passkey.title')} message={t('passkey.message')}>
      {registration.error && (
        <Banner tone="danger" icon={WarningIcon} message={getErrorMessage(registration.error)} />
      )}
      <Button
        label={t('passkey.create')}
        isLoading={registration.isPending}
        onPress={() => registration.mutate(undefined, { onSuccess: handleResult })}
      />
      <Button variant="plain" label={t('passkey.skip')} onPress={onDone} />
    </StepScreen>
  );
}

function NameStep(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { signOut } = useSessionActions();
  const form = useZodForm(displayNameSchema, { displayName: '' });
  const submit = useFormSubmit({ form, onSubmit: useSaveDisplayName(), onSaved: () => undefined });
  return (
    <StepScreen
      icon={HandWavingIcon}
      title={t('name.title')}
      message={t('name.message')}
      onBack={() => void signOut()}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={submit.submitForm}
      />
      <SubmitButton submit={submit} label={t('common:continue')} />
    </StepScreen>
  );
}

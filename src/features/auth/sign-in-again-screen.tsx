import { useMutation } from '@tanstack/react-query';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useCurrentUser, useSession } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { Banner, Button, navigateBack } from '@/ui';

import { CodeStep } from './code-step';
import { PasskeySignInButton } from './passkey-sign-in-button';
import { StepScreen } from './step-screen';
import { useSendCode, type SentCode } from './use-email-code';

/** Renews an expired token for the current user, whose cache and outbox stay. */
export function SignInAgainScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useCurrentUser();
  const { isTokenExpired } = useSession();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const sendCode = useMutation({ mutationFn: useSendCode(), onSuccess: (result) => setSentCode(result) });

  useEffect(() => {
    if (!isTokenExpired) {
      navigateBack();
    }
  }, [isTokenExpired]);

  if (sentCode) {
    return <CodeStep sentCode={sentCode} onResent={setSentCode} onBack={() => setSentCode(null)} />;
  }
  return (
    <StepScreen
      icon={LockKeyIcon}
      title={t('signInAgain.title')}
      message={t('signInAgain.message', { email })}
      onBack={() => navigateBack()}
    >
      {sendCode.error && (
        <Banner tone="danger" icon={WarningIcon} message={getErrorMessage(sendCode.error)} />
      )}
      <Button
        label={t('welcome.sendCode')}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email)}
      />
      <PasskeySignInButton />
    </StepScreen>
  );
}

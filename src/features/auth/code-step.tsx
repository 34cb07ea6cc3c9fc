import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError, getErrorMessage } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { Button, playHaptic, showErrorToast, showToast, spacing, Text, useBackButton } from '@/ui';

import { CODE_LENGTH, CodeField } from './code-field';
import { StepScreen } from './step-screen';
import { useSendCode, useVerifyCode, type SentCode } from './use-email-code';
import { useRemainingSeconds } from './use-remaining-seconds';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function CodeStep({ sentCode, onResent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const verification = useVerifyCode(sentCode.email);
  useBackButton(onBack);

  function submitCode(completeCode: string): void {
    verification.mutate(completeCode, {
      onError(error) {
        playHaptic('error');
        // After a timeout the code may still be right, so it stays for a retry.
        if (error instanceof ApiError && error.status === 400) {
          setCode('');
        }
      },
    });
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verification.isPending || digits === code) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function handleResent(newSentCode: SentCode): void {
    setCode('');
    verification.reset();
    onResent(newSentCode);
  }

  return (
    <StepScreen
      icon={EnvelopeSimpleOpenIcon}
      title={t('code.title')}
      message={t('code.message', { email: sentCode.email })}
      onBack={onBack}
    >
      <CodeField
        label={t('code.label')}
        hint={t('code.hint')}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        value={code}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
      />
      {code.length === CODE_LENGTH && (
        <Button
          label={verification.isError ? t('common:retry') : t('code.checking')}
          isLoading={!verification.isError}
          onPress={() => submitCode(code)}
        />
      )}
      <ResendButton key={sentCode.canResendAt} sentCode={sentCode} onResent={handleResent} />
    </StepScreen>
  );
}

function ResendButton({ sentCode, onResent }: Omit<CodeStepProps, 'onBack'>): ReactElement {
  const { t } = useTranslation('auth');
  const remainingSeconds = useRemainingSeconds(sentCode.canResendAt);
  const resend = useMutation({
    mutationFn: useSendCode(),
    onError: showErrorToast,
    onSuccess(newSentCode) {
      showToast({ message: t('code.resent') });
      onResent(newSentCode);
    },
  });
  if (remainingSeconds > 0) {
    return (
      <Text color="muted" align="center" style={styles.countdown}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="secondary"
      label={t('code.resend')}
      isLoading={resend.isPending}
      onPress={() => resend.mutate(sentCode.email)}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg, fontVariant: ['tabular-nums'] },
});

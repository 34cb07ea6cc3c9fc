import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { Banner, Button } from '@/ui';

import { usePasskeySignIn } from './use-passkeys';

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      {signIn.error && <Banner tone="warning" icon={InfoIcon} message={getErrorMessage(signIn.error)} />}
      {/* iOS reports a missing passkey as a cancellation, so a cancellation points to the e-mail code too. */}
      {signIn.data === false && <Banner icon={InfoIcon} message={t('passkey.cancelled')} />}
      <Button
        variant="secondary"
        icon={FingerprintIcon}
        label={t('passkey.use')}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
    </>
  );
}

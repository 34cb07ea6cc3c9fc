import { useQuery } from '@tanstack/react-query';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { useApi, type Schemas } from '@/core/api';
import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { PASSKEYS_QUERY_KEY, useRegisterPasskey } from '@/features/auth';
import { Banner, Button, EmptyState, RowGroup, showErrorToast, showToast, StackScreen } from '@/ui';

import { QueryContent } from './query-content';
import { RemovableRow } from './removable-row';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const api = useApi();
  const isSupported = useServices().passkeys.isSupported();
  const query = useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/auth/passkeys', { signal }),
  });
  return (
    <StackScreen
      title={t('passkeys.title')}
      fallbackHref="/settings"
      footer={isSupported && query.isSuccess && <CreatePasskeyButton />}
    >
      {!isSupported && Boolean(query.data?.length) && (
        <Banner icon={InfoIcon} message={t('passkeys.unsupported')} />
      )}
      <QueryContent query={query}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon={FingerprintIcon}
              title={t(isSupported ? 'passkeys.empty' : 'passkeys.unavailable')}
              message={t(isSupported ? 'auth:passkey.message' : 'passkeys.unsupported')}
            />
          ) : (
            <RowGroup>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function CreatePasskeyButton(): ReactElement {
  const { t } = useTranslation('auth');
  const registration = useRegisterPasskey();
  return (
    <Button
      icon={PlusIcon}
      label={t('passkey.create')}
      isLoading={registration.isPending}
      onPress={() =>
        registration.mutate(undefined, {
          onSuccess: (isCreated) => isCreated && showToast({ message: t('passkey.created') }),
          onError: showErrorToast,
        })
      }
    />
  );
}

function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const api = useApi();
  const name = passkey.name || t('unnamedDevice');

  return (
    <RemovableRow
      icon={FingerprintIcon}
      title={name}
      subtitle={
        passkey.last_used_at
          ? t('lastUsedOn', { date: formatDate(passkey.last_used_at) })
          : t('passkeys.createdOn', { date: formatDate(passkey.created_at) })
      }
      confirmation={{
        title: t('passkeys.removeTitle'),
        message: t('passkeys.removeMessage'),
        confirmLabel: t('common:remove'),
      }}
      buttonAccessibilityLabel={t('passkeys.removeLabel', { name })}
      sendRequest={() => api.delete('/auth/passkeys/{id}', { path: { id: passkey.id } })}
      queryKey={PASSKEYS_QUERY_KEY}
      successMessage={t('passkeys.removed')}
    />
  );
}

import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useApi } from '@/core/api';
import { useCurrentUser, useSession, useSessionActions } from '@/core/auth';
import { getLanguage, useTranslation } from '@/core/i18n';

import { takePendingInvite } from './pending-invite';

/** Mounted once while a user is signed in. */
export function AccountHost(): null {
  useOpenPendingInvite();
  useSendLanguage();
  return null;
}

function useOpenPendingInvite(): void {
  useEffect(() => {
    void takePendingInvite().then((code) => code && router.push(`/invite/${encodeURIComponent(code)}`));
  }, []);
}

/** Tells the server this device's language, for pushes and e-mails. A query, so that it retries on reconnect. */
function useSendLanguage(): void {
  const api = useApi();
  const user = useCurrentUser();
  const { isTokenExpired } = useSession();
  const { updateUser } = useSessionActions();
  // Renders again when the language changes.
  useTranslation();
  const locale = getLanguage();

  useQuery({
    queryKey: ['locale', user.id, locale],
    enabled: !isTokenExpired && user.locale !== locale,
    async queryFn() {
      await updateUser(await api.patch('/me', { body: { locale } }));
      return null;
    },
  });
}

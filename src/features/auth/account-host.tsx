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
  useRefreshUser();
  return null;
}

function useOpenPendingInvite(): void {
  useEffect(() => {
    void takePendingInvite().then((code) => code && router.push(`/invite/${encodeURIComponent(code)}`));
  }, []);
}

/** Loads a display name that another device has set, and tells the server this device's language. */
function useRefreshUser(): void {
  const api = useApi();
  const { id: userId } = useCurrentUser();
  const { isTokenExpired } = useSession();
  const { updateUser } = useSessionActions();
  // Renders again when the language changes.
  useTranslation();
  const locale = getLanguage();

  useQuery({
    queryKey: ['me', userId, locale],
    enabled: !isTokenExpired,
    async queryFn({ signal }) {
      const serverUser = await api.get('/me', { signal });
      const user = serverUser.locale === locale ? serverUser : await api.patch('/me', { body: { locale } });
      await updateUser(user);
      return user;
    },
  });
}

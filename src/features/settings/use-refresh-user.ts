import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/core/api';
import { useSession, useSessionActions } from '@/core/auth';

/** Loads a display name that another device has set. */
export function useRefreshUser(): void {
  const api = useApi();
  const { user, isTokenExpired } = useSession();
  const { updateUser } = useSessionActions();

  useQuery({
    queryKey: ['me', user?.id],
    enabled: user !== null && !isTokenExpired,
    async queryFn({ signal }) {
      await updateUser(await api.get('/me', { signal }));
      return null;
    },
  });
}

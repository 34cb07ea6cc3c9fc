import { useSession } from '@/core/auth';
import { formatTimeAgo, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsOffline, useLastSyncedAt } from '@/core/sync';

/** While the phone cannot sync, the sentence that says how old its records are. Otherwise null. */
export function useOfflineNote(): string | null {
  const { t } = useTranslation('syncStatus');
  const { isTokenExpired } = useSession();
  const isOffline = useIsOffline();
  const lastSyncedAt = useLastSyncedAt();
  const now = useNow();
  return (isOffline || isTokenExpired) && lastSyncedAt
    ? t('offlineNote', { timeAgo: formatTimeAgo(lastSyncedAt, now) })
    : null;
}

import { formatTimeAgo, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsSyncBlocked, useLastSyncedAt } from '@/core/sync';

/** While the phone cannot sync, the sentence that says how old its records are. Otherwise null. */
export function useOfflineNote(): string | null {
  const { t } = useTranslation('syncStatus');
  const isSyncBlocked = useIsSyncBlocked();
  const lastSyncedAt = useLastSyncedAt();
  const now = useNow();
  return isSyncBlocked && lastSyncedAt
    ? t('offlineNote', { timeAgo: formatTimeAgo(lastSyncedAt, now) })
    : null;
}

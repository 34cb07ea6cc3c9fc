import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/core/auth';
import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { selectWrites, useIsOffline, useSyncClient, useSyncState } from '@/core/sync';
import { Banner, spacing } from '@/ui';

/** Renders nothing while the phone is in sync. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('syncStatus');
  const client = useSyncClient();
  const { isTokenExpired } = useSession();
  const isOffline = useIsOffline();
  const queuedCount = useSyncState((state) => selectWrites(state, 'queued').length);
  const failedCount = useSyncState((state) => selectWrites(state, 'failed').length);
  const [isRetrying, setIsRetrying] = useState(false);
  const waitingText = queuedCount > 0 && t('waiting', { count: queuedCount });

  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await client.findEngine()?.synchronize();
    setIsRetrying(false);
  }

  if (!isOffline && !isTokenExpired && failedCount === 0) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {isOffline && (
        <Banner
          isPinned
          icon={CloudSlashIcon}
          message={joinDetails([t('offline'), !isTokenExpired && waitingText])}
          action={
            isTokenExpired
              ? undefined
              : { label: t(isRetrying ? 'connecting' : 'retry'), onPress: () => void retrySync() }
          }
        />
      )}
      {isTokenExpired && (
        <Banner
          isPinned
          icon={LockSimpleIcon}
          tone="warning"
          message={joinDetails([t('expired'), waitingText])}
          action={{ label: t('signInAgain'), onPress: () => router.push('/sign-in') }}
        />
      )}
      {failedCount > 0 && (
        <Banner
          isPinned
          icon={WarningIcon}
          tone="danger"
          message={t('failed', { count: failedCount })}
          action={{ label: t('review'), onPress: () => router.push('/unsaved-changes') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm, paddingVertical: spacing.xs } });

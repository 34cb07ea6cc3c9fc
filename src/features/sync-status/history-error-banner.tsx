import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Banner } from '@/ui';

/** Says that records from before the synced window did not load. */
export function HistoryErrorBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('syncStatus');
  return (
    <Banner
      icon={CloudSlashIcon}
      message={t('olderEntriesFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

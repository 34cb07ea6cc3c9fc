import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { RecordHistory } from '@/core/sync';
import { Banner, Button } from '@/ui';

/** The end of a list that pages through `useRecordHistory`. */
export function HistoryFooter({ history }: { history: RecordHistory<unknown> }): ReactElement | null {
  const { t } = useTranslation(['syncStatus', 'common']);
  const { error, hasMore, isLoading, loadMore } = history;
  if (error && !isLoading) {
    return (
      <Banner
        icon={CloudSlashIcon}
        message={t('olderEntriesFailed')}
        action={{ label: t('retry'), onPress: loadMore }}
      />
    );
  }
  return hasMore || isLoading ? (
    <Button variant="plain" label={t('common:loadOlder')} isLoading={isLoading} onPress={loadMore} />
  ) : null;
}

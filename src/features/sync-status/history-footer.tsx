import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { RecordHistory } from '@/core/sync';
import { Button } from '@/ui';

import { HistoryErrorBanner } from './history-error-banner';

/** The end of a list that pages through `useRecordHistory`. */
export function HistoryFooter({ history }: { history: RecordHistory<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { error, hasMore, isLoading, loadMore } = history;
  if (error && !isLoading) {
    return <HistoryErrorBanner onRetry={loadMore} />;
  }
  return hasMore || isLoading ? (
    <Button variant="plain" label={t('loadOlder')} isLoading={isLoading} onPress={loadMore} />
  ) : null;
}

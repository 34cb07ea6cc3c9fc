import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachableError } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { ErrorState, IconButton, Row, RowGroup } from '@/ui';

/** One row high, so that the saved contacts below it stay in view. */
export function OfflineNotice({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  return (
    <RowGroup role="status">
      <Row
        icon={CloudSlashIcon}
        tone="other"
        title={t('offline.title')}
        subtitle={t('offline.message')}
        trailing={
          onRetry && (
            <IconButton icon={ArrowClockwiseIcon} accessibilityLabel={t('common:retry')} onPress={onRetry} />
          )
        }
      />
    </RowGroup>
  );
}

export function SearchError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  return isUnreachableError(error) ? (
    <OfflineNotice onRetry={onRetry} />
  ) : (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  );
}

import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachableError } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { ErrorState } from '@/ui';

export function SearchError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  return isUnreachableError(error) ? (
    <ErrorState
      icon={CloudSlashIcon}
      title={t('offline.title')}
      message={t('offline.message')}
      onRetry={onRetry}
    />
  ) : (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  );
}
